import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';

export const CHROMIUM_NAMES = process.env.CHROMIUM
  ? [process.env.CHROMIUM]
  : ['chromium', 'chromium-browser', 'google-chrome'];

/** @type {(names: string[]) => string | undefined} */
export function findProgram(names) {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names.flatMap(name => folders.map(folder => resolve(folder, name))).find(existsSync);
}
