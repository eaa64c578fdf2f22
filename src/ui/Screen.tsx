import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTRED_COLUMN, space, useColors } from './theme';

interface Props {
  children: ReactNode;
  /** Stays in reach below the scrolling content. */
  footer?: ReactNode;
  testID?: string;
}

/** A centred, scrolling column, clear of the system's bars. */
export function Screen({ children, footer, testID }: Props): ReactElement {
  const colors = useColors();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <View
      role="main"
      testID={testID}
      style={[styles.screen, safeArea, { backgroundColor: colors.background }]}
    >
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>{children}</ScrollView>
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { ...CENTRED_COLUMN, padding: space.l, gap: space.m },
  content: { flexGrow: 1 },
  footer: { paddingTop: space.s },
});
