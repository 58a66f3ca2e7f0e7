import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';

import { clamp } from '@/lib/clamp';
import { IN_TUNE_CENTS } from '@/lib/tuner/reading';
import { useAppScope } from '@/stores/scopeContext';
import { createTunerStore, useTunerStore } from '@/stores/tunerStore';
import { accentColors, fontFamilies } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { STATUS_COLORS } from './statusColors';

const MAX_CENTS = 50;
const DEGREES_PER_CENT = 0.9;
const TICK_CENTS = Array.from({ length: 41 }, (_, index) => 2.5 * index - MAX_CENTS);
/** Critically damped, and slower than the readings arrive, so that the needle moves continuously. */
const NEEDLE_SPRING = { duration: 220, dampingRatio: 1 };

// The geometry is in the units of the SVG's view box.
const VIEW_WIDTH = 360;
const VIEW_HEIGHT = 150;
const RADIUS = 240;
const PIVOT = { x: VIEW_WIDTH / 2, y: RADIUS + 16 };
const NEEDLE = { width: 6, length: 76, tipRadius: RADIUS + 8 };

/** Height divided by width. */
export const GAUGE_ASPECT_RATIO = VIEW_HEIGHT / VIEW_WIDTH;

interface GaugeProps {
  width: number;
}

function getDialPoint(cents: number, radius: number) {
  const radians = (cents * DEGREES_PER_CENT * Math.PI) / 180;
  return { x: PIVOT.x + radius * Math.sin(radians), y: PIVOT.y - radius * Math.cos(radians) };
}

const IN_TUNE_ZONE_PATH = `M${[
  getDialPoint(-IN_TUNE_CENTS, RADIUS),
  getDialPoint(0, RADIUS),
  getDialPoint(IN_TUNE_CENTS, RADIUS),
  getDialPoint(IN_TUNE_CENTS, RADIUS - 28),
  getDialPoint(0, RADIUS - 28),
  getDialPoint(-IN_TUNE_CENTS, RADIUS - 28),
]
  .map(({ x, y }) => `${x} ${y}`)
  .join('L')}Z`;

export function Gauge({ width }: GaugeProps) {
  const { colors } = useTheme();
  const scale = width / VIEW_WIDTH;

  return (
    <View aria-hidden style={styles.gauge}>
      <Svg width={width} height={VIEW_HEIGHT * scale} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Path
          d={IN_TUNE_ZONE_PATH}
          fill={accentColors.success}
          stroke={accentColors.success}
          strokeWidth={10}
          strokeLinejoin="round"
          opacity={0.16}
        />
        {TICK_CENTS.map((cents) => {
          const outer = getDialPoint(cents, RADIUS);
          const inner = getDialPoint(cents, RADIUS - (cents % 25 === 0 ? 28 : 15));
          return (
            <Line
              key={cents}
              x1={outer.x}
              y1={outer.y}
              x2={inner.x}
              y2={inner.y}
              stroke={Math.abs(cents) <= IN_TUNE_CENTS ? accentColors.success : colors.string}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          );
        })}
        {['−50', '+50'].map((label, sideIndex) => (
          <SvgText
            key={label}
            x={sideIndex === 0 ? 4 : VIEW_WIDTH - 4}
            y={VIEW_HEIGHT - 3}
            textAnchor={sideIndex === 0 ? 'start' : 'end'}
            fontFamily={fontFamilies.regular}
            fontSize={13 / Math.min(1, scale)}
            fill={colors.secondaryText}
          >
            {label}
          </SvgText>
        ))}
      </Svg>
      <Needle scale={scale} />
    </View>
  );
}

/** Shows the offset from the target, so that it always agrees with "Tune up" and "Tune down". */
function Needle({ scale }: { scale: number }) {
  const { colors } = useTheme();
  const store = useAppScope().getInstance(createTunerStore);
  const status = useTunerStore((state) => state.tuner.reading?.status);
  const cents = useSharedValue(0);

  useEffect(
    () =>
      store.subscribe(({ tuner }, { tuner: previousTuner }) => {
        const targetCents = tuner.reading?.targetCents ?? 0;
        if (targetCents === (previousTuner.reading?.targetCents ?? 0)) return;
        cents.set(withSpring(clamp(targetCents, -MAX_CENTS, MAX_CENTS), NEEDLE_SPRING));
      }),
    [cents, store],
  );
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${cents.get() * DEGREES_PER_CENT}deg` }],
  }));

  // The arm is centred on the pivot, and the needle is its visible end.
  const arm = {
    left: (PIVOT.x - NEEDLE.width / 2) * scale,
    top: (PIVOT.y - NEEDLE.tipRadius) * scale,
    width: NEEDLE.width * scale,
    height: 2 * NEEDLE.tipRadius * scale,
  };
  const backgroundColor = status ? STATUS_COLORS[status].fill : colors.strongBorder;

  return (
    <Animated.View testID="tuner-needle" style={[styles.arm, arm, rotation]}>
      <View style={[styles.needle, { height: NEEDLE.length * scale, backgroundColor }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  gauge: { overflow: 'hidden' },
  arm: { position: 'absolute', pointerEvents: 'none' },
  needle: { borderRadius: NEEDLE.width },
});
