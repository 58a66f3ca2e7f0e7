import type { ArtworksById } from '../artwork';
import {
  applyOpacity,
  applyTransform,
  drawCircle,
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

const PLUM = '#5b1450';
const CREAM = '#fff3dc';
const PINK = '#ff5fa8';
const YELLOW = '#ffd23f';
const AQUA = '#35d6c8';
const VIOLET = '#7a4be0';
const CONFETTI_COLORS = [YELLOW, AQUA, PINK, CREAM];

function drawPostcard(transform: string, ...shapes: string[]) {
  return applyTransform(
    transform,
    applyOpacity(0.2, drawRect(-17, -10, 37, 25, PLUM, 1.5)),
    drawRect(-18.5, -12.5, 37, 25, CREAM, 1.5),
    ...shapes,
  );
}

/** Sweet-shop colours, plum silhouettes and one large disc. */
export const POP_ARTWORKS: ArtworksById = {
  'rooftop-laundry-day': {
    gradient: ['#ff5fb0', '#ffb86b'],
    tint: PINK,
    shapes: [
      drawCircle(56, 46, 31, CREAM),
      fillPath('M0 66H9V58H20V70H33V64H45V74H70V62H82V68H91V55H100V100H0Z', '#c93c85'),
      fillPath('M0 80H70V71H68V68H83V71H81V80H100V100H0Z', PLUM),
      strokePath('M8 80V22M92 80V22M4 26H12M88 26H96', PLUM, 2),
      strokePath('M8 26Q50 40 92 26', PLUM, 0.9),
      fillPath(
        'M22 30L29 31.2Q33 36 37 32.3L44 33L50 41L45 44L42 41L43 59L23 57L23.5 38L19 40L15 35Z',
        AQUA,
      ),
      fillPath('M53 33L68 32L74 62L66 63L61 43L61 64L53 64Z', VIOLET),
      fillPath('M73 31L86 28Q86 39 91 48L78 52Q73 42 73 31', YELLOW),
      strokePath('M76.5 45L88 41.5', PINK, 1.6),
      strokePath('M25 28.5v4M41 31v4M55.5 31v4M65.5 30v4M75.5 28.5v4M83.5 26.5v4', PLUM, 1.3),
      repeatShape(6, (index) =>
        drawRect(8 + index * 15.5, 88, 7, 12, index % 3 === 1 ? YELLOW : '#8a2a72', 1),
      ),
    ],
  },
  'night-bus-confetti': {
    gradient: ['#1d1150', '#8a3ad6'],
    tint: '#9a4bf0',
    shapes: [
      drawCircle(68, 33, 23, CREAM),
      scatterShapes(58, 80, (index) =>
        drawRect(-1.8, -0.8, 3.6, 1.6, CONFETTI_COLORS[index % 4]!, 0.4),
      ),
      drawRect(0, 86, 100, 14, '#2a0d3f'),
      fillPath('M82 72L100 66V84L82 76Z', '#c98cf5'),
      drawRect(12, 36, 71, 45, PINK, 7),
      drawRect(12, 54, 71, 3, CREAM),
      repeatShape(5, (index) => drawRect(17 + index * 12.7, 41, 10, 9.5, YELLOW, 2)),
      repeatShape(4, (index) => drawRect(17 + index * 12.7, 60, 10, 9, YELLOW, 2)),
      drawRect(69, 60, 9, 18, PLUM, 2),
      drawCircle(47.4, 45.5, 2.2, PLUM),
      fillPath('M43.6 50.5a3.8 3 0 0 1 7.6 0', PLUM),
      ...[28, 59].flatMap((x) => [drawCircle(x, 80, 7, '#2a0d3f'), drawCircle(x, 80, 3, CREAM)]),
      strokePath('M4 94H100', CREAM, 1.2, '10 9'),
    ],
  },
  'soda-counter-slow-dance': {
    gradient: ['#19c3c0', '#a5f3d8'],
    tint: AQUA,
    shapes: [
      drawCircle(50, 45, 35, CREAM),
      mirrorShapes(
        strokePath('M46 42L36 17L24 13', PLUM, 2.8),
        drawCircle(40.5, 38, 6.5, '#ffb3d1'),
      ),
      drawCircle(50, 33, 9, '#ffb3d1'),
      drawCircle(50, 22, 4.3, '#e51d4f'),
      strokePath('M50 19Q51 13 55 12', PLUM, 1),
      fillPath(
        'M33 42H67L59 69Q57 74 52.5 75V79Q62 80 62 84H38Q38 80 47.5 79V75Q43 74 41 69Z',
        PINK,
      ),
      drawRect(31, 39, 38, 5, PLUM, 2.5),
      strokePath('M41.5 49L45.5 67M50 49V68M58.5 49L54.5 67', CREAM, 1.4),
      drawRect(0, 84, 100, 16, CREAM),
      repeatShape(13, (index) => drawRect(index * 8 - 2, 84 + (index % 2) * 8, 8, 8, PLUM)),
      drawRect(0, 83, 100, 2, PLUM),
      drawSparkle(11, 66, 5, CREAM),
      drawSparkle(89, 25, 6, CREAM),
    ],
  },
  'postcards-in-the-stairwell': {
    gradient: ['#8f7bff', '#ff9fd0'],
    tint: '#a585ff',
    shapes: [
      drawCircle(40, 40, 31, '#ffc9e3'),
      fillPath('M0 100V92H20V80H36V68H52V56H68V44H84V32H100V100Z', PLUM),
      repeatShape(5, (index) => drawRect(18.5 + index * 16, 79 - index * 12, 17.5, 2.6, PINK)),
      drawPostcard(
        'translate(34 32) rotate(-16) scale(1.25)',
        drawRect(-16, -10, 32, 20, YELLOW),
        drawRect(-16, 1, 32, 5, AQUA),
        strokePath('M-3-6L1 8', PLUM, 0.8),
        fillPath('M-12 1A10 8-15 0 1 7-4Z', PINK),
        fillPath('M-6-.6Q-7-6-4.5-8.2Q0-6 1-2.4Z', CREAM),
        strokePath('M8-7q1.5-1.5 3 0q1.5-1.5 3 0', PLUM, 0.6),
      ),
      drawPostcard(
        'translate(72 77) rotate(13)',
        drawRect(9, -9.5, 6.5, 8, PINK),
        drawRing(8, -3, 3.5, PLUM, 0.5),
        strokePath('M0-8V9M4 4H15M4 8H12', PLUM, 0.7),
        strokePath('M-15-6q2-3 4 0t4 0t3 0M-15 0q2-3 4 0t4 0t3 0M-15 6q2-3 4 0t3 0', VIOLET, 1),
      ),
      drawPostcard(
        'translate(77 15) rotate(24) scale(.6)',
        drawRect(-16, -10, 32, 20, YELLOW),
        fillPath('M0 7C-15-3-5-11 0-4C5-11 15-3 0 7', PINK),
      ),
    ],
  },
  'lemon-light-through-blinds': {
    gradient: ['#b8309a', '#ff6f9c'],
    tint: YELLOW,
    shapes: [
      applyTransform(
        'translate(48 58) rotate(9)',
        drawCircle(0, 0, 35, '#ffc700'),
        drawCircle(0, 0, 31, CREAM),
        repeatRadially(9, fillPath('M0-4L-8-25Q-8-27.5 0-28Q8-27.5 8-25Z', '#ffdf33')),
      ),
      repeatShape(6, (index) =>
        fillPath(
          `M0 ${index * 7.5}L100 ${index * 9.5}v${7 - index * 0.7}L0 ${index * 7.5 + 6 - index * 0.6}Z`,
          PLUM,
        ),
      ),
      strokePath('M18 0V41M72 0V47', CREAM, 0.7),
      strokePath('M91 0V74', CREAM, 0.9),
      fillPath('M91 72Q96 82 91 83Q86 82 91 72', CREAM),
    ],
  },
};
