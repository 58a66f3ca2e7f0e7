import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import type { TextColor } from '../Text';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `glass` is for headers, `fill` for content, `primary` for the main action, `plain` for rows. */
  variant?: 'glass' | 'fill' | 'primary' | 'plain';
  size?: number;
  color?: TextColor;
  /** Fills the icon's outline, for play, pause and stop. */
  isSolid?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'fill',
  size = sizes.touchTarget,
  color = variant === 'primary' ? 'invertedText' : 'text',
  isSolid,
  isSelected,
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const circle = [styles.circle, { width: size, height: size, borderRadius: size / 2 }];
  const fills = { glass: colors.fill, fill: colors.fill, primary: colors.text, plain: undefined };
  const icon = (
    <Icon
      size={Math.round(size * (isSolid ? 0.4 : 0.45))}
      color={colors[color]}
      fill={isSolid ? colors[color] : 'none'}
    />
  );

  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {variant === 'glass' && isLiquidGlassAvailable() ? (
        <GlassView isInteractive style={circle}>
          {icon}
        </GlassView>
      ) : (
        <View style={[circle, { backgroundColor: fills[variant] }]}>{icon}</View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
