import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Line, Path, Stop, Text as SvgText } from 'react-native-svg';

import { clampBpm, METRONOME_TEMPO_RANGE } from '@/lib/audio/tempo';
import { clamp } from '@/lib/clamp';
import { playHaptic } from '@/services/haptics';
import { fontFamilies } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

const { minBpm, maxBpm } = METRONOME_TEMPO_RANGE;
const POINTS_PER_BPM = 8;
const HEIGHT = 60;
const TICK_CENTER_Y = 21;
const LABEL_STEP_BPM = 10;
/** A drag this far sideways turns the dial; this far vertically, it scrolls the screen. */
const DRAG_THRESHOLD = 6;

interface TempoDialProps {
  bpm: number;
  width: number;
  onChange: (bpm: number) => void;
}

function getTickHalfHeight(tickBpm: number): number {
  if (tickBpm % LABEL_STEP_BPM === 0) return 12;
  return tickBpm % 5 === 0 ? 9 : 6;
}

/** A ruler that slides under a fixed needle. */
export function TempoDial({ bpm, width, onChange }: TempoDialProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  /** Unrounded, so that the ruler follows the finger between two ticks. */
  const [draggedBpm, setDraggedBpm] = useState<number | null>(null);
  const dragStartBpm = useRef(bpm);

  function selectBpm(exactBpm: number): void {
    const nextBpm = clampBpm(exactBpm, METRONOME_TEMPO_RANGE);
    if (nextBpm === bpm) return;
    playHaptic('selection');
    onChange(nextBpm);
  }

  /* oxlint-disable react/refs -- the gesture calls these handlers on touch, not during render */
  const pan = Gesture.Pan()
    .withTestId('tempo-dial')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onStart(() => {
      dragStartBpm.current = bpm;
    })
    .onUpdate(({ translationX }) => {
      const exactBpm = dragStartBpm.current - translationX / POINTS_PER_BPM;
      setDraggedBpm(clamp(exactBpm, minBpm, maxBpm));
      selectBpm(exactBpm);
    })
    .onFinalize(() => setDraggedBpm(null));
  /* oxlint-enable react/refs */

  const centerBpm = draggedBpm ?? bpm;
  const centerX = width / 2;
  const getX = (tickBpm: number) => centerX + (tickBpm - centerBpm) * POINTS_PER_BPM;
  const firstBpm = Math.max(minBpm, Math.ceil(centerBpm - centerX / POINTS_PER_BPM));
  const lastBpm = Math.min(maxBpm, Math.floor(centerBpm + centerX / POINTS_PER_BPM));
  const tickBpms = Array.from({ length: lastBpm - firstBpm + 1 }, (_, index) => firstBpm + index);
  const tickPath = tickBpms
    .map((tickBpm) => {
      const halfHeight = getTickHalfHeight(tickBpm);
      return `M${getX(tickBpm)} ${TICK_CENTER_Y - halfHeight}v${2 * halfHeight}`;
    })
    .join('');
  const labelBpms = tickBpms.filter(
    (tickBpm) => tickBpm % LABEL_STEP_BPM === 0 && Math.abs(getX(tickBpm) - centerX) < centerX - 14,
  );

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('metronome.tempo.label')}
        aria-valuetext={t('metronome.tempo.value', { bpm })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectBpm(bpm + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id="dialFade" x1={0} x2={width} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={colors.string} stopOpacity={0.1} />
              <Stop offset={0.3} stopColor={colors.string} />
              <Stop offset={0.7} stopColor={colors.string} />
              <Stop offset={1} stopColor={colors.string} stopOpacity={0.1} />
            </LinearGradient>
          </Defs>
          <Path d={tickPath} stroke="url(#dialFade)" strokeWidth={2} strokeLinecap="round" />
          {labelBpms.map((labelBpm) => (
            <SvgText
              key={labelBpm}
              x={getX(labelBpm)}
              y={HEIGHT - 3}
              textAnchor="middle"
              fontFamily={fontFamilies.regular}
              fontSize={12}
              fill={colors.secondaryText}
            >
              {labelBpm}
            </SvgText>
          ))}
          <Line
            x1={centerX}
            x2={centerX}
            y1={3}
            y2={2 * TICK_CENTER_Y - 3}
            stroke={colors.text}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
