export const HANDS = ['L', 'R', 'any'] as const;
/** A note's hand, and the lane in which it falls. Single-pad pieces have only `any`. */
export type Hand = (typeof HANDS)[number];

export const DIFFICULTIES = ['easy', 'normal', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export interface Note {
  /** Fractional beats from the start of the piece. */
  beat: number;
  hand: Hand;
}

/** What the rules need of a piece. Notes are in playing order. */
export interface Rhythm {
  beatsPerBar: number;
  bars: number;
  notes: readonly Note[];
}

export const MIN_BPM = 60;
export const MAX_BPM = 180;
export const MAX_OFFSET_MS = 300;

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export const lanesOf = (notes: readonly { hand: Hand }[]): readonly Hand[] =>
  notes.some(note => note.hand !== 'any') ? ['L', 'R'] : ['any'];
