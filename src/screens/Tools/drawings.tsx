import { type DiagramSpec, type FretRange, resolveDiagram } from '@fretside/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { NeckDiagram } from '@/components/NeckDiagram';
import { Text } from '@/components/ui/Text';
import { getPolarPoint } from '@/lib/diagrams/svgPaths';
import { accentColors, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

export const DRAWING_HEIGHT = 58;

const TUNER_TICK_OFFSETS = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5];
const WAVE_BAR_HEIGHTS = [10, 22, 14, 36, 28, 46, 40, 34, 44, 24, 30, 9, 13];

export function TunerDrawing() {
  const { colors } = useTheme();
  return (
    <Svg width={120} height={DRAWING_HEIGHT} viewBox="-66 -70 132 64">
      {TUNER_TICK_OFFSETS.map((offset) => {
        const start = getPolarPoint(offset === 0 ? 54 : 57, offset / 30);
        const end = getPolarPoint(68, offset / 30);
        return (
          <Line
            key={offset}
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}
            stroke={offset === 0 ? accentColors.success : colors.string}
            strokeWidth={3}
            strokeLinecap="round"
          />
        );
      })}
      <Line
        x1={0}
        y1={-49}
        x2={0}
        y2={-9}
        stroke={colors.text}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function MetronomeDrawing({ beatCount }: { beatCount: number }) {
  const { colors } = useTheme();
  return (
    <View style={styles.beats}>
      {Array.from({ length: beatCount }, (_, beatIndex) => (
        <View
          key={beatIndex}
          style={[
            styles.beat,
            beatIndex === 0 ? styles.accent : { backgroundColor: colors.strongBorder },
          ]}
        />
      ))}
    </View>
  );
}

interface NeckDrawingProps {
  spec: Extract<DiagramSpec, { type: 'caged' | 'scale' | 'note_map' }>;
  fretRange: FretRange;
  width: number;
  height?: number;
}

export function NeckDrawing({ spec, fretRange, width, height = DRAWING_HEIGHT }: NeckDrawingProps) {
  const content = useMemo(() => {
    const diagram = resolveDiagram(spec);
    const isShape = diagram.type === 'caged';
    const markers = diagram.markers.map(({ stringIndex, fret, isRoot, noteName }) => ({
      stringIndex,
      fret,
      isRoot,
      label: noteName,
      isHollow: isShape && fret === 0,
    }));
    const { barres, mutedStringIndexes } = diagram;
    return { markers, barres, mutedStringIndexes, hasOpenColumn: diagram.type !== 'scale' };
  }, [spec]);

  return (
    <NeckDiagram
      {...content}
      fretRange={fretRange}
      width={width}
      height={height}
      hasFretNumbers={false}
    />
  );
}

export function IdentifierDrawing() {
  return (
    <Text variant="pageTitle" allowFontScaling={false}>
      Am
      <Text variant="pageTitle" allowFontScaling={false} style={styles.questionMark}>
        {' ?'}
      </Text>
    </Text>
  );
}

export function EarTrainingDrawing() {
  return (
    <View style={styles.wave}>
      {WAVE_BAR_HEIGHTS.map((height, barIndex) => (
        <View key={barIndex} style={[styles.waveBar, { height }]} />
      ))}
    </View>
  );
}

export function CircleDrawing() {
  const { colors } = useTheme();
  const keyColors: Partial<Record<number, string>> = {
    0: accentColors.root,
    1: accentColors.tone,
    11: accentColors.tone,
  };
  return (
    <Svg width={DRAWING_HEIGHT} height={DRAWING_HEIGHT} viewBox="-32 -32 64 64">
      {Array.from({ length: 12 }, (_, keyIndex) => {
        const { x, y } = getPolarPoint(26, keyIndex / 12);
        return (
          <Circle
            key={keyIndex}
            cx={x}
            cy={y}
            r={5.6}
            fill={keyColors[keyIndex] ?? colors.strongBorder}
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  beats: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  beat: { width: 22, flexShrink: 1, height: 34, borderRadius: 8 },
  accent: { height: 52, backgroundColor: accentColors.root },
  questionMark: { color: accentColors.root },
  wave: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  waveBar: { width: 4, borderRadius: 2, backgroundColor: accentColors.earTraining },
});
