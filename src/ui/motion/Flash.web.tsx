import { useLayoutEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { FlashProps } from './types';

export function Flash({ serial, holdMs, fadeMs, style, ...rest }: FlashProps): ReactElement {
  const view = useRef<ComponentRef<typeof View> & HTMLElement>(null);

  useLayoutEffect(() => {
    if (serial === 0) return;
    const duration = holdMs + fadeMs;
    const animation = view.current?.animate({ opacity: [1, 1, 0], offset: [0, holdMs / duration] }, duration);
    return () => animation?.cancel();
  }, [serial, holdMs, fadeMs]);

  return <View ref={view} style={[style, { opacity: 0 }]} {...rest} />;
}
