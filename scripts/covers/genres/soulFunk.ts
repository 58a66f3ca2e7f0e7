import type { ArtworksById } from '../artwork';
import {
  applyOpacity,
  applyTransform,
  drawCircle,
  drawRect,
  drawSparkle,
  fillPath,
  mirrorShapes,
  repeatShape,
  strokePath,
} from '../shapes';

const AUBERGINE = '#2b0c2e';
const CREAM = '#ffefcf';
const GOLD = '#ffc53d';
const ORANGE = '#ff7a29';
const MAGENTA = '#e0307a';
const PURPLE = '#8b2291';
/** From the outer band to the inner one. */
const BAND_COLORS = [PURPLE, MAGENTA, ORANGE, GOLD];

function drawHalo(x: number, y: number, outerRadius: number, bandWidth: number) {
  return BAND_COLORS.map((color, index) =>
    drawCircle(x, y, outerRadius - index * bandWidth, color),
  ).join('');
}

function drawBands(path: string, totalWidth: number) {
  return BAND_COLORS.map((color, index) =>
    strokePath(path, color, totalWidth * (1 - index * 0.27)),
  ).join('');
}

function drawStreetlamp(transform: string) {
  return applyTransform(
    transform,
    applyOpacity(0.3, drawCircle(0, 0, 22, ORANGE)),
    fillPath('M-1.5 12H1.5V52L4 56V66H-4V56L-1.5 52ZM-6 12H6L2 19H-2Z', AUBERGINE),
    drawCircle(0, 0, 14, '#ffab5e'),
    strokePath('M0-13Q8-2 2 12', ORANGE, 1.1),
    fillPath('M0-13Q2-23 13-21Q10-12 0-13', '#59b56b'),
  );
}

/** Seventies bands of gold, orange, magenta and purple. */
export const SOUL_FUNK_ARTWORKS: ArtworksById = {
  'corduroy-elevator': {
    gradient: ['#2b0c2e', '#5c1a4a'],
    tint: ORANGE,
    shapes: [
      ...BAND_COLORS.map((color, index) =>
        drawRect(4 + index * 6, 5 + index * 6, 92 - index * 12, 150, color, 46 - index * 6),
      ),
      drawRect(28, 29, 44, 100, AUBERGINE, 22),
      fillPath('M36 48a14 14 0 0 1 28 0Z', CREAM),
      strokePath('M39 46a11.2 11.2 0 0 1 22 0', MAGENTA, 1.7, '0 5.1'),
      strokePath('M50 47L56 40', AUBERGINE, 1.5),
      drawRect(46, 52, 8, 48, CREAM),
      mirrorShapes(
        drawRect(30.5, 52, 16, 48, '#8f3d1c'),
        repeatShape(5, (index) => drawRect(31 + index * 3.1, 52, 2, 50, '#d9772e', 1)),
      ),
      drawSparkle(9, 10, 5, GOLD),
      drawSparkle(91, 10, 5, GOLD),
    ],
  },
  'candle-wax-on-the-piano': {
    gradient: ['#1e0825', '#4b1247'],
    tint: MAGENTA,
    shapes: [
      drawHalo(50, 29, 46, 10),
      drawRect(0, 68, 100, 32, AUBERGINE),
      repeatShape(9, (index) => drawRect(0.5 + index * 11.1, 75, 10.2, 27, CREAM, 1)),
      ...[1, 2, 4, 5, 6, 8].map((keyIndex) =>
        drawRect(keyIndex * 11.1 - 3.2, 74, 6.4, 16, AUBERGINE, 1),
      ),
      drawRect(41, 43, 18, 26, CREAM, 1.5),
      fillPath(
        'M41 43H59V56a2 2 0 0 1-4 0V51a2 2 0 0 0-4 0V60a2 2 0 0 1-4 0V50a2 2 0 0 0-4 0v2H41Z',
        '#ffffff',
      ),
      fillPath(
        'M32 68H70q3 0 3 3v9a2.5 2.5 0 0 1-5 0V76a2 2 0 0 0-4 0H53V92a3 3 0 0 1-6 0V77a2.5 2.5 0 0 0-5 0v5a2.5 2.5 0 0 1-5 0V73H32a2.5 2.5 0 0 1 0-5',
        GOLD,
      ),
      fillPath('M50 17Q60 31 55.5 37Q50 43 44.5 37Q40 31 50 17', '#ffffff'),
      strokePath('M50 35V43', AUBERGINE, 1.3),
    ],
  },
  'apricot-streetlamps': {
    gradient: ['#3a1160', '#d8447e'],
    tint: '#ff9550',
    shapes: [
      fillPath('M0 70V58H12V50H22V62H40V54H50V64H68V57H78V62H90V52H100V100H0Z', '#5a1659'),
      drawRect(0, 72, 100, 28, '#431245'),
      ...BAND_COLORS.map((color, index) =>
        fillPath(
          `M100 ${72 + index * 0.6}Q${44 + index * 9} ${76 + index} ${22 + index * 10} 100H${102 - index * 10}Q${88 - index * 3} ${82 - index} 100 ${77 - index * 0.6}Z`,
          color,
        ),
      ),
      drawStreetlamp('translate(85 50) scale(.36)'),
      drawStreetlamp('translate(63 41) scale(.6)'),
      drawStreetlamp('translate(26 29) scale(1.08)'),
      drawSparkle(82, 15, 4.5, CREAM),
      drawSparkle(62, 10, 2.2, CREAM),
    ],
  },
  'hot-pavement-strut': {
    gradient: ['#ffd24d', '#ff8a2e'],
    tint: '#ffa02e',
    shapes: [
      drawBands('M-10 62C20 84 30 30 60 34S90 50 112 16', 30),
      drawRect(0, 88, 100, 12, AUBERGINE),
      strokePath('M2 94H100', GOLD, 1.3, '11 8'),
      applyTransform(
        'rotate(-8 30 88)',
        fillPath('M30 50H54Q58 62 74 66Q85 68 85 77H52L44 71H28Q26 60 30 50', CREAM),
        fillPath('M28 70H44L53 76H86V88H55Q51 79 44 79V88H29Z', AUBERGINE),
        strokePath('M56 80H85M58 84H85M30 80H43M30 84H43', MAGENTA, 1.5),
        fillPath('M31-8H55Q50 26 66 58Q42 54 19 62Q35 28 31-8', AUBERGINE),
        strokePath('M42-6Q43 28 38 55', GOLD, 0.8, '1.8 1.8'),
        drawSparkle(66, 70, 4, ORANGE),
      ),
      drawSparkle(82, 60, 5, CREAM),
      drawSparkle(12, 22, 6, CREAM),
    ],
  },
};
