import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Piece } from '../../content/pieces';
import { pieceTitle } from '../../i18n/format';
import type { Run } from '../../session/run';
import { IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

interface Props {
  piece: Piece;
  run: Run;
  onPause: () => void;
}

export const HEADER_HEIGHT = 60;

export function PracticeHeader({ piece, run, onPause }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.side}>
          <IconButton
            testID="practice-pause"
            icon="pause"
            filled
            label={t('practice.pause')}
            onPress={onPause}
          />
        </View>
        <Text
          role="heading"
          variant="heading"
          centred
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {pieceTitle(t, piece)}
        </Text>
        <Text variant="readout" color="muted" maxFontSizeMultiplier={1.2} style={[styles.side, styles.tempo]}>
          {t('units.bpm', { value: run.plan.bpm })}
        </Text>
      </View>
      <Progress run={run} />
    </View>
  );
}

function Progress({ run }: { run: Run }): ReactElement {
  const colors = useColors();
  const reachedMs = useStore(run.view, view => view.reachedMs);
  const lastNoteMs = run.plan.notes.at(-1)?.timeMs ?? run.plan.endMs;
  return (
    <View style={[styles.track, { backgroundColor: colors.raised }]}>
      <View style={{ width: `${(100 * reachedMs) / lastNoteMs}%`, backgroundColor: colors.text }} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  side: { width: 68 },
  title: { flex: 1, lineHeight: 22 },
  tempo: { textAlign: 'right', paddingRight: space.xs },
  track: { height: 3, flexDirection: 'row' },
});
