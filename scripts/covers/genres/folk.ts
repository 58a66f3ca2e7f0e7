import type { ArtworksById } from '../artwork';
import {
  applyClip,
  applyOpacity,
  applyTransform,
  createWavePath,
  drawCircle,
  drawEllipse,
  drawRect,
  fillBelow,
  fillPath,
  mirrorShapes,
  repeatShape,
  scatterShapes,
  strokePath,
} from '../shapes';

const PINE = '#11362a';
const MOSS = '#2f7d4f';
const CREAM = '#fbf0d2';
const RUST = '#dc5528';
const GOLD = '#f2b93c';
const STITCHED_BORDER = strokePath(
  'M9 4H91Q96 4 96 9V91Q96 96 91 96H9Q4 96 4 91V9Q4 4 9 4',
  CREAM,
  0.7,
  '2 2.2',
);
const SOCK_PATH = 'M0 0H16V34Q16 40 11 43L-2 51Q-9 54-12 48Q-14 43-8 39L0 32Z';
const ROPE_PATH = 'M15 73L33 71M15 68L33 66M15 63L33 61M33 71Q46 72 53 55';
const APPLE_POSITIONS = [
  [27, 36],
  [36, 22],
  [51, 17],
  [44, 34],
  [35, 49],
  [66, 25],
  [74, 40],
  [20, 47],
] as const;

function drawSock(transform: string, color: string, patternColor: string) {
  return applyTransform(
    transform,
    applyClip(
      SOCK_PATH,
      drawRect(-16, 0, 34, 56, color),
      drawRect(0, 0, 16, 7, patternColor),
      strokePath('M0 15l4-4l4 4l4-4l4 4M0 26l4-4l4 4l4-4l4 4', patternColor, 1.5),
      strokePath('M0 18.5H16', PINE, 1.3, '0 4'),
      drawCircle(17, 39, 7.5, patternColor),
      drawCircle(-11, 48, 8, patternColor),
    ),
  );
}

/** Greens, rust and cream inside a stitched border. */
export const FOLK_ARTWORKS: ArtworksById = {
  'two-chairs-by-the-stove': {
    gradient: ['#14503a', '#4f9a55'],
    tint: '#3f9a5c',
    shapes: [
      applyOpacity(0.3, drawCircle(50, 62, 40, GOLD)),
      drawCircle(50, 62, 28, GOLD),
      drawRect(0, 82, 100, 18, PINE),
      drawEllipse(50, 89, 30, 3.6, RUST),
      strokePath('M50 46V24Q50 18 56 18H60Q66 18 66 12V0', PINE, 6),
      drawRect(35, 44, 30, 4, PINE, 2),
      drawRect(37, 46, 26, 31, PINE, 5),
      fillPath('M42 71V60a8 8 0 0 1 16 0V71Z', RUST),
      fillPath('M50 56Q58 66 53 71H47Q43 67 47 62L48.5 65Q50 61 50 56', CREAM),
      mirrorShapes(
        strokePath('M41 76L39 82', PINE, 2.6),
        strokePath('M10 44L14 68L12 84M14 68H29L30 84M13 77H29M12 57H26V68', CREAM, 2.4),
        drawRect(15, 63.5, 15, 3.5, RUST, 1.7),
      ),
      STITCHED_BORDER,
    ],
  },
  'orchard-ladder-waltz': {
    gradient: ['#f7d774', '#a9cf6b'],
    tint: '#9cc648',
    shapes: [
      fillBelow('M0 78Q30 68 60 78T100 74', '#6aab55'),
      fillPath('M41 90Q45 72 43 52H52Q50 72 55 90Z', PINE),
      drawCircle(47, 31, 23, MOSS),
      drawCircle(28, 43, 17, MOSS),
      drawCircle(66, 41, 19, MOSS),
      drawEllipse(47, 50, 22, 11, MOSS),
      ...APPLE_POSITIONS.flatMap(([x, y]) => [
        drawCircle(x, y, 4, RUST),
        fillPath(`M${x} ${y - 3}q0-4 4-4q0 4-4 4`, PINE),
      ]),
      fillBelow('M0 88Q50 80 100 88', PINE),
      applyTransform(
        'rotate(-17 74 88)',
        strokePath('M68 30V88M80 30V90', CREAM, 2.2),
        repeatShape(7, (index) => strokePath(`M68 ${35 + index * 8}h12`, CREAM, 1.8)),
      ),
      repeatShape(3, (index) => drawCircle(17 + index * 5.5, 78 - (index % 2) * 2, 3.4, RUST)),
      fillPath('M12 79H33L30 89H15Z', GOLD),
      STITCHED_BORDER,
    ],
  },
  'salt-on-the-mooring-rope': {
    gradient: ['#0f6a62', '#9bdcb4'],
    tint: '#1fa592',
    shapes: [
      scatterShapes(24, 52, () => drawRect(-0.6, -0.6, 1.2, 1.2, CREAM)),
      drawCircle(26, 28, 12, GOLD),
      fillPath('M70 10V50H50Z', CREAM),
      fillPath('M73 16Q88 32 89 50H73Z', CREAM),
      strokePath('M71.5 9V55', PINE, 1.3),
      fillPath('M49 53H92Q88 67 78 67H62Q53 65 49 53', RUST),
      fillBelow(createWavePath(65, 1.3, 16), '#1d8069'),
      fillBelow(createWavePath(78, 1.5, 20, 6), '#155c4c'),
      fillBelow(createWavePath(90, 1.7, 24, 2), PINE),
      fillPath('M16 100V57Q10 56 10 52Q10 48 24 48Q38 48 38 52Q38 56 32 57V100Z', PINE),
      strokePath(ROPE_PATH, GOLD, 3),
      repeatShape(12, (index) =>
        strokePath(
          `M${17 + (index % 4) * 4.4} ${64 + Math.floor(index / 4) * 5 - (index % 4) * 0.5}l1.6-2.6`,
          PINE,
          0.6,
        ),
      ),
      strokePath('M33 71Q38 80 35 88', GOLD, 2.4),
      drawCircle(33.5, 71, 2.8, GOLD),
      STITCHED_BORDER,
    ],
  },
  'wool-socks-on-the-railing': {
    gradient: ['#bfe3b0', '#3f9466'],
    tint: '#56b574',
    shapes: [
      fillBelow('M0 24L20 10L38 22L62 7L100 28', '#7fbf8a'),
      fillBelow('M0 70L24 52L50 72L76 54L100 68', MOSS),
      repeatShape(6, (index) => drawRect(8 + index * 16, 28, 4, 62, PINE)),
      drawRect(0, 24, 100, 7, PINE),
      drawRect(0, 88, 100, 12, PINE),
      drawSock('translate(25 22) rotate(2) scale(1.15)', RUST, CREAM),
      drawSock('translate(62 22) rotate(-3) scale(1.15)', GOLD, CREAM),
      STITCHED_BORDER,
    ],
  },
};
