/** Kept apart, so that start-up reads no attempts and damage to one shelf spares the others. */
export const SHELVES = ['state', 'attempts', 'taps'] as const;
export type Shelf = (typeof SHELVES)[number];

export interface StoredText {
  shelf: Shelf;
  key: string;
  text: string;
}

export interface Storage {
  read(shelf: Shelf, key: string): Promise<string | undefined>;
  readAll(shelf: Shelf): Promise<string[]>;
  count(shelf: Shelf): Promise<number>;
  /** Writes in order. If it is cut short, earlier records may be stored without the later ones. */
  write(records: readonly StoredText[]): Promise<void>;
}
