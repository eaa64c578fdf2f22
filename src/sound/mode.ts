import { audibleFrames, decayPerFrame, radiansPerFrame } from './time';

/** One resonance of a struck body: a decaying sine. */
export interface Mode {
  hz: number;
  /** A negative gain starts downwards, which keeps modes from piling up into one peak. */
  gain: number;
  decayMs: number;
  /** A hit stretches a drum head, so it starts sharp and then settles on `hz`. */
  startHz?: number;
}

const PITCH_SETTLE_MS = 20;

export function addMode(output: Float32Array, { hz, gain, decayMs, startHz = hz }: Mode): void {
  const frames = Math.min(output.length, audibleFrames(decayMs));
  const decay = decayPerFrame(decayMs);
  const settle = decayPerFrame(PITCH_SETTLE_MS);

  // A two-pole resonator, because Math.sin and Math.exp on every frame are slow without a JIT.
  const damping = decay * decay;
  const tuning = 2 * decay * Math.cos(radiansPerFrame(hz));
  let bend = 2 * decay * Math.cos(radiansPerFrame(startHz)) - tuning;
  let previous = 0;
  let current = gain * decay * Math.sin(radiansPerFrame(startHz));

  for (let frame = 1; frame < frames; frame++) {
    output[frame] = (output[frame] ?? 0) + current;
    const next = (tuning + bend) * current - damping * previous;
    previous = current;
    current = next;
    bend *= settle;
  }
}
