import type { StrumSlot } from '@fretside/core';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { SvgLabel } from '@/components/SvgLabel';
import { clamp } from '@/lib/clamp';
import { describeStrum } from '@/locales/diagramText';
import { accentColors } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

const MAX_SLOTS_PER_ROW = 8;
const MIN_ROW_HEIGHT = 52;
/** From this row height the arrows cross a set of strings. */
const MIN_STRINGS_ROW_HEIGHT = 84;
const ROW_GAP = 8;

interface StrumDiagramProps {
  slots: readonly StrumSlot[];
  soundingSlotIndex: number | null;
  width: number;
  height: number;
}

function createArrowPath(x: number, tailY: number, tipY: number, headSize: number): string {
  const headY = tipY + Math.sign(tailY - tipY) * headSize;
  return `M${x} ${tailY}V${tipY}M${x - headSize} ${headY}L${x} ${tipY}L${x + headSize} ${headY}`;
}

/** One arrow and count per eighth note. A faint arrow is a swing that misses the strings. */
export function StrumDiagram({ slots, soundingSlotIndex, width, height }: StrumDiagramProps) {
  const { colors } = useTheme();
  const isWrapped =
    slots.length > MAX_SLOTS_PER_ROW && height >= 2 * MIN_ROW_HEIGHT && width < 3 * height;
  const rowCount = isWrapped ? 2 : 1;
  const columnCount = Math.ceil(slots.length / rowCount);
  const slotWidth = width / columnCount;
  const rowHeight = (height - (rowCount - 1) * ROW_GAP) / rowCount;
  const countHeight = clamp(rowHeight * 0.2, 22, 44);
  const arrowAreaHeight = rowHeight - countHeight;
  const hasStrings = rowHeight >= MIN_STRINGS_ROW_HEIGHT;
  const arrowInset = Math.max(arrowAreaHeight * 0.12, 8);
  const headSize = Math.min(slotWidth * 0.24, arrowAreaHeight * 0.2, 18);
  const dotSize = Math.max(1.6, headSize * 0.22);
  const stringPath = [0, 1, 2, 3, 4, 5]
    .map((index) => `M0 ${arrowAreaHeight * (0.25 + index * 0.1)}h${width}`)
    .join('');

  function renderSlot({ stroke, countLabel, isOnBeat }: StrumSlot, slotIndex: number) {
    const isSounding = slotIndex === soundingSlotIndex;
    const isDown = stroke === null ? slotIndex % 2 === 0 : stroke === 'down';
    const strokeColor = isSounding ? accentColors.label : isDown ? colors.text : colors.toneText;
    const countColor = isOnBeat ? colors.text : colors.secondaryText;
    const topY = arrowInset;
    const bottomY = arrowAreaHeight - (hasStrings ? arrowInset : 2);
    const left = (slotIndex % columnCount) * slotWidth;
    const top = Math.floor(slotIndex / columnCount) * (rowHeight + ROW_GAP);

    return (
      <G key={slotIndex} transform={`translate(${left} ${top})`}>
        {isSounding && (
          <Rect
            x={1}
            width={slotWidth - 2}
            height={rowHeight}
            rx={Math.min(12, slotWidth / 3)}
            fill={accentColors.sounding}
          />
        )}
        <Path
          d={createArrowPath(
            slotWidth / 2,
            isDown ? topY : bottomY,
            isDown ? bottomY : topY,
            headSize,
          )}
          fill="none"
          stroke={stroke === null ? colors.string : strokeColor}
          strokeWidth={stroke === null ? dotSize : Math.max(2, headSize * 0.42)}
          strokeDasharray={stroke === null ? [0.1, dotSize * 2.2] : undefined}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <SvgLabel
          text={countLabel}
          x={slotWidth / 2}
          y={arrowAreaHeight + countHeight / 2}
          fontSize={Math.max(13, countHeight * 0.45)}
          color={isSounding ? accentColors.label : countColor}
          weight={isOnBeat ? 'bold' : 'semibold'}
        />
      </G>
    );
  }

  return (
    <View accessible role="img" aria-label={describeStrum(slots)}>
      <Svg width={width} height={height}>
        {hasStrings &&
          Array.from({ length: rowCount }, (_, rowIndex) => (
            <G key={rowIndex} transform={`translate(0 ${rowIndex * (rowHeight + ROW_GAP)})`}>
              <Rect width={width} height={arrowAreaHeight} rx={12} fill={colors.neck} />
              <Path d={stringPath} stroke={colors.fret} strokeWidth={1.2} />
            </G>
          ))}
        {slots.map(renderSlot)}
      </Svg>
    </View>
  );
}
