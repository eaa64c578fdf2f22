import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { motifOf } from '../../content/motif';
import type { Drill } from '../../content/pieces';
import { formatNumber } from '../../i18n/format';
import { Icon } from '../../ui/Icon';
import { RhythmRing } from '../../ui/RhythmRing';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';

interface Props {
  drill: Drill;
  locked: boolean;
  todaysBest: number | undefined;
  onPress: () => void;
}

const BADGE_SIZE = 40;

export function DrillCard({ drill, locked, todaysBest, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const motif = useMemo(() => motifOf(drill), [drill]);
  return (
    <Pressable
      role="button"
      testID={drill.id}
      onPress={onPress}
      style={({ pressed }) => [styles.card, { backgroundColor: pressed ? colors.raised : colors.surface }]}
    >
      <RhythmRing bar={motif} size={72} />
      <View style={styles.words}>
        <Text variant="grade">{t(`drills.${drill.difficulty}.name`)}</Text>
        <Text variant="label" color="muted">
          {t(`drills.${drill.difficulty}.about`)}
        </Text>
        <View style={styles.best}>
          <Text variant="readout" color="muted">
            {t(locked ? 'home.locked' : 'common.todaysBest')}
          </Text>
          {!locked && (
            <Text
              testID={`best-${drill.difficulty}`}
              variant="heading"
              color={todaysBest === undefined ? 'muted' : 'text'}
            >
              {todaysBest === undefined ? t('units.none') : formatNumber(t, todaysBest)}
            </Text>
          )}
        </View>
      </View>
      <View style={[styles.badge, { backgroundColor: locked ? colors.raised : colors.text }]}>
        {locked ? <Icon name="lock" size={20} /> : <Icon name="play" size={20} color="background" filled />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.l,
    borderRadius: radius.m,
  },
  words: { flex: 1 },
  best: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.s,
    marginTop: space.xs,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
