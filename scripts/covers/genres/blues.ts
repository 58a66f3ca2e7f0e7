import type { ArtworksById } from '../artwork';
import {
  applyOpacity,
  applyTransform,
  drawCircle,
  drawEllipse,
  drawRect,
  drawRing,
  drawSparkle,
  fillPath,
  mirrorShapes,
  repeatRadially,
  repeatShape,
  scatterShapes,
  strokePath,
} from '../shapes';

const NAVY = '#0a1a44';
const COBALT = '#1749b8';
const ICE = '#d9f2ff';
const AMBER = '#ffb52e';
const BRONZE = '#d9820f';

function drawCoin(transform: string) {
  return applyTransform(
    transform,
    drawCircle(0, 0, 10, AMBER),
    drawRing(0, 0, 8, BRONZE, 0.6),
    fillPath(
      'M0-5.5L1.4-1.8L5.2-1.7L2.2.7L3.2 4.5L0 2.3L-3.2 4.5L-2.2.7L-5.2-1.7L-1.4-1.8Z',
      BRONZE,
    ),
  );
}

function drawFencePost(index: number) {
  const scale = 0.7 ** index;
  return applyTransform(
    `translate(${104 - 88 * scale} 66) scale(${scale})`,
    fillPath('M-4-36L4-38L5 32H-5Z', NAVY),
  );
}

/** Navy and ice on blue, with one amber light. */
export const BLUES_ARTWORKS: ArtworksById = {
  'screen-door-twelve': {
    gradient: ['#1238a0', '#1fa2ee'],
    tint: '#1f7fee',
    shapes: [
      applyOpacity(
        0.25,
        repeatShape(10, (index) => drawRect(0, 6 + index * 8, 100, 0.8, NAVY)),
      ),
      drawRect(21, 8, 46, 78, ICE),
      drawRect(24, 11, 40, 75, NAVY),
      repeatShape(12, (index) =>
        drawRect(28 + (index % 3) * 11.2, 15 + Math.floor(index / 3) * 12, 9.6, 10.4, AMBER),
      ),
      drawRect(28, 67, 32, 15, COBALT),
      strokePath('M29 68L59 81M59 68L29 81', NAVY, 1.6),
      drawCircle(61.5, 64, 1.4, ICE),
      drawRect(0, 86, 100, 14, NAVY),
      drawRect(17, 86, 54, 4, ICE),
      drawRect(12, 93, 64, 4, COBALT),
      applyTransform(
        'translate(82 79) rotate(-10)',
        drawCircle(0, 0, 11, ICE),
        drawCircle(0, -13, 8, ICE),
        drawRect(-1.5, -44, 3, 33, NAVY),
        drawRect(-2.5, -50, 5, 8, NAVY, 1),
        drawCircle(0, -9, 3.4, NAVY),
        drawRect(-4, 1, 8, 2, NAVY, 0.5),
      ),
    ],
  },
  'loose-change-at-the-depot': {
    gradient: ['#071746', '#2b7be6'],
    tint: '#2b62e6',
    shapes: [
      drawCoin('translate(30 24) rotate(-14) scale(1.75)'),
      drawCoin('translate(58 20) rotate(12) scale(1)'),
      drawCoin('translate(72 32) rotate(30) scale(.6)'),
      drawRect(0, 88, 100, 12, NAVY),
      strokePath('M0 88H100', ICE, 1.4),
      applyOpacity(0.4, fillPath('M84 60L100 52V72Z', ICE)),
      fillPath(
        'M8 47H37V51H34V57H47a5 5 0 0 1 10 0H68L65 44L68 41H77L80 44L77 57Q84 58 84 66V74L94 85H11V51H8Z',
        ICE,
      ),
      drawRect(16, 53, 13, 10, NAVY, 1.5),
      strokePath('M42 58V72M62 58V72M12 73H84M80 77L82 84M85 79L88 84', COBALT, 1.2),
      ...[25, 46].flatMap((x) => [drawCircle(x, 78, 9.5, NAVY), drawRing(x, 78, 6.5, ICE, 0.9)]),
      ...[63, 73.5].flatMap((x) => [drawCircle(x, 83, 4.6, NAVY), drawCircle(x, 83, 1.3, ICE)]),
      strokePath('M27 80H48L60 76', AMBER, 2),
      repeatShape(10, (index) => drawRect(2 + index * 10, 91, 6, 2, COBALT)),
    ],
  },
  'cold-kettle-morning': {
    gradient: ['#63b8f5', '#dff4ff'],
    tint: '#4aa8f0',
    shapes: [
      scatterShapes(26, 80, (index) => drawCircle(0, 0, 0.6 + (index % 3) * 0.35, '#ffffff')),
      drawCircle(78, 26, 14, AMBER),
      strokePath('M32 50C24 14 72 14 64 50', NAVY, 2.4),
      strokePath('M39 25.5Q48 20.5 57 25.5', COBALT, 5.5),
      fillPath('M70 74Q84 72 86 56Q87 51 92 47H83Q79 49 78 55Q77 60 68 60Z', NAVY),
      fillPath('M20 84Q16 46 48 44Q80 46 76 84Z', NAVY),
      fillPath('M36 46Q48 36 60 46Z', COBALT),
      drawCircle(48, 38.5, 2.8, NAVY),
      applyTransform(
        'translate(48 65)',
        repeatRadially(6, strokePath('M0 0V-12M-3.2-10L0-7L3.2-10', ICE, 1.4)),
      ),
      fillPath('M88 49L92 47L90.5 62Z', '#ffffff'),
      drawRect(0, 84, 100, 16, COBALT),
      fillPath(`M0 84H100V87${'l-4 0l-2 8l-2-8l-5 0l-1.5 4l-1.5-4'.repeat(7)}Z`, '#ffffff'),
    ],
  },
  'eight-miles-of-fence-wire': {
    gradient: ['#0f3fb0', '#8fe3ff'],
    tint: '#22a6e8',
    shapes: [
      drawCircle(64, 50, 23, AMBER),
      drawRect(0, 66, 100, 34, COBALT),
      fillPath('M104 66L30 100H84Z', '#2f74dd'),
      repeatShape(8, drawFencePost),
      ...[36, 54, 74].flatMap((y) => [
        strokePath(`M-6 ${66 + (y - 66) * 1.25}L104 66`, ICE, 0.9),
        repeatShape(5, (index) => {
          const scale = 0.84 * 0.7 ** index;
          return applyTransform(
            `translate(${104 - 88 * scale} ${66 + (y - 66) * scale}) scale(${scale})`,
            strokePath('M-2.5-3L2.5 3M2.5-3L-2.5 3', ICE, 1.1),
          );
        }),
      ]),
      fillPath(
        'M4 29L12 21Q14 18 18 17Q19 12 23 13Q25 13.5 25.5 15L29 16L25.5 17.5Q25 25 18 26.5V30H16.5V26.5L12 26Z',
        NAVY,
      ),
      drawSparkle(84, 14, 3.5, ICE),
      drawSparkle(48, 12, 2, ICE),
    ],
  },
  'uptown-coat-check': {
    gradient: ['#060f33', '#1c4fc7'],
    tint: '#3d55e0',
    shapes: [
      mirrorShapes(
        fillPath('M0 100V44H4V36H7V26H8V36H11V44H15V62H24V100Z', NAVY),
        repeatShape(6, (index) => drawRect(4 + (index % 2) * 5, 50 + index * 7, 2, 3.5, AMBER)),
      ),
      strokePath('M0 10H100', '#4f86ee', 1.6),
      strokePath('M50 22V17C57 15 56 7 50 7Q46 7 45.5 11M32 30L50 21L68 30', AMBER, 1.5),
      fillPath('M42 23H58L50 54Z', NAVY),
      mirrorShapes(
        fillPath('M42 23L29 29Q25 31 24 38L19 72L27 73L31 50L28 93H50.2V50Z', ICE),
        fillPath('M42 22L35 31L40 34L37 38L50 55V48Z', '#7db8f5'),
        drawCircle(45, 59, 1.5, NAVY),
        drawCircle(45, 73, 1.5, NAVY),
      ),
      drawRect(30, 64, 40, 4, COBALT),
      strokePath('M50 68V93', '#7db8f5', 0.8),
      strokePath('M51 19Q68 20 72 36', AMBER, 0.7),
      applyTransform(
        'translate(72 35) rotate(-18)',
        fillPath('M-3 0H3L7 5V24H-7V5Z', AMBER),
        drawCircle(0, 3.5, 1.2, NAVY),
        strokePath('M-3 10H3L-1 20', NAVY, 2),
      ),
      applyOpacity(0.5, drawEllipse(50, 98, 22, 1.5, NAVY)),
    ],
  },
};
