import type { KeyMode, ResolvedCircle } from '@fretside/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { SvgLabel } from '@/components/SvgLabel';
import { createKeySectorPath, getSectorBox } from '@/lib/diagrams/circleGeometry';
import { type CircleSector, listCircleSectors } from '@/lib/diagrams/circleSectors';
import { describeDiagram } from '@/locales/diagramText';
import { accentColors } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { KeyTarget } from './KeyTarget';

const LABEL_SIZES = {
  major: { perRadius: 0.115, min: 13 },
  minor: { perRadius: 0.083, min: 9.5 },
};
const MIN_SIZE_WITH_NUMERALS = 260;

interface CircleDiagramProps {
  circle: ResolvedCircle;
  size: number;
  soundingChordIndex: number | null;
  onSelectKey?: (key: { root: string; mode: KeyMode }) => void;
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
    const { x, y } = getSectorBox(sector, radius);
    const fontSize = Math.max(radius * LABEL_SIZES[mode].perRadius, LABEL_SIZES[mode].min);
    const numeral = hasNumerals && chordIndex !== null ? circle.chords[chordIndex]?.numeral : null;
    const idleColor = mode === 'major' ? colors.text : colors.secondaryText;
    const color = chordIndex === null ? idleColor : accentColors.label;

    return (
      <G key={`${keyIndex}.${mode}`}>
        <Path d={createKeySectorPath(sector, radius)} fill={getFill(sector)} />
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
      {onSelectKey &&
        sectors.map((sector) => (
          <KeyTarget
            key={`${sector.keyIndex}.${sector.mode}`}
            sector={sector}
            radius={radius}
            onPress={() => onSelectKey(sector)}
          />
        ))}
    </View>
  );
}
