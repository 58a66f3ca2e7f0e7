import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type StyleProp,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import { textStyles, type ColorPalette } from '@/themes/tokens';
import { useFontScale } from '@/themes/useFontScale';
import { useTheme } from '@/themes/useTheme';

export type TextColor = Extract<keyof ColorPalette, 'text' | `${string}Text`>;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: TextColor;
  maxFontSizeMultiplier?: number;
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
const DEFAULT_MAX_FONT_SCALE = 2;

function scaleText(style: StyleProp<TextStyle>, scale: number): TextStyle {
  const { fontSize, lineHeight, ...otherStyles } = StyleSheet.flatten(style) ?? {};
  return {
    ...otherStyles,
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  allowFontScaling = true,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  // Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
  const isCapped = allowFontScaling && fontScale > maxFontSizeMultiplier;
  const textStyle = [
    textStyles[variant],
    { color: colors[color] },
    isCentered && styles.centered,
    isTabular && styles.tabular,
    style,
    props.adjustsFontSizeToFit && styles.fitted,
  ];
  return (
    <NativeText
      allowFontScaling={allowFontScaling && !isCapped}
      style={isCapped ? scaleText(textStyle, maxFontSizeMultiplier) : textStyle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS shrinks only the font, down to 4 points, if rounding leaves the frame below a fixed line height.
  fitted: { lineHeight: undefined },
});
