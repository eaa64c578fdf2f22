import type { SampleName } from '../core/sounds';
import { SNARE_VOICE } from './snare';
import { renderVoice, type Voice } from './voice';
import { ACCENT_VOICE, CLICK_VOICE } from './woodblock';

export { SAMPLE_RATE } from './time';

const VOICES: Record<SampleName, Voice> = { snare: SNARE_VOICE, click: CLICK_VOICE, accent: ACCENT_VOICE };

const rendered: Partial<Record<SampleName, Float32Array<ArrayBuffer>>> = {};

/** A mono sample, synthesised on first use. Every caller gets the same array: do not change or transfer it. */
export function getSample(name: SampleName): Float32Array<ArrayBuffer> {
  return (rendered[name] ??= renderVoice(VOICES[name]));
}
