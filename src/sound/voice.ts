import { fadeOut, removeDc, saturate, scaleToPeak } from './mastering';
import { addMode, type Mode } from './mode';
import { addNoiseBand, type NoiseBand } from './noiseBand';
import { framesIn } from './time';

/** A struck instrument. The gains of its parts set how hard it saturates, and `peak` sets its level. */
export interface Voice {
  modes: readonly Mode[];
  noiseBands: readonly NoiseBand[];
  lengthMs: number;
  fadeMs: number;
  peak: number;
}

export function renderVoice(voice: Voice): Float32Array<ArrayBuffer> {
  const signal = new Float32Array(framesIn(voice.lengthMs));
  for (const mode of voice.modes) addMode(signal, mode);
  for (const band of voice.noiseBands) addNoiseBand(signal, band);
  saturate(signal);
  removeDc(signal);
  fadeOut(signal, voice.fadeMs);
  scaleToPeak(signal, voice.peak);
  return signal;
}
