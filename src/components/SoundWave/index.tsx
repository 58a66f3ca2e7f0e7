import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { accentColors, motion, radii } from '@/themes/tokens';

const BAR_HEIGHT_FRACTIONS = [
  0.14, 0.34, 0.58, 0.4, 0.78, 1, 0.7, 0.9, 0.52, 0.68, 0.3, 0.42, 0.14,
];
const BAR_WIDTH_PER_HEIGHT = 0.075;
const MIN_BAR_WIDTH = 5;
const CYCLE_MS = 900;
const PHASE_PER_BAR = 0.17;
const MAX_SHRINK = 0.55;

interface BarProps {
  barIndex: number;
  width: number;
  height: number;
  phase: SharedValue<number>;
  amplitude: SharedValue<number>;
}

function Bar({ barIndex, width, height, phase, amplitude }: BarProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const wave = Math.sin(Math.PI * (phase.get() - barIndex * PHASE_PER_BAR)) ** 2;
    return { transform: [{ scaleY: 1 - MAX_SHRINK * amplitude.get() * wave }] };
  });
  return <Animated.View style={[styles.bar, { width, height }, animatedStyle]} />;
}

/** A decoration. Its shape never depends on the sound, so it gives no answer away. */
export function SoundWave({ height, isMoving = false }: { height: number; isMoving?: boolean }) {
  const phase = useSharedValue(0);
  const amplitude = useSharedValue(0);
  const barWidth = Math.max(MIN_BAR_WIDTH, Math.round(height * BAR_WIDTH_PER_HEIGHT));

  useEffect(() => {
    amplitude.set(withTiming(isMoving ? 1 : 0, { duration: motion.fadeMs }));
    if (!isMoving) return undefined;
    phase.set(0);
    phase.set(withRepeat(withTiming(1, { duration: CYCLE_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [amplitude, isMoving, phase]);

  return (
    <View aria-hidden style={[styles.wave, { height, gap: barWidth * 0.8 }]}>
      {BAR_HEIGHT_FRACTIONS.map((fraction, barIndex) => (
        <Bar
          key={barIndex}
          barIndex={barIndex}
          width={barWidth}
          height={height * fraction}
          phase={phase}
          amplitude={amplitude}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wave: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  bar: { borderRadius: radii.round, backgroundColor: accentColors.earTraining },
});
