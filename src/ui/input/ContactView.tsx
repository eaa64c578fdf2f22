import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ContactViewProps } from './types';

export function ContactView({ onContact, children }: ContactViewProps): ReactElement {
  return (
    <View
      testID="touch-surface"
      style={styles.view}
      onTouchStart={event =>
        event.nativeEvent.changedTouches.forEach(touch => onContact(touch, touch.timestamp))
      }
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, pointerEvents: 'box-only' } });
