import type { Rhythm } from '../core/piece';
import { rhythmOf } from './pattern';

/** Three against four: the app's own mark. */
export const APP_MOTIF = rhythmOf([[1, { L: 'x x x', R: 'x x x x' }]]);

/** The bar that a piece plays most often. */
export function motifOf({ beatsPerBar, bars, notes }: Rhythm): Rhythm {
  const candidates = Array.from({ length: bars }, (_, bar) => {
    const barNotes = notes
      .filter(note => Math.floor(note.beat / beatsPerBar) === bar)
      .map(({ beat, hand }) => ({ beat: beat % beatsPerBar, hand }));
    return { barNotes, shape: barNotes.map(({ beat, hand }) => hand + beat.toFixed(3)).join() };
  });
  const timesPlayed = (shape: string): number => candidates.filter(other => other.shape === shape).length;
  const commonest = candidates.reduce((best, next) =>
    timesPlayed(next.shape) > timesPlayed(best.shape) ? next : best,
  );
  return { beatsPerBar, bars: 1, notes: commonest.barNotes };
}
