import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DRILL_BPM } from '../../content/drills';
import { DRILLS, isLocked } from '../../content/pieces';
import { formatDate } from '../../i18n/format';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useBests, useOwnsPremium } from '../appContext';
import type { ScreenProps } from '../routes';
import { useToday } from '../useToday';
import { DrillCard } from './DrillCard';
import { Streak } from './Streak';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { byDay } = useBests();
  const ownsPremium = useOwnsPremium();
  return (
    <Screen testID="home-screen">
      <View style={styles.heading}>
        <Text variant="label" color="muted">
          {formatDate(t, today, 'full')}
        </Text>
        <Text role="heading" variant="title">
          {t('home.title')}
        </Text>
      </View>
      <Streak byDay={byDay} today={today} />
      {DRILLS.map(drill => {
        const locked = isLocked(drill, ownsPremium);
        return (
          <DrillCard
            key={drill.id}
            drill={drill}
            locked={locked}
            todaysBest={byDay[today]?.[drill.difficulty]}
            onPress={() =>
              locked ? navigation.navigate('Premium') : navigation.navigate('Practice', { pieceId: drill.id })
            }
          />
        );
      })}
      <Text variant="label" color="muted">
        {t('home.about', { bpm: DRILL_BPM })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.s } });
