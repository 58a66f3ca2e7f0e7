import type { ArtworksById } from '../artwork';
import {
  applyClip,
  applyTransform,
  createWavePath,
  drawCircle,
  drawRect,
  drawSparkle,
  fillBelow,
  fillPath,
  repeatRadially,
  repeatShape,
  strokePath,
} from '../shapes';

const JUNGLE = '#05483a';
const GREEN = '#12a454';
const YELLOW = '#ffd21f';
const RED = '#ef3b2d';
const WHITE = '#fffaea';
const AZURE = '#0b78c4';
const BUNTING_COLORS = [RED, YELLOW, WHITE, JUNGLE];
const BUNTING = repeatShape(10, (index) =>
  fillPath(`M${index * 10} 0h10l-5 8Z`, BUNTING_COLORS[index % 4]!),
);
const MANGO_PATH = 'M0-14C12-16 16-2 10 8C6 15-4 19-8 15C-10 12-9 9-11 3C-13-5-9-13 0-14';
const ARCH_PATH = 'M21 76V43a29 29 0 0 1 58 0V76Z';

function drawMango(transform: string, color: string, blushColor: string) {
  return applyTransform(
    transform,
    applyClip(MANGO_PATH, drawRect(-20, -20, 40, 40, color), drawCircle(9, -10, 14, blushColor)),
    fillPath('M0-13Q-4-25-17-21Q-11-11 0-13', JUNGLE),
  );
}

function drawTile(x: number, y: number) {
  return applyTransform(
    `translate(${x} ${y})`,
    drawRect(-9.7, -9.7, 19.4, 19.4, WHITE),
    repeatRadially(4, fillPath('M0 0Q-5-5 0-9Q5-5 0 0M9.7 9.7V5A4.7 4.7 0 0 0 5 9.7Z', AZURE)),
    drawCircle(0, 0, 2, YELLOW),
  );
}

/** Tropical colours under a row of bunting. */
export const LATIN_REGGAE_ARTWORKS: ArtworksById = {
  'mango-crate-skank': {
    gradient: ['#0b9a56', '#9be03c'],
    tint: GREEN,
    shapes: [
      drawMango('translate(52 35) rotate(20) scale(1.15)', YELLOW, RED),
      drawMango('translate(30 51) rotate(-20) scale(1.05)', YELLOW, '#ff8a1f'),
      drawMango('translate(71 52) rotate(65) scale(1.05)', '#ff8a1f', RED),
      drawMango('translate(50 58) rotate(100) scale(.85)', YELLOW, '#ff8a1f'),
      drawRect(15, 60, 70, 32, JUNGLE),
      ...[RED, YELLOW, GREEN].map((color, index) =>
        drawRect(12, 59 + index * 11.5, 76, 9.5, color, 1),
      ),
      ...[16, 77].flatMap((x) => [
        drawRect(x, 58, 7, 35, WHITE, 1),
        strokePath(`M${x + 3.5} 64V88`, JUNGLE, 1.6, '0 11.5'),
      ]),
      drawRect(0, 92, 100, 8, JUNGLE),
      BUNTING,
    ],
  },
  'tin-roof-tide-table': {
    gradient: ['#10c4cf', '#fff0a0'],
    tint: '#10c4cf',
    shapes: [
      drawCircle(24, 32, 15, YELLOW),
      strokePath('M88 80Q92 52 80 29', JUNGLE, 2.8),
      applyTransform(
        'translate(80 28)',
        repeatRadially(7, fillPath('M0 0Q8-10 19-2Q9-3 0 0', JUNGLE)),
      ),
      strokePath('M24 66V86M44 66V86M64 66V86M24 70L44 80M64 70L44 80', JUNGLE, 2),
      drawRect(21, 48, 46, 20, RED),
      drawRect(27, 53, 9, 15, YELLOW),
      drawRect(44, 53, 16, 8, JUNGLE),
      drawRect(16, 67, 56, 2.6, JUNGLE),
      fillPath('M23 32H65L75 50H13Z', WHITE),
      repeatShape(9, (index) =>
        strokePath(`M${25 + index * 4.75} 32.6L${16.5 + index * 6.9} 49.4`, '#6fa9b0', 1.3),
      ),
      fillBelow(createWavePath(79, 2, 25), WHITE),
      fillBelow(createWavePath(81.5, 2, 25), '#0ab2c4'),
      fillBelow(createWavePath(91, 2, 25, 12), AZURE),
      BUNTING,
    ],
  },
  'balcony-tiles-at-dusk': {
    gradient: ['#ff5a4a', '#ffb03a'],
    tint: '#ff6f55',
    shapes: [
      strokePath(ARCH_PATH, WHITE, 5),
      applyClip(
        ARCH_PATH,
        ...['#3a2a8f', '#7a35a0', '#d8478d', '#ff8560'].map((color, index) =>
          drawRect(20, 12 + index * 12, 60, 64, color),
        ),
        drawCircle(56, 54, 12, YELLOW),
        fillBelow('M18 60Q28 28 38 52Q42 60 50 60H82', '#2a2470'),
        drawSparkle(60, 24, 3, WHITE),
      ),
      strokePath('M12 62H88M12 79H88', JUNGLE, 2.4),
      repeatShape(10, (index) =>
        strokePath(`M${14 + index * 8} 62q-4 8.5 0 17q4-8.5 0-17`, JUNGLE, 1.1),
      ),
      drawRect(0, 80, 100, 20, AZURE),
      repeatShape(5, (index) => drawTile(10 + index * 20, 90)),
      BUNTING,
    ],
  },
  'four-steps-down-to-the-plaza': {
    gradient: ['#ffe14a', '#ff9d2e'],
    tint: '#ffc21f',
    shapes: [
      applyTransform(
        'translate(60 55) rotate(28)',
        repeatShape(9, (index) =>
          applyTransform(
            `rotate(${(index - 4) * 17})`,
            fillPath('M0 0L-5.4-35Q0-43 5.4-35Z', index % 2 ? '#c21f26' : RED),
            fillPath('M0 0L-2.2-14H2.2Z', JUNGLE),
            drawCircle(0, -32, 1.7, WHITE),
          ),
        ),
        drawCircle(0, 0, 2.6, JUNGLE),
      ),
      ...[WHITE, '#19bfc4', AZURE, JUNGLE].flatMap((color, index) => [
        drawRect(0, 44 + index * 14, 22 + index * 20, 14.2, color),
        repeatShape(2 + index * 2, (tileIndex) =>
          drawSparkle(6 + tileIndex * 10, 51 + index * 14, 3.6, index === 0 ? RED : WHITE),
        ),
      ]),
      strokePath('M11 37V26', JUNGLE, 1.4),
      drawCircle(11, 22, 7.5, GREEN),
      strokePath('M8 20h0M14 21h0M10.5 25h0', RED, 2.6),
      fillPath('M6 36H16L14.5 44H7.5Z', RED),
      BUNTING,
    ],
  },
};
