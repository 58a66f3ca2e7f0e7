import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.border };
  return <View style={[styles.card, surface, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderWidth: 1,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
});
