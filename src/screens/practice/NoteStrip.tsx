import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { clamp, type Hand } from '../../core/piece';
import { beatsToMs, type TimedNote } from '../../core/plan';
import type { Run } from '../../session/run';
import { Glide } from '../../ui/motion/Glide';
import { useColors, type Colors } from '../../ui/theme';

const SMALLEST_NOTE = 12;
const LARGEST_NOTE = 30;
// Eighth notes, the closest that one hand plays on two pads, must not touch.
const NOTE_SIZE_IN_BEATS = 0.38;
// Close together, so that three against four reads as one figure.
const FROM_CENTRE_IN_NOTES = 1.3;
const BAR_NOTE_HEIGHT = 8;
// Behind for a resume's count-in. Ahead for the view, with a bar to spare for a stall.
const DRAWN_BARS = [-1, 0, 1, 2, 3];
const RUN_OUT_MS = 1000;

function noteShapes(size: number, colors: Colors): Record<Hand, ViewStyle> {
  const square = (side: number, centreX: number): ViewStyle => ({
    left: '50%',
    width: side,
    height: side,
    marginLeft: centreX - side / 2,
    marginTop: -side / 2,
  });
  const fromCentre = size * FROM_CENTRE_IN_NOTES;
  return {
    L: { ...square(size, -fromCentre), borderRadius: size / 2, backgroundColor: colors.left },
    R: {
      ...square(size * 0.88, fromCentre),
      borderRadius: 4,
      transform: [{ rotate: '45deg' }],
      backgroundColor: colors.right,
    },
    any: {
      left: '34%',
      width: '32%',
      height: BAR_NOTE_HEIGHT,
      marginTop: -BAR_NOTE_HEIGHT / 2,
      borderRadius: BAR_NOTE_HEIGHT / 2,
      backgroundColor: colors.text,
    },
  };
}

/**
 * The bars around the player, moved as one. Drawing all of them would slow every repaint. The range follows
 * the last judged note, not the clock, so it changes only when a tap or a Miss renders anyway.
 */
export function NoteStrip({ run, lineY }: { run: Run; lineY: number }): ReactElement {
  const { bpm, beatsPerBar, endMs, lookAheadMs } = run.plan;
  const pointsPerMs = lineY / lookAheadMs;
  const reachedBar = useStore(run.view, view => Math.floor(view.reachedMs / beatsToMs(beatsPerBar, bpm)));
  const bars = DRAWN_BARS.map(distance => reachedBar + distance).filter(bar => bar >= 0);
  return (
    <Glide
      playhead={run.playhead}
      pointsPerMs={pointsPerMs}
      untilMs={endMs + RUN_OUT_MS}
      style={[styles.across, { top: lineY }]}
    >
      {bars.map(bar => (
        <Bar key={bar} run={run} bar={bar} pointsPerMs={pointsPerMs} />
      ))}
    </Glide>
  );
}

interface BarProps {
  run: Run;
  bar: number;
  pointsPerMs: number;
}

const Bar = memo(function Bar({ run, bar, pointsPerMs }: BarProps): ReactElement {
  const colors = useColors();
  const { bpm, beatsPerBar, beats, notes } = run.plan;
  const isInBar = ({ timeMs }: { timeMs: number }): boolean =>
    timeMs >= beatsToMs(bar * beatsPerBar, bpm) && timeMs < beatsToMs((bar + 1) * beatsPerBar, bpm);
  const noteSize = clamp(beatsToMs(NOTE_SIZE_IN_BEATS, bpm) * pointsPerMs, SMALLEST_NOTE, LARGEST_NOTE);
  const shapes = noteShapes(noteSize, colors);
  return (
    <>
      {beats.filter(isInBar).map(({ timeMs, startsBar }) => (
        <View
          key={timeMs}
          style={[
            styles.across,
            styles.line,
            { top: -timeMs * pointsPerMs, backgroundColor: startsBar ? colors.outline : colors.raised },
          ]}
        />
      ))}
      {notes.filter(isInBar).map((note, index) => (
        <FallingNote
          key={index}
          run={run}
          note={note}
          style={{ ...shapes[note.hand], top: -note.timeMs * pointsPerMs }}
        />
      ))}
    </>
  );
});

function FallingNote({ run, note, style }: { run: Run; note: TimedNote; style: ViewStyle }): ReactElement {
  const isSpent = useStore(run.view, view => view.spent.has(note));
  return <View testID={`note-${note.hand}`} style={[styles.note, style, isSpent && styles.spent]} />;
}

const styles = StyleSheet.create({
  across: { position: 'absolute', left: 0, right: 0 },
  line: { height: 2, marginTop: -1 },
  note: { position: 'absolute' },
  spent: { backgroundColor: 'transparent' },
});
