import { framesIn, radiansPerFrame } from './time';

const DC_CUTOFF_HZ = 15;

/** Rounds off levels near and above 1, so that the same peak carries more loudness. */
export function saturate(signal: Float32Array): void {
  for (let frame = 0; frame < signal.length; frame++) {
    const value = signal[frame] ?? 0;
    signal[frame] = value / Math.sqrt(1 + value * value);
  }
}

export function removeDc(signal: Float32Array): void {
  const tracking = radiansPerFrame(DC_CUTOFF_HZ);
  let offset = 0;
  for (let frame = 0; frame < signal.length; frame++) {
    const centred = (signal[frame] ?? 0) - offset;
    signal[frame] = centred;
    offset += centred * tracking;
  }
}

export function fadeOut(signal: Float32Array, fadeMs: number): void {
  const fadeFrames = framesIn(fadeMs);
  for (let framesLeft = 0; framesLeft < fadeFrames; framesLeft++) {
    const frame = signal.length - 1 - framesLeft;
    signal[frame] = ((signal[frame] ?? 0) * framesLeft) / fadeFrames;
  }
}

export function scaleToPeak(signal: Float32Array, peak: number): void {
  const scale = peak / peakOf(signal);
  for (let frame = 0; frame < signal.length; frame++) {
    signal[frame] = (signal[frame] ?? 0) * scale;
  }
}

function peakOf(signal: Float32Array): number {
  let peak = 0;
  for (let frame = 0; frame < signal.length; frame++) {
    const level = Math.abs(signal[frame] ?? 0);
    if (level > peak) peak = level;
  }
  return peak;
}
