import type { HardwareKeyboard } from './types';

export const keyboard: HardwareKeyboard = {
  isLikely: () => matchMedia('(hover: hover) and (pointer: fine)').matches,
  capture(codes, onPress) {
    const listener = (event: KeyboardEvent): void => {
      const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
      if (isShortcut || !codes.includes(event.code)) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) onPress({ code: event.code, stampMs: event.timeStamp });
    };
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  },
};
