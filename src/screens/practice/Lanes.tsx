import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatNumber } from '../../i18n/format';
import type { Run } from '../../session/run';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { NoteStrip } from './NoteStrip';
import { Popup } from './Popup';

const BELOW_LINE = space.xl;
const LINE_THICKNESS = 3;

export const Lanes = memo(function Lanes({ run }: { run: Run }): ReactElement {
  const colors = useColors();
  const [height, setHeight] = useState(0);
  const lineY = height - BELOW_LINE;
  return (
    <View testID="lanes" style={styles.lanes} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {run.plan.lanes.map(hand => (
        <View key={hand} style={[styles.lane, { backgroundColor: colors.surface }]} />
      ))}
      {lineY > 0 && <NoteStrip run={run} lineY={lineY} />}
      <Countdown run={run} />
      <View testID="hit-line" style={[styles.hitLine, { backgroundColor: colors.text }]} />
      <View style={styles.popups}>
        {run.plan.lanes.map(hand => (
          <Popup key={hand} run={run} hand={hand} />
        ))}
      </View>
    </View>
  );
});

/** On both sides, clear of the notes that fall between them. */
function Countdown({ run }: { run: Run }): ReactElement | null {
  const { t } = useTranslation();
  const count = useStore(run.view, view => view.countdown);
  if (count === null) return null;
  const numeral = {
    variant: 'countdown',
    centred: true,
    allowFontScaling: false,
    style: styles.numeral,
    children: formatNumber(t, count),
  } as const;
  return (
    <View style={styles.countdown}>
      <Text testID="countdown" {...numeral} />
      <Text aria-hidden {...numeral} />
    </View>
  );
}

const styles = StyleSheet.create({
  lanes: { flex: 1, flexDirection: 'row', gap: space.s, overflow: 'hidden', pointerEvents: 'none' },
  lane: { flex: 1, borderRadius: radius.m },
  hitLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: BELOW_LINE - LINE_THICKNESS / 2,
    height: LINE_THICKNESS,
  },
  popups: { position: 'absolute', left: 0, right: 0, bottom: BELOW_LINE + space.xl },
  countdown: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  numeral: { width: '33%' },
});
