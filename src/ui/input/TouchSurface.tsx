import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
  type PointerEvent,
  type ViewStyle,
} from 'react-native';

export type Side = 'L' | 'R';

interface Props {
  /** Contacts above this height on the screen are not taps. */
  top: number;
  /** `stampMs` is when the contact happened, not when it was delivered. */
  onContact: (side: Side, stampMs: number) => void;
  children: ReactNode;
}

/**
 * One view over the whole screen, because views side by side lose fingers: Android sends a second finger
 * to the first one's view, and iOS sends every finger to each of them.
 */
export function TouchSurface({ top, onContact, children }: Props): ReactElement {
  const { width } = useWindowDimensions();

  const report = (place: { pageX: number; pageY: number }, stampMs: number): void => {
    if (place.pageY >= top) onContact(place.pageX < width / 2 ? 'L' : 'R', stampMs);
  };

  const onTouchStart = (event: GestureResponderEvent): void => {
    // Phones stamp each finger. Browsers stamp only the event.
    for (const touch of Array.from(event.nativeEvent.changedTouches))
      report(touch, touch.timestamp ?? event.timeStamp);
  };

  const onPointerDown = ({ nativeEvent, timeStamp }: PointerEvent): void => {
    if (nativeEvent.pointerType !== 'touch' && nativeEvent.button === 0) report(nativeEvent, timeStamp);
  };

  return (
    <View
      testID="touch-surface"
      style={[styles.surface, { paddingTop: top }]}
      onTouchStart={onTouchStart}
      onPointerDown={onPointerDown}
    >
      {children}
    </View>
  );
}

const noBrowserGestures = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    ...Platform.select<ViewStyle>({ web: noBrowserGestures, default: { pointerEvents: 'box-only' } }),
  },
});
