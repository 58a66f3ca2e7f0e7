import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { textStyles, type ThemeColors } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

export type TextColor = Extract<keyof ThemeColors, 'text' | `${string}Text`>;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: TextColor;
  isCentered?: boolean;
  /** Gives all digits one width, for a number that changes. */
  isTabular?: boolean;
}

/** Large text grows less than body text, so that one word still fits on a line at 200%. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof textStyles, number>> = {
  pageTitle: 1.2,
  headline: 1.4,
  section: 1.6,
  title: 1.6,
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
