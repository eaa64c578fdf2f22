import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useColors } from './theme';

export function Panel({ style, ...rest }: ViewProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.panel, { backgroundColor: colors.surface }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  panel: { padding: space.l, gap: space.m, borderRadius: radius.m },
});
