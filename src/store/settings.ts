import * as z from 'zod/mini';
import { clamp, MAX_OFFSET_MS } from '../core/piece';

const clamped = (min: number, max: number, fallback: number): z.ZodMiniType<number> =>
  z.catch(z.number().check(z.overwrite(value => clamp(value, min, max))), fallback);

const offset = clamped(-MAX_OFFSET_MS, MAX_OFFSET_MS, 0);
const offsets = z.object({ speaker: offset, wired: offset, bluetooth: offset, unknown: offset });

/** Each field falls back alone, so that one damaged setting never costs the calibration. */
export const settingsSchema = z.object({
  offsetMs: z.catch(offsets, offsets.parse({})),
  clickOn: z.catch(z.boolean(), true),
  clickVolume: clamped(0, 1, 0.8),
  countdownOn: z.catch(z.boolean(), true),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
