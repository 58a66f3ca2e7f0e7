import { accentColors, themeColors } from '../src/themes/tokens';
import { launchBrowser, renderSvg } from './support/browser';
import { resolveProjectPath } from './support/paths';
import { runScript } from './support/processes';

const ICON_SIZE = 1024;
const { light, dark } = themeColors;

/** A speech bubble that holds three strings of a neck, centred on the origin. */
const BUBBLE_PATH =
  'M-190-290H190A170 170 0 0 1 360-120V70A170 170 0 0 1 190 240H-90L-226 344Q-256 364-256 328V227A170 170 0 0 1-360 70V-120A170 170 0 0 1-190-290Z';

function drawStrings(color: string): string {
  return `<g stroke="${color}">
    <path d="M-360-165H360" stroke-width="10"/><path d="M-360-25H360" stroke-width="14"/>
    <path d="M-360 115H360" stroke-width="18"/>
    <path d="M-95-290V243M95-290V240" stroke-width="10" opacity="0.55"/>
  </g>`;
}

function drawMarkers(rootColor: string, toneColor: string): string {
  return `<rect x="-281" y="-237" width="144" height="144" rx="42" fill="${rootColor}"/>
    <circle cx="0" cy="-25" r="72" fill="${toneColor}"/>
    <circle cx="209" cy="115" r="72" fill="${toneColor}"/>`;
}

function drawLogo(bubbleColor: string, stringColor: string): string {
  return `<clipPath id="bubble"><path d="${BUBBLE_PATH}"/></clipPath>
    <path d="${BUBBLE_PATH}" fill="${bubbleColor}"/>
    <g clip-path="url(#bubble)">${drawStrings(stringColor)}</g>
    ${drawMarkers(accentColors.root, accentColors.tone)}`;
}

/** Android tints the opaque pixels of a themed icon, so the neck is cut out of the bubble. */
const MONOCHROME_LOGO = `<mask id="neck" x="-50%" y="-50%" width="200%" height="200%">
    <path d="${BUBBLE_PATH}" fill="white"/>${drawStrings('black')}${drawMarkers('black', 'black')}
  </mask><path d="${BUBBLE_PATH}" mask="url(#neck)"/>`;

function drawIcon(logo: string, scale: number, backgroundColor = 'none'): string {
  return `<svg viewBox="-512 -512 1024 1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${backgroundColor}"/>
    <g transform="scale(${scale})">${logo}</g>
  </svg>`;
}

const LIGHT_LOGO = drawLogo(light.page, light.string);

/** Android masks adaptive and splash icons to a circle, hence their smaller scale. */
const ICONS = {
  'icon.png': drawIcon(LIGHT_LOGO, 1.05, light.text),
  'adaptive-icon.png': drawIcon(LIGHT_LOGO, 0.68),
  'monochrome-icon.png': drawIcon(MONOCHROME_LOGO, 0.68),
  'splash-light.png': drawIcon(drawLogo(light.text, dark.string), 1),
  'splash-dark.png': drawIcon(LIGHT_LOGO, 1),
};

runScript(async () => {
  const browser = await launchBrowser();
  for (const [fileName, svg] of Object.entries(ICONS)) {
    await renderSvg(browser, svg, ICON_SIZE, resolveProjectPath('assets/icons', fileName));
  }
  await browser.close();
  return 0;
});
