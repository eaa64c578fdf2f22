import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { APP_MOTIF } from '../../content/motif';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { RhythmRing } from '../../ui/RhythmRing';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useOwnsPremium } from '../appContext';
import type { ScreenProps } from '../routes';

const BENEFITS = ['hard', 'advanced', 'noAds'] as const;

export function PremiumScreen({ navigation }: ScreenProps<'Premium'>): ReactElement {
  const { t } = useTranslation();
  const ownsPremium = useOwnsPremium();
  return (
    <Screen testID="premium-screen">
      <View style={styles.back}>
        <IconButton
          testID="premium-back"
          icon="back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={styles.hero}>
        <RhythmRing bar={APP_MOTIF} size={144} />
        <Text role="heading" variant="title">
          {t('premium.title')}
        </Text>
        <Text color="muted" centred>
          {t('premium.about')}
        </Text>
      </View>
      <Panel style={styles.benefits}>
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check" size={28} />
            <View style={styles.words}>
              <Text variant="heading">{t(`premium.${benefit}.title`)}</Text>
              <Text variant="label" color="muted">
                {t(`premium.${benefit}.about`)}
              </Text>
            </View>
          </View>
        ))}
      </Panel>
      <Text variant="label" color={ownsPremium ? 'text' : 'muted'} centred>
        {t(ownsPremium ? 'premium.owned' : 'premium.notOnSale')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { margin: -space.m },
  hero: { alignItems: 'center', gap: space.xs, paddingBottom: space.m },
  benefits: { gap: space.l },
  benefit: { flexDirection: 'row', gap: space.m },
  words: { flex: 1 },
});
