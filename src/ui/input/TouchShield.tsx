import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

const SHIELD_MS = 400;

/** Swallows the touches that begin just after it appears, so that thumbs still drumming press nothing. */
export function TouchShield(): ReactElement | null {
  const [isFresh, setIsFresh] = useState(true);
  const [isTouched, setIsTouched] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsFresh(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);

  const release = (event: GestureResponderEvent): void => {
    // Or a browser would click whatever is under the finger once the shield has gone.
    if (event.cancelable) event.preventDefault();
    setIsTouched(false);
  };

  if (!isFresh && !isTouched) return null;
  return (
    <View
      testID="touch-shield"
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={release}
      onTouchCancel={release}
    />
  );
}
