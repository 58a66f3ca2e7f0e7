import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type ColorPalette } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { Text, type TextColor } from '../Text';
import { Touchable } from '../Touchable';

const VARIANTS = {
  primary: { fill: 'text', text: 'invertedText' },
  secondary: { fill: 'fill', text: 'text' },
  destructive: { fill: 'dangerText', text: 'invertedText' },
  plain: { fill: null, text: 'text' },
} satisfies Record<string, { fill: keyof ColorPalette | null; text: TextColor }>;

/** Keeps a label and its detail on one line. */
const MAX_DETAIL_FONT_SCALE = 1.4;

interface ButtonProps {
  label: string;
  /** Follows the label in a regular weight: a price, for example. */
  detail?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  detail,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, text } = VARIANTS[variant];
  const maxFontScale = detail === undefined ? undefined : MAX_DETAIL_FONT_SCALE;
  return (
    <Touchable
      label={label}
      aria-valuetext={detail}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        Icon && <Icon size={18} color={colors[text]} />
      )}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={text}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
        {detail !== undefined && (
          <Text color={text} maxFontSizeMultiplier={maxFontScale}>{` · ${detail}`}</Text>
        )}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: 20,
    paddingVertical: spacing.small,
    borderRadius: radii.round,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter },
  label: { flexShrink: 1 },
});
