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
  strokePath,
} from '../shapes';

const INK = '#1b1a22';
const PAPER = '#f8edd4';
const VERMILION = '#e4472b';
const TEAL = '#12808a';
const MUSTARD = '#eeae1f';
const PAPER_GRADIENT = [PAPER, '#e3c794'] as const;

/** Mid-century cut paper: tilted blocks of three inks behind a black figure. */
export const JAZZ_ARTWORKS: ArtworksById = {
  'brass-key-third-floor': {
    gradient: ['#2c2b3a', '#121118'],
    tint: MUSTARD,
    shapes: [
      fillPath('M8 9L92 6L93 33L7 34Z', VERMILION),
      fillPath('M9 37L91 36L92 63L8 64Z', TEAL),
      fillPath('M7 67L93 66L91 93L9 92Z', '#3c3b50'),
      repeatShape(3, (index) =>
        fillPath(`M${57 + index * 11} 28V17a3.5 3.5 0 0 1 7 0V28Z`, index === 2 ? PAPER : INK),
      ),
      repeatShape(3, (index) => fillPath(`M${14 + index * 11} 87V76a3.5 3.5 0 0 1 7 0V87Z`, INK)),
      applyTransform(
        'translate(29 31) rotate(41)',
        drawRing(0, 0, 13.5, MUSTARD, 7),
        drawRect(14, -3.5, 63, 7, MUSTARD, 3),
        drawRect(20, -6, 4, 12, MUSTARD, 2),
        drawRect(46, 3.5, 27, 16, PAPER),
        repeatShape(
          3,
          (index) =>
            drawRect(50.8 + index * 6.7, 3.5, 3.9, 9.5, INK) +
            drawRect(52.5 + index * 6.7, 12, 0.5, 7.5, INK),
        ),
      ),
    ],
  },
  'umbrella-left-at-the-bar': {
    gradient: PAPER_GRADIENT,
    tint: '#1b9aa5',
    shapes: [
      fillPath('M5 7L64 4L60 80L8 82Z', TEAL),
      fillPath('M58 44L95 41L94 82L55 82Z', VERMILION),
      repeatShape(16, (index) =>
        strokePath(`M${13 + (index % 6) * 8.5} ${9 + ((index * 23) % 60)}l-1.5 5`, PAPER, 0.7),
      ),
      applyTransform(
        'translate(43 42) rotate(-18)',
        fillPath('M-34 0A34 29 0 0 1 34 0Q25.5-7 17 0Q8.5-7 0 0Q-8.5-7-17 0Q-25.5-7-34 0', INK),
        fillPath('M0-29Q17-22 17 0Q8.5-7 0 0Z', MUSTARD),
        strokePath('M0-28V-34M0-1V32a5.5 5.5 0 0 1-11 0', INK, 2.2),
      ),
      fillPath('M64 51H89L76.5 66Z', PAPER),
      strokePath('M76.5 65V81M70.5 81H82.5', PAPER, 1.5),
      strokePath('M75 60L86 45', INK, 0.8),
      drawCircle(77.5, 56.5, 2.4, TEAL),
      fillPath('M0 82H100V100H0Z', INK),
      drawRect(0, 86, 100, 1.2, MUSTARD),
    ],
  },
  'revolving-door-stroll': {
    gradient: PAPER_GRADIENT,
    tint: VERMILION,
    shapes: [
      fillPath('M7 20L30 14V86L7 80Z', TEAL),
      fillPath('M32 13L58 5V95L32 87Z', MUSTARD),
      fillPath('M60 5L80 14V86L60 95Z', VERMILION),
      fillPath('M82 15L94 21V79L82 85Z', INK),
      strokePath('M66 42V58M25 44V56', PAPER, 1.3),
      applyTransform(
        'rotate(5 48 50)',
        drawCircle(48, 24, 5.2, INK),
        fillPath('M38 21L43 19L43 12.5L52 11.5L53.5 18L59 18.5V20Z', INK),
        fillPath('M43 30H52L55 57L31 61Q41 46 43 30', INK),
        strokePath(
          'M50 56L60 69L66 84L72 81M44 57L40 73L27 83L31 88M50 34L57 45L66 46M44 34L35 42L31 51',
          INK,
          3.8,
        ),
        fillPath('M48 30H52L52 42Z', PAPER),
      ),
    ],
  },
  'maple-courtyard-circuit': {
    gradient: ['#17939c', '#0b5560'],
    tint: '#f0702a',
    shapes: [
      fillPath('M5 8L50 5L48 50L7 52Z', MUSTARD),
      fillPath('M52 50L94 48L95 94L50 95Z', PAPER),
      applyTransform(
        'translate(50 50)',
        drawCircle(0, 0, 39, INK),
        repeatShape(5, (index) => drawRing(0, 0, 36 - index * 4.5, '#4a4960', 0.5)),
        applyOpacity(0.14, repeatRadially(2, fillPath('M0 0L20-33.5A39 39 0 0 1 33.5-20Z', PAPER))),
      ),
      applyTransform(
        'rotate(18 50 50)',
        mirrorShapes(
          fillPath(
            'M50.1 25L45.5 34L41 32L43 45L37 39L35.5 42L28 41L31 49L28 51L40 60L38.5 65L50.1 63Z',
            '#f0702a',
          ),
          strokePath('M50 60L36 48', INK, 0.8),
        ),
        strokePath('M50 63V73', '#f0702a', 1.6),
        strokePath('M50 37V62', INK, 0.8),
      ),
      strokePath('M89 12L87 48L77 62', PAPER, 2),
      strokePath('M78 60.5L74 66', VERMILION, 4.5),
      drawCircle(89, 12, 5, VERMILION),
    ],
  },
  'skylight-in-three': {
    gradient: ['#ef5a32', '#a3241c'],
    tint: '#e8553a',
    shapes: [
      fillPath('M18 7L96 5L82 52L4 54Z', INK),
      fillPath('M21 11L42 10.5L30 49.5L9.5 50Z', TEAL),
      fillPath('M45.5 10.4L66 9.9L54 48.9L33.5 49.4Z', TEAL),
      fillPath('M69.5 9.8L90.5 9.3L79 48.2L57.5 48.8Z', TEAL),
      fillPath('M53 19A10 10 0 1 0 56 36A10 10 0 0 1 53 19', PAPER),
      drawSparkle(26, 28, 5, PAPER),
      drawSparkle(75, 24, 3.5, PAPER),
      applyOpacity(
        0.9,
        repeatShape(3, (index) =>
          fillPath(
            `M${9 + index * 24} ${54 - index * 0.6}l21-.5L${42 + index * 27} 100h-23Z`,
            MUSTARD,
          ),
        ),
      ),
      ...[
        [26, 87],
        [52, 83],
        [78, 79],
      ].map(([x, y]) =>
        applyTransform(
          `translate(${x} ${y})`,
          fillPath('M6-1C7-7-6-6-7 1C-7 7 5 6 6-1V-22H4V-3Z', INK),
        ),
      ),
      fillPath('M30 63L84 55V60L30 68Z', INK),
    ],
  },
};
