/** Piece time as a line through host time, so that a display can follow it without asking each frame. */
export interface Playhead {
  /** The piece time at which it stands while stopped, and waits until the line catches up. */
  fromMs: number;
  /** The host time of piece time zero. Null while stopped. */
  zeroHostMs: number | null;
}
