import { audibleFrames, decayPerFrame, radiansPerFrame } from './time';

/** A burst of band-passed noise. */
export interface NoiseBand {
  hz: number;
  /** Centre frequency over bandwidth, for each of the two filter stages. */
  q: number;
  gain: number;
  decayMs: number;
  /** Without it the burst starts at full level. */
  riseMs?: number;
  /** Any integer but zero. Bands that share a seed would cancel where they overlap. */
  seed: number;
}

const INT32_TO_UNIT = 2 ** -31;
/** Xorshift starts almost silent from a small seed, unless its bits are spread first. */
const SEED_SPREAD = 0x9e3779b1;

export function addNoiseBand(output: Float32Array, { hz, q, gain, decayMs, riseMs, seed }: NoiseBand): void {
  const frames = Math.min(output.length, audibleFrames(decayMs));
  const decay = decayPerFrame(decayMs);
  const rise = riseMs === undefined ? 0 : decayPerFrame(riseMs);

  // Two equal band-pass biquads, A into B. With only one, the slow low bands leak hiss into the tail.
  const width = Math.sin(radiansPerFrame(hz)) / (2 * q);
  const inputGain = width / (1 + width);
  const tuning = (2 * Math.cos(radiansPerFrame(hz))) / (1 + width);
  const damping = (1 - width) / (1 + width);
  let delayA1 = 0;
  let delayA2 = 0;
  let delayB1 = 0;
  let delayB2 = 0;

  let xorshift = Math.imul(seed, SEED_SPREAD);
  let level = gain;
  let leftToRise = 1;

  // Generator and filters are inline, because Hermes would pay for a call on every frame.
  for (let frame = 0; frame < frames; frame++) {
    xorshift ^= xorshift << 13;
    xorshift ^= xorshift >>> 17;
    xorshift ^= xorshift << 5;

    const inA = xorshift * INT32_TO_UNIT * inputGain;
    const outA = inA + delayA1;
    delayA1 = tuning * outA + delayA2;
    delayA2 = -inA - damping * outA;

    const inB = outA * inputGain;
    const outB = inB + delayB1;
    delayB1 = tuning * outB + delayB2;
    delayB2 = -inB - damping * outB;

    level *= decay;
    leftToRise *= rise;
    output[frame] = (output[frame] ?? 0) + outB * level * (1 - leftToRise);
  }
}
