import type { HardwareKeyboard } from './types';

/** React Native delivers no hardware keys to views by default, so phones play by touch. */
export const keyboard: HardwareKeyboard = {
  isLikely: () => false,
  capture: () => () => {},
};
