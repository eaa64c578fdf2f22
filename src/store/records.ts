import type { ZodMiniType } from 'zod/mini';
import type { Shelf, StoredText } from '../ports/storage';

/** Undefined for a record that is missing or damaged. Reading never changes what is stored. */
export function parseRecord<T>(schema: ZodMiniType<T>, text: string | undefined): T | undefined {
  if (text === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export const toRecord = (shelf: Shelf, key: string, value: unknown): StoredText => ({
  shelf,
  key,
  text: JSON.stringify(value),
});
