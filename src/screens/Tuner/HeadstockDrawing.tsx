import Svg, { Circle, G, Line, Path, Polyline, Rect } from 'react-native-svg';

import { useTunerStore } from '@/stores/tunerStore';
import { useTheme } from '@/themes/useTheme';

import type { HeadstockLayout } from './headstockLayout';
import { STATUS_COLORS } from './statusColors';

interface HeadstockDrawingProps {
  layout: HeadstockLayout;
}

function getOutlinePath({ height, nutY, halfWidth, nutHalfWidth }: HeadstockLayout): string {
  const shoulderY = 0.07 * nutY + 2;
  const heelY = 0.8 * nutY;
  const heelX = 0.94 * halfWidth;
  const waistX = 0.86 * halfWidth;
  return [
    `M${-nutHalfWidth} ${height + 2}V${nutY}`,
    `C${-nutHalfWidth} ${0.88 * nutY} ${-heelX} ${0.9 * nutY} ${-heelX} ${heelY}`,
    `Q${-waistX} ${0.45 * nutY} ${-halfWidth} ${shoulderY}`,
    `Q0 ${4 - shoulderY} ${halfWidth} ${shoulderY}`,
    `Q${waistX} ${0.45 * nutY} ${heelX} ${heelY}`,
    `C${heelX} ${0.9 * nutY} ${nutHalfWidth} ${0.88 * nutY} ${nutHalfWidth} ${nutY}`,
    `V${height + 2}Z`,
  ].join('');
}

export function HeadstockDrawing({ layout }: HeadstockDrawingProps) {
  const { colors } = useTheme();
  const targetIndex = useTunerStore((state) => state.tuner.targetIndex);
  const targetColor = useTunerStore(
    ({ tuner }) => tuner.reading && STATUS_COLORS[tuner.reading.status].fill,
  );
  const { width, height, nutY, nutHalfWidth, halfWidth, strings } = layout;
  const postRadius = 0.13 * halfWidth;

  return (
    <Svg aria-hidden width={width} height={height} viewBox={`${-width / 2} 0 ${width} ${height}`}>
      {strings.map(({ y, pegX, postX }, stringIndex) => (
        <Line
          key={stringIndex}
          x1={postX}
          y1={y}
          x2={pegX}
          y2={y}
          stroke={colors.strongBorder}
          strokeWidth={6}
        />
      ))}
      <Path
        d={getOutlinePath(layout)}
        fill={colors.neck}
        stroke={colors.strongBorder}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Rect
        x={-nutHalfWidth - 1}
        y={nutY}
        width={2 * nutHalfWidth + 2}
        height={6}
        rx={2}
        fill={colors.text}
      />
      {strings.map(({ y, postX }, stringIndex) => (
        <Circle key={stringIndex} cx={postX} cy={y} r={postRadius} fill={colors.fret} />
      ))}
      {strings.map(({ y, postX, nutX, thickness }, stringIndex) => {
        const isTarget = stringIndex === targetIndex;
        const color = isTarget ? (targetColor ?? colors.text) : colors.string;
        const windingX = postX - Math.sign(postX) * 0.4 * postRadius;
        return (
          <G key={stringIndex}>
            <Polyline
              points={`${windingX},${y} ${nutX},${nutY} ${nutX},${height}`}
              fill="none"
              stroke={color}
              strokeWidth={thickness + (isTarget ? 0.8 : 0)}
              strokeLinejoin="round"
            />
            <Circle cx={postX} cy={y} r={0.58 * postRadius} fill={color} />
          </G>
        );
      })}
    </Svg>
  );
}
