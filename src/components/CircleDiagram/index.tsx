import type { KeyMode, ResolvedCircle } from '@fretside/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { SvgLabel } from '@/components/SvgLabel';
import { type CircleSector, listCircleSectors } from '@/lib/diagrams/circleSectors';
import { createSectorPath, getPolarPoint } from '@/lib/diagrams/svgPaths';
import { describeDiagram, getKeyName } from '@/locales/diagramText';
import { accentColors } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** Lengths are fractions of the circle's radius. */
const RINGS = {
  major: { inner: 0.7, outer: 1, fontSize: 0.115 },
  minor: { inner: 0.38, outer: 0.684, fontSize: 0.083 },
};
const SECTOR_GAP = 0.016;
const KEY_COUNT = 12;
const MIN_SIZE_WITH_NUMERALS = 260;

interface CircleDiagramProps {
  circle: ResolvedCircle;
  size: number;
  soundingChordIndex: number | null;
  onSelectKey?: (key: { root: string; mode: KeyMode }) => void;
}

function getSectorCenter({ keyIndex, mode }: CircleSector, radius: number) {
  const { inner, outer } = RINGS[mode];
  return getPolarPoint((radius * (inner + outer)) / 2, keyIndex / KEY_COUNT);
}

export function CircleDiagram({
  circle,
  size,
  soundingChordIndex,
  onSelectKey,
}: CircleDiagramProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sectors = useMemo(() => listCircleSectors(circle), [circle]);
  const radius = size / 2;
  const hasNumerals = size >= MIN_SIZE_WITH_NUMERALS;

  function getFill({ isSelected, chordIndex }: CircleSector): string {
    if (chordIndex === null) return colors.fill;
    if (chordIndex === soundingChordIndex) return accentColors.sounding;
    return isSelected ? accentColors.root : accentColors.tone;
  }

  function renderSector(sector: CircleSector) {
    const { keyIndex, mode, tonicName, chordIndex } = sector;
    const { inner, outer } = RINGS[mode];
    const { x, y } = getSectorCenter(sector, radius);
    const fontSize = Math.max(radius * RINGS[mode].fontSize, mode === 'major' ? 13 : 9.5);
    const numeral = hasNumerals && chordIndex !== null ? circle.chords[chordIndex]?.numeral : null;
    const idleColor = mode === 'major' ? colors.text : colors.secondaryText;
    const color = chordIndex === null ? idleColor : accentColors.label;
    const halfGapTurns = SECTOR_GAP / (2 * Math.PI * (inner + outer));
    const startTurns = (keyIndex - 0.5) / KEY_COUNT + halfGapTurns;
    const endTurns = (keyIndex + 0.5) / KEY_COUNT - halfGapTurns;

    return (
      <G key={`${keyIndex}.${mode}`}>
        <Path
          d={createSectorPath(radius * inner, radius * outer, startTurns, endTurns)}
          fill={getFill(sector)}
        />
        <SvgLabel
          text={mode === 'major' ? tonicName : `${tonicName}m`}
          x={x}
          y={numeral ? y - 6 : y}
          fontSize={fontSize}
          color={color}
          weight={mode === 'major' ? 'bold' : 'semibold'}
        />
        {numeral ? (
          <SvgLabel text={numeral} x={x} y={y + 11} fontSize={11} color={color} weight="semibold" />
        ) : null}
      </G>
    );
  }

  function renderTarget(sector: CircleSector) {
    const { keyIndex, root, mode, tonicName, isSelected } = sector;
    const { x, y } = getSectorCenter(sector, radius);
    const targetSize = radius * (mode === 'major' ? 0.34 : 0.27);
    const left = radius + x - targetSize / 2;
    const top = radius + y - targetSize / 2;
    return (
      <Pressable
        key={`${keyIndex}.${mode}`}
        role="button"
        aria-label={getKeyName(tonicName, mode)}
        aria-selected={isSelected}
        onPress={() => onSelectKey?.({ root, mode })}
        style={({ pressed }) => [
          styles.target,
          { left, top, width: targetSize, height: targetSize, borderRadius: targetSize / 2 },
          pressed && { backgroundColor: colors.text },
        ]}
      />
    );
  }

  return (
    <View style={{ width: size, height: size }}>
      <View accessible role="img" aria-label={describeDiagram(circle)}>
        <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
          {sectors.map(renderSector)}
          <SvgLabel
            text={circle.tonicName}
            x={0}
            y={-radius * 0.06}
            fontSize={radius * 0.24}
            color={colors.text}
          />
          <SvgLabel
            text={t(`diagrams.modes.${circle.mode}`)}
            x={0}
            y={radius * 0.15}
            fontSize={Math.max(10, radius * 0.085)}
            color={colors.secondaryText}
            weight="regular"
          />
        </Svg>
      </View>
      {onSelectKey && sectors.map(renderTarget)}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', opacity: 0.12 },
});
