import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** Fills the remaining height, and fades scrolling content out at its top and bottom edges. */
export function EdgeFades({ children }: { children: ReactNode }) {
  const { page } = useTheme().colors;
  // The keyword `transparent` is black, which would tint the gradient on iOS.
  const clearPage = `${page}00`;
  return (
    <View style={styles.container}>
      {children}
      <LinearGradient colors={[page, clearPage]} style={[styles.fade, styles.top]} />
      <LinearGradient colors={[clearPage, page]} style={[styles.fade, styles.bottom]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  fade: { position: 'absolute', left: 0, right: 0, height: spacing.small, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
