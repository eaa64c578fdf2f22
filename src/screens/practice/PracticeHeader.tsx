import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Piece } from '../../content/pieces';
import { pieceTitle } from '../../i18n/format';
import type { Run } from '../../session/run';
import { IconButton } from '../../ui/Button';
import { Glide } from '../../ui/motion/Glide';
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
  const colors = useColors();
  const [trackWidth, setTrackWidth] = useState(0);
  const { bpm, endMs } = run.plan;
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
          {t('units.bpm', { value: bpm })}
        </Text>
      </View>
      <View
        style={[styles.track, { backgroundColor: colors.raised }]}
        onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
      >
        <Glide
          playhead={run.playhead}
          axis="x"
          pointsPerMs={trackWidth / endMs}
          untilMs={endMs}
          style={[styles.progress, { backgroundColor: colors.text }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  side: { width: 68 },
  title: { flex: 1, lineHeight: 22 },
  tempo: { textAlign: 'right', paddingRight: space.xs },
  track: { height: 3, overflow: 'hidden' },
  progress: { position: 'absolute', top: 0, bottom: 0, left: '-100%', width: '100%' },
});
