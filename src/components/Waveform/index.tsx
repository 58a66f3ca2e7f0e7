import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createInputLevelStore } from '@/stores/inputLevelStore';
import { useAppScope } from '@/stores/scopeContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const CYCLE_MS = 3200;
/** About the interval between microphone chunks. */
const LEVEL_TRANSITION_MS = 110;
const BAR_PITCH_PER_WIDTH = 2;
/** Gives neighbouring bars unrelated phases. */
const GOLDEN_ANGLE = 2.39996;
const FIXED_AMPLITUDES = { output: 0.85, sweep: 0.7, still: 0 };

interface WaveformProps {
  /** `input` follows the microphone. `output` pulses, `sweep` moves sideways, and `still` is flat. */
  mode: 'input' | keyof typeof FIXED_AMPLITUDES;
  color: string;
  width: number;
  height: number;
  barWidth: number;
}

/** Returns 0-1. `position` is 0-1 across the bars, and `angle` is the cycle's phase in radians. */
function getBarScale(isSweep: boolean, barIndex: number, position: number, angle: number): number {
  'worklet';
  const envelope = Math.sin(Math.PI * position);
  if (isSweep) return envelope * Math.max(0, Math.sin(2 * Math.PI * position - 2 * angle)) ** 2;
  const oscillationCount = 3 + (barIndex % 3);
  return envelope * (0.65 + 0.35 * Math.sin(oscillationCount * angle + barIndex * GOLDEN_ANGLE));
}

/** A row of bars, drawn as one path on the UI thread. A change of level renders nothing. */
export function Waveform({ mode, color, width, height, barWidth }: WaveformProps) {
  const levelStore = useAppScope().getInstance(createInputLevelStore);
  const amplitude = useSharedValue(0);
  const angle = useSharedValue(0);

  useEffect(() => {
    angle.set(
      withRepeat(withTiming(2 * Math.PI, { duration: CYCLE_MS, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(angle);
  }, [angle]);

  useEffect(() => {
    const setAmplitude = (value: number) =>
      amplitude.set(withTiming(value, { duration: LEVEL_TRANSITION_MS }));
    if (mode !== 'input') return setAmplitude(FIXED_AMPLITUDES[mode]);
    setAmplitude(levelStore.getState().level);
    return levelStore.subscribe(({ level }) => setAmplitude(level));
  }, [amplitude, levelStore, mode]);

  const barCount = Math.floor(width / (barWidth * BAR_PITCH_PER_WIDTH));
  const isSweep = mode === 'sweep';
  const animatedProps = useAnimatedProps(() => {
    const maxLength = amplitude.get() * (height - barWidth);
    const currentAngle = angle.get();
    let pathData = '';
    for (let barIndex = 0; barIndex < barCount; barIndex++) {
      const position = (barIndex + 0.5) / barCount;
      // Android draws no caps on a line of zero length.
      const length = Math.max(
        0.1,
        maxLength * getBarScale(isSweep, barIndex, position, currentAngle),
      );
      const top = (height - length) / 2;
      pathData += `M${(position * width).toFixed(1)} ${top.toFixed(1)}v${length.toFixed(1)}`;
    }
    return { d: pathData };
  });

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <AnimatedPath
          animatedProps={animatedProps}
          stroke={color}
          strokeWidth={barWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
