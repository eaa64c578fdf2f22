import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';
import { env } from 'node:process';

export const CHROMIUM_NAMES = env.CHROMIUM
  ? [env.CHROMIUM]
  : ['chromium', 'chromium-browser', 'google-chrome'];

/** @type {(names: string[]) => string | undefined} */
export function findProgram(names) {
  const folders = String(env.PATH).split(delimiter);
  return names.flatMap(name => folders.map(folder => resolve(folder, name))).find(existsSync);
}
