import { useLayoutEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Playhead } from '../../core/playhead';
import type { GlideProps } from './types';

/** A web animation runs on the compositor, so the notes keep falling while the page is busy. */
export function Glide({ playhead, axis, pointsPerMs, untilMs, ...rest }: GlideProps): ReactElement {
  const view = useRef<ComponentRef<typeof View> & HTMLElement>(null);

  useLayoutEffect(() => {
    const at = (timeMs: number): string => `translate${axis.toUpperCase()}(${timeMs * pointsPerMs}px)`;
    const effect = new KeyframeEffect(view.current, null, { fill: 'both' });
    const animation = new Animation(effect);
    const follow = ({ fromMs, zeroHostMs }: Playhead): void => {
      effect.setKeyframes({ transform: [at(fromMs), at(zeroHostMs === null ? fromMs : untilMs)] });
      effect.updateTiming({ duration: zeroHostMs === null ? 0 : untilMs - fromMs });
      animation.startTime = (zeroHostMs ?? 0) + fromMs;
    };
    follow(playhead.getState());
    const unsubscribe = playhead.subscribe(follow);
    return () => {
      unsubscribe();
      animation.cancel();
    };
  }, [playhead, axis, pointsPerMs, untilMs]);

  return <View ref={view} {...rest} />;
}
