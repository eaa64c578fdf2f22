import type { AudioEngine } from './audioEngine';
import type { Storage } from './storage';

/** Keeps the screen on until the returned function is called. */
export type KeepAwake = () => () => void;

/** All that the app needs from the device. The entry files choose what implements it. */
export interface Services {
  audio: AudioEngine;
  storage: Storage;
  keepAwake: KeepAwake;
  newUuid: () => string;
}
