import { Text as SvgText } from 'react-native-svg';

import { fontFamilies } from '@/themes/tokens';

/** Half of Inter's cap height, in ems. */
const BASELINE_OFFSET = 0.36;

interface SvgLabelProps {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  color: string;
  opacity?: number;
  weight?: keyof typeof fontFamilies;
}

/** Text centred on a point of an SVG. */
export function SvgLabel({ text, x, y, fontSize, color, opacity, weight = 'bold' }: SvgLabelProps) {
  return (
    <SvgText
      x={x}
      y={y + fontSize * BASELINE_OFFSET}
      fill={color}
      fillOpacity={opacity}
      fontFamily={fontFamilies[weight]}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {text}
    </SvgText>
  );
}
