import type { Difficulty, Rhythm } from '../core/piece';
import { rhythmOf } from './pattern';
import type { Piece } from './pieces';

/** Three against four: the app's own mark. */
export const APP_MOTIF = rhythmOf([[1, { L: 'x x x', R: 'x x x x' }]]);

// A drill opens plainly, so a later bar, counted from 0, says more about it.
const TELLING_BAR: Record<Difficulty, number> = { easy: 20, normal: 8, hard: 16 };

/** The one bar that stands for a piece. */
export function motifOf(piece: Piece): Rhythm {
  const { beatsPerBar } = piece;
  const bar = piece.kind === 'drill' ? TELLING_BAR[piece.difficulty] : 0;
  const notes = piece.notes
    .filter(note => Math.floor(note.beat / beatsPerBar) === bar)
    .map(({ beat, hand }) => ({ beat: beat % beatsPerBar, hand }));
  return { beatsPerBar, bars: 1, notes };
}
