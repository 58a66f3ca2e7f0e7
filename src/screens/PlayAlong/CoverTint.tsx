import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { getCover } from '@/components/Cover/covers';
import { coverTintOpacities } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { usePlayAlong } from './playAlongContext';

/** Only the `text` colour keeps its contrast on the tint, so secondary text belongs on cards. */
export function CoverTint() {
  const { scheme } = useTheme();
  const { tint } = getCover(usePlayAlong((state) => state.progression.id));
  return (
    <LinearGradient
      colors={[tint, `${tint}00`]}
      style={[styles.gradient, { opacity: coverTintOpacities[scheme] }]}
    />
  );
}

const styles = StyleSheet.create({
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '45%',
    pointerEvents: 'none',
  },
});
