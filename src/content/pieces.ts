import { DIFFICULTIES, type Difficulty, type Rhythm } from '../core/piece';
import { ADVANCED_ROWS, FREE_ADVANCED_LESSONS } from './advanced';
import { BASICS_ROWS } from './basics';
import { DRILL_BPM, DRILL_PASSAGES } from './drills';
import { rhythmOf } from './pattern';

type BasicsRow = (typeof BASICS_ROWS)[number];
type AdvancedRow = (typeof ADVANCED_ROWS)[number];

interface PieceBase extends Rhythm {
  id: string;
  /** From 1, within its kind. */
  index: number;
  defaultBpm: number;
  premium: boolean;
}

export interface Drill extends PieceBase {
  kind: 'drill';
  title: `drills.${Difficulty}.title`;
  difficulty: Difficulty;
}

export interface BasicsLesson extends PieceBase {
  kind: 'basics';
  title: `basics.${BasicsRow[1]}`;
  topic: BasicsRow[2];
}

export interface AdvancedLesson extends PieceBase {
  kind: 'advanced';
  title: 'ratio';
  topic: AdvancedRow[2];
  leftHits: number;
  rightHits: number;
}

export type Piece = Drill | BasicsLesson | AdvancedLesson;

export const DRILLS: readonly Drill[] = DIFFICULTIES.map((difficulty, position) => ({
  ...rhythmOf(DRILL_PASSAGES[difficulty]),
  id: `drill-${difficulty}`,
  kind: 'drill',
  index: position + 1,
  title: `drills.${difficulty}.title`,
  difficulty,
  defaultBpm: DRILL_BPM,
  premium: difficulty === 'hard',
}));

export const BASICS: readonly BasicsLesson[] = BASICS_ROWS.map(
  ([id, name, topic, bars, defaultBpm, bar], position) => ({
    ...rhythmOf([[bars, bar]]),
    id,
    kind: 'basics',
    index: position + 1,
    title: `basics.${name}`,
    topic,
    defaultBpm,
    premium: false,
  }),
);

export const ADVANCED: readonly AdvancedLesson[] = ADVANCED_ROWS.map(
  ([leftHits, rightHits, topic, bars, defaultBpm], position) => ({
    ...rhythmOf([[bars, { L: 'x'.repeat(leftHits), R: 'x'.repeat(rightHits) }]]),
    id: `advanced-${leftHits}-${rightHits}`,
    kind: 'advanced',
    index: position + 1,
    title: 'ratio',
    topic,
    leftHits,
    rightHits,
    defaultBpm,
    premium: position >= FREE_ADVANCED_LESSONS,
  }),
);

export const PIECES: readonly Piece[] = [...DRILLS, ...BASICS, ...ADVANCED];

const piecesById = new Map(PIECES.map(piece => [piece.id, piece]));

export const findPiece = (id: string): Piece | undefined => piecesById.get(id);

export const isLocked = (piece: Piece, ownsPremium: boolean): boolean => piece.premium && !ownsPremium;

/** Drills keep their own tempo whatever is asked for. */
export const tempoFor = (piece: Piece, wantedBpm: number | undefined): number =>
  piece.kind === 'drill' ? piece.defaultBpm : (wantedBpm ?? piece.defaultBpm);
