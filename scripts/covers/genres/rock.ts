import type { ArtworksById } from '../artwork';
import {
  applyOpacity,
  applyTransform,
  createWavePath,
  drawBolt,
  drawCircle,
  drawRect,
  drawRing,
  fillBelow,
  fillPath,
  mirrorShapes,
  repeatShape,
  scatterShapes,
  strokePath,
} from '../shapes';

const INK = '#17100f';
const CHARCOAL = '#3a2c2a';
const BONE = '#fff1d6';
const RED = '#e8261c';
const AMBER = '#ffb400';

function drawJaggedSea(y: number, offset: number, color: string) {
  return fillBelow(`M${offset - 20} ${y}${'l14-7l2 7'.repeat(9)}`, color);
}

/** Black and bone on hot red, with hard angles. */
export const ROCK_ARTWORKS: ArtworksById = {
  'garage-door-half-open': {
    gradient: ['#c8101c', '#ff6a1f'],
    tint: RED,
    shapes: [
      fillPath('M50 9L97 31V36H91V76H100V100H0V76H9V36H3V31Z', INK),
      drawBolt(50, 22, 0.7, AMBER),
      drawRect(18, 35, 64, 41, AMBER),
      drawRect(18, 35, 64, 20, INK),
      repeatShape(4, (index) => drawRect(18, 35 + index * 5, 64, 4, BONE)),
      drawRect(46, 51.3, 8, 1.4, INK),
      fillPath('M18 76H82L108 100H-8Z', '#ff7a1a'),
      drawCircle(50, 68, 8, INK),
      drawRing(50, 68, 5.5, AMBER, 1),
      strokePath('M34 61V72L31 76M34 72L37 76M28 62L40 59.5M62 66L60 76M64 66L66 76', INK, 1.2),
      drawRect(59, 62, 8, 4.5, INK, 0.6),
      drawRect(70, 63, 9, 13, INK, 0.8),
      strokePath('M34 76L21 100M50 76V100M66 76L79 100', INK, 1),
    ],
  },
  'gravel-in-the-amplifier': {
    gradient: ['#ffc21a', '#f2451c'],
    tint: '#ff8a1a',
    shapes: [
      fillPath(
        'M50 2L58 22L80 6L77 29L100 28L85 47L102 62L82 68L92 92L66 83L54 103L42 84L16 96L20 72L-3 64L15 48L0 27L24 28L22 5L42 21Z',
        RED,
      ),
      scatterShapes(34, 100, (index) =>
        applyTransform(
          `scale(${0.6 + (index % 4) * 0.3})`,
          fillPath('M-2-1L0-2.4L2.4-1L1.8 1.8L-1.4 2Z', index % 3 ? INK : BONE),
        ),
      ),
      applyTransform(
        'rotate(-9 50 54)',
        strokePath('M41 20V16H59V20', INK, 2.4),
        drawRect(25, 19, 50, 17, INK, 2.5),
        drawRect(28, 26, 44, 7, AMBER, 1),
        repeatShape(6, (index) => drawCircle(32.5 + index * 7, 29.5, 2, INK)),
        drawRect(23, 37, 54, 50, INK, 3),
        strokePath('M26.5 40.5H73.5V83.5H26.5Z', BONE, 0.9),
        mirrorShapes(
          ...[51.5, 72.5].flatMap((y) => [
            drawCircle(38.5, y, 9.3, BONE),
            drawCircle(38.5, y, 8, CHARCOAL),
            drawCircle(38.5, y, 3.2, INK),
          ]),
          drawRect(28, 86, 7, 4, INK, 1),
        ),
        drawBolt(50, 62, 1.4, AMBER),
      ),
    ],
  },
  'overpass-heat-shimmer': {
    gradient: ['#e3161f', '#ffa51f'],
    tint: '#ff5a1f',
    shapes: [
      drawCircle(50, 48, 36, BONE),
      repeatShape(7, (index) =>
        strokePath(
          createWavePath(60 + index * 5.2, 0.9, 16, index * 4),
          '#ff7d1f',
          1 + index * 0.4,
        ),
      ),
      fillPath('M0 38Q50 42 100 60V68Q50 52 0 49Z', INK),
      fillPath('M8 48L30 50L24 58V100H14V57ZM60 55L77 59L72 64V100H64V62Z', INK),
      applyTransform(
        'translate(48 45.3) rotate(12)',
        fillPath('M-14-2V-6L-8-7L-4-11H5L9-7L15-5.5V-2Z', INK),
        fillPath('M-5.5-7L-3.3-9.7H4.3L6.8-7Z', AMBER),
        drawCircle(-8, -2, 2.4, INK),
        drawCircle(9, -2, 2.4, INK),
      ),
      strokePath('M12 39V19H19M88 56V38H94', INK, 1.2),
      drawRect(0, 95, 100, 5, INK),
    ],
  },
  'lighthouse-on-battery-power': {
    gradient: ['#120c10', '#b3121b'],
    tint: '#d41f2a',
    shapes: [
      fillPath('M38 25L100 0V52Z', AMBER),
      fillPath('M38 25L100 15V36Z', BONE),
      applyOpacity(0.5, fillPath('M38 25L0 12V38Z', AMBER)),
      drawRect(32, 19, 12, 12, BONE),
      fillPath('M29 19.5L38 11L47 19.5Z', RED),
      drawCircle(38, 25, 3, RED),
      drawRect(29, 30, 18, 4, INK, 1),
      drawRect(24, 33, 28, 54, BONE, 4),
      drawRect(27, 36, 22, 48, INK, 2),
      repeatShape(3, (index) => drawRect(29, 38 + index * 11, 18, 9, CHARCOAL, 1)),
      drawRect(29, 71, 18, 9, RED, 1),
      drawBolt(38, 54, 1.3, AMBER),
      drawJaggedSea(86, 6, RED),
      fillPath('M0 100V90L12 86L19 82H56L63 89L72 91L80 100Z', INK),
      drawJaggedSea(100, 0, INK),
    ],
  },
  'static-on-the-ferry-deck': {
    gradient: ['#fff1d6', '#ff9a5c'],
    tint: '#f2452e',
    shapes: [
      repeatShape(15, (index) =>
        drawRect(
          ((index * 37) % 90) - 14,
          3 + index * 4.4,
          18 + ((index * 13) % 30),
          index % 3 ? 1 : 2.4,
          index % 2 ? RED : INK,
        ),
      ),
      drawBolt(72, 23, 2.3, RED),
      applyTransform(
        'rotate(-7 50 70)',
        fillPath('M34 45L32 31H43L46 45Z', RED),
        fillPath('M32.5 35L32 31H43L43.8 35Z', INK),
        fillPath('M24 44H63L67 54H74L79 65H16V54H24Z', INK),
        repeatShape(5, (index) => drawRect(28 + index * 7, 47, 4.6, 4.5, AMBER)),
        repeatShape(8, (index) => drawRect(20 + index * 6.8, 56.5, 4.6, 4.5, BONE)),
        fillPath('M8 64H76L93 60L80 84H14Z', INK),
        strokePath('M11 68.5H77L88 66', BONE, 1.2),
      ),
      drawJaggedSea(84, 4, RED),
      drawJaggedSea(92, 11, '#9c1216'),
      drawJaggedSea(100, 1, INK),
    ],
  },
};
