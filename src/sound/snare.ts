import type { Mode } from './mode';
import type { NoiseBand } from './noiseBand';
import type { Voice } from './voice';

// Pitches, gains and decays are fitted to a recorded snare: see docs/sound.md.

/** The loud modes die quickly and give the thump. The quiet ones are the ring. */
const HEAD: Mode[] = [
  { hz: 182, startHz: 191, gain: -0.04, decayMs: 71 },
  { hz: 224, startHz: 235, gain: 1.59, decayMs: 17 },
  { hz: 335, startHz: 352, gain: -0.28, decayMs: 52 },
  { hz: 486, startHz: 496, gain: 0.07, decayMs: 140 },
  { hz: 535, startHz: 546, gain: 1.32, decayMs: 14 },
  { hz: 665, startHz: 678, gain: 0.13, decayMs: 30 },
  { hz: 836, startHz: 853, gain: -0.18, decayMs: 60 },
  { hz: 1180, startHz: 1204, gain: 0.24, decayMs: 21 },
  { hz: 1520, startHz: 1550, gain: 0.09, decayMs: 35 },
];

/**
 * The wires start to rattle only once the heads move, and their highs die first. These seeds leave no
 * stray peak in the tail that a recorder would take for a second hit.
 */
const WIRES: NoiseBand[] = [
  { hz: 800, q: 0.6, gain: 0.55, decayMs: 66, riseMs: 4, seed: 611 },
  { hz: 2200, q: 0.7, gain: 0.85, decayMs: 42, riseMs: 6, seed: 612 },
  { hz: 4700, q: 1.1, gain: 0.9, decayMs: 37, riseMs: 12, seed: 613 },
  { hz: 7600, q: 1.6, gain: 0.5, decayMs: 33, riseMs: 16, seed: 614 },
];

const STICK: NoiseBand = { hz: 3000, q: 0.6, gain: 2.6, decayMs: 2, seed: 485 };

export const SNARE_VOICE: Voice = {
  modes: HEAD,
  noiseBands: [...WIRES, STICK],
  lengthMs: 270,
  fadeMs: 40,
  // As high as it goes with both hands, their tails and an accent below full scale.
  peak: 0.335,
};
