import { useLayoutEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { FlashProps } from './types';

export function Flash({ serial, holdMs, fadeMs, style, ...rest }: FlashProps): ReactElement {
  const view = useRef<ComponentRef<typeof View> & HTMLElement>(null);

  useLayoutEffect(() => {
    if (serial === 0) return;
    // Held by a delay, because each running animation is restyled before the next tap is delivered.
    const animation = view.current?.animate(
      { opacity: [1, 0] },
      { delay: holdMs, duration: fadeMs, fill: 'backwards' },
    );
    return () => animation?.cancel();
  }, [serial, holdMs, fadeMs]);

  return <View ref={view} style={[style, { opacity: 0 }]} {...rest} />;
}
