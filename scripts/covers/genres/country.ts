import type { ArtworksById } from '../artwork';
import {
  applyOpacity,
  applyTransform,
  drawBolt,
  drawCircle,
  drawEllipse,
  drawRays,
  drawRect,
  drawSparkle,
  fillBelow,
  fillPath,
  mirrorShapes,
  repeatShape,
  scatterShapes,
  strokePath,
} from '../shapes';

const BROWN = '#41200f';
const CREAM = '#fff0d0';
const BARN_RED = '#bd3522';
const STRAW = '#f0b64a';
const DENIM = '#2f6690';
const SAGE = '#7f9147';

function drawSunburst(x: number, y: number) {
  return applyOpacity(0.2, drawRays(x, y, 16, CREAM));
}

function drawBoot(transform: string, color: string) {
  return applyTransform(
    transform,
    fillPath('M-10-40Q0-33 10-40L8-17Q10-11 20-8Q27-7 27-2H6L-1-5H-9Q-11-11-8-18Z', color),
    fillPath('M-9-5.5H-1L6-2.5H27V0H5L-1-2.5V1H-7.5Z', CREAM),
    strokePath('M-7.5-18Q0-13 7.5-18', CREAM, 0.9),
    drawSparkle(0, -26, 5.5, CREAM),
  );
}

function drawLantern(x: number, y: number, radius: number, color: string) {
  return applyTransform(
    `translate(${x} ${y}) scale(${radius / 10})`,
    applyOpacity(0.18, drawCircle(0, 0, 13, CREAM)),
    drawRect(-3.5, -11, 7, 22, BROWN, 0.8),
    drawEllipse(0, 0, 10, 9.3, color),
    applyOpacity(0.35, strokePath('M-2-9Q-11 0-2 9M2-9Q11 0 2 9M0-9V9', BROWN, 0.5)),
  );
}

function drawPine(x: number, y: number, scale: number) {
  return applyTransform(
    `translate(${x} ${y}) scale(${scale})`,
    fillPath('M0-26L6-15H3L9-5H1.2V0H-1.2V-5H-9L-3-15H-6Z', BROWN),
  );
}

/** Rodeo posters: a sunburst behind brown, barn red and denim. */
export const COUNTRY_ARTWORKS: ArtworksById = {
  'feed-store-two-step': {
    gradient: ['#e98f2c', '#f8d27c'],
    tint: '#e9992c',
    shapes: [
      drawSunburst(50, 60),
      fillPath('M14 84V28H26V20H38V13H62V20H74V28H86V84Z', BARN_RED),
      strokePath('M13 28H26V20H38V13H62V20H74V28H87', CREAM, 1.6),
      strokePath('M50 36V21', STRAW, 0.9),
      mirrorShapes(
        repeatShape(3, (index) => fillPath(`M50 ${25 + index * 4}q-5 0-5-5q5 0 5 5`, STRAW)),
      ),
      repeatShape(8, (index) =>
        fillPath(`M${10 + index * 10} 38h10v5a5 4 0 0 1-10 0Z`, index % 2 ? STRAW : CREAM),
      ),
      drawRect(0, 84, 100, 16, '#8a4a22'),
      drawBoot('translate(36 92) scale(-1.05 1.05)', BROWN),
      drawBoot('translate(69 92) rotate(-10) scale(1.05)', DENIM),
    ],
  },
  'sawdust-and-paper-lanterns': {
    gradient: ['#2a1a2c', '#b4502a'],
    tint: '#d9622e',
    shapes: [
      applyOpacity(0.5, drawSunburst(50, 100)),
      scatterShapes(50, 100, () => drawRect(-0.7, -0.25, 1.4, 0.5, STRAW)),
      fillPath('M32 92V78L39 68L50 63L61 68L68 78V92Z', BROWN),
      drawRect(44, 77, 12, 14, STRAW),
      strokePath('M44 77L56 90M56 77L44 90', BROWN, 1),
      fillBelow('M0 88Q20 82 50 90Q80 82 100 88', STRAW),
      strokePath('M0 8Q50 26 100 8M50 17V22M17 13V28M83 13V24', CREAM, 0.8),
      drawLantern(17, 40, 12, '#e5482c'),
      drawLantern(83, 36, 12, '#5aa0c4'),
      drawLantern(50, 39, 17, '#ffd876'),
    ],
  },
  'tailgate-weather-report': {
    gradient: ['#4f8fb5', '#f6d9a0'],
    tint: '#4f96c4',
    shapes: [
      drawSunburst(74, 22),
      drawCircle(74, 22, 14, STRAW),
      drawBolt(36, 39, 1.2, '#ffd84d'),
      strokePath('M18 34l-3 9M26 34l-2 6M50 34l-2 6M58 34l-3 9', CREAM, 1.2),
      fillPath('M17 31a8 8 0 0 1 1-16a13 13 0 0 1 24-3a10 10 0 0 1 16 5a7 7 0 0 1 2 14Z', BROWN),
      fillBelow('M0 74Q30 66 60 72T100 70', SAGE),
      drawRect(0, 86, 100, 14, '#8a4a22'),
      fillPath('M16 64H48V52Q48 49 51 49H65Q68 49 69 52L73 63L86 65Q90 66 90 71V80H16Z', BARN_RED),
      fillPath('M52 53H65L68.5 63H52Z', CREAM),
      drawRect(16, 68, 74, 2, CREAM),
      drawRect(4, 75, 13, 3, BARN_RED, 1),
      strokePath('M6 75L16 66', BROWN, 0.6),
      drawRect(22, 56, 20, 8, STRAW, 1.5),
      strokePath('M28 56.5v7M36 56.5v7', BROWN, 0.7),
      ...[31, 75].flatMap((x) => [drawCircle(x, 81, 8, BROWN), drawCircle(x, 81, 3.6, CREAM)]),
    ],
  },
  'creek-road-shortcut': {
    gradient: ['#d9502a', '#fbd68a'],
    tint: '#c9a23c',
    shapes: [
      drawSunburst(56, 42),
      drawCircle(56, 42, 16, CREAM),
      fillBelow('M0 38Q20 28 44 46Q70 50 100 34', '#a9a552'),
      fillBelow('M0 56Q30 44 56 48T100 52', SAGE),
      fillPath('M100 56Q70 58 66 68Q56 80 0 78V92Q66 94 78 74Q84 62 100 61Z', DENIM),
      strokePath('M6 85H16M24 86H32M76 65L82 61.5', CREAM, 0.9),
      fillPath('M55 48C30 56 70 62 46 74Q34 82 44 100H74Q52 84 62 76C84 60 42 57 58 48Z', CREAM),
      strokePath('M50 56C56 60 68 65 54 75Q44 83 58 100', BARN_RED, 0.9, '3 3'),
      drawPine(88, 96, 1.3),
      drawPine(88, 52, 0.7),
      drawPine(78, 51, 0.5),
      strokePath('M19 74V30', BROWN, 2.4),
      applyTransform(
        'rotate(-8 19 38)',
        fillPath('M6 32H31L38 38L31 44H6Z', BROWN),
        strokePath('M11 38H29M26 35L29.5 38L26 41', CREAM, 1.4),
      ),
    ],
  },
};
