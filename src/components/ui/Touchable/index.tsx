import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { motion } from '@/themes/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a required label, and pressed and disabled looks. */
export function Touchable({ label, role = 'button', disabled, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: motion.pressedOpacity },
  disabled: { opacity: motion.disabledOpacity },
});
