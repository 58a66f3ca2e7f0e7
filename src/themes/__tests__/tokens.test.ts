import { accentColors, coverTintOpacities, themeColors } from '../tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2.2 relative luminance of a `#rrggbb` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendColors(foreground, background, opacity) {
  const channels = [1, 3, 5].map((offset) => {
    const [front, back] = [foreground, background].map((color) =>
      parseInt(color.slice(offset, offset + 2), 16),
    );
    return Math.round(front * opacity + back * (1 - opacity))
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const colors = themeColors[scheme];
  const textRoles = Object.keys(colors).filter(
    (role) => /text$/i.test(role) && role !== 'invertedText',
  );
  const rolePairs = [
    ...textRoles.flatMap((role) => ['page', 'card', 'fill', 'neck'].map((fill) => [role, fill])),
    ['invertedText', 'text'],
    ['invertedText', 'dangerText'],
    ['text', 'raisedFill'],
  ];

  test('text has a contrast of 4.5 on any cover tint', () => {
    for (const extremeTint of ['#000000', '#ffffff']) {
      const background = blendColors(extremeTint, colors.page, coverTintOpacities[scheme]);
      expect(getContrast(colors.text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  });

  test.each(rolePairs)('%s has a contrast of 4.5 on %s', (foreground, background) => {
    const contrast = getContrast(colors[foreground], colors[background]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

const { label, ...accentFills } = accentColors;

test.each(Object.entries(accentFills))('a label has a contrast of 4.5 on %s', (_name, fill) => {
  expect(getContrast(label, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
