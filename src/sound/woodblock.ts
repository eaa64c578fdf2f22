import type { Voice } from './voice';

function woodblock(hz: number, peak: number): Voice {
  return {
    // Inharmonic partials that die before the main one make it a knock and not a beep.
    modes: [
      { hz: hz * 0.56, gain: -0.3, decayMs: 3.5 },
      { hz, gain: 1.2, decayMs: 7 },
      { hz: hz * 1.47, gain: -0.4, decayMs: 4 },
      { hz: hz * 2.32, gain: 0.35, decayMs: 2.5 },
    ],
    noiseBands: [{ hz: hz * 1.5, q: 0.6, gain: 1.4, decayMs: 1.5, seed: 1 }],
    lengthMs: 45,
    fadeMs: 10,
    peak,
  };
}

// A fourth apart, in the dip between the snare's head and its wires.
export const CLICK_VOICE = woodblock(1650, 0.27);
export const ACCENT_VOICE = woodblock(2200, 0.32);
