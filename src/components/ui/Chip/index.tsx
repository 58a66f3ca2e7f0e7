import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { playHaptic } from '@/services/haptics';
import { radii, sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for a screen reader, where the label alone is unclear ("1"). */
  spokenLabel?: string;
  /** `fill` is a choice; `outline` is an action. */
  variant?: 'fill' | 'outline';
  icon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  spokenLabel = label,
  variant = 'fill',
  icon: Icon,
  isSelected,
  isDisabled,
  style,
}: ChipProps) {
  const { colors } = useTheme();
  const textColor = isSelected ? 'invertedText' : 'text';
  const surface =
    variant === 'outline'
      ? { borderWidth: 1, borderColor: colors.strongBorder }
      : { backgroundColor: colors.fill };

  return (
    <Touchable
      label={spokenLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isSelected ? { backgroundColor: colors.text } : surface]}>
        {Icon && <Icon size={16} color={colors[textColor]} />}
        <Text
          variant="label"
          color={textColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
