const lightColors = {
  page: '#ffffff',
  card: '#ffffff',
  fill: '#f4f4f5',
  /** A selected segment or a switch thumb, on top of `fill`. */
  raisedFill: '#ffffff',
  text: '#1c1917',
  secondaryText: '#6f6a65',
  /** A label on a `text`-coloured button or chip. */
  invertedText: '#ffffff',
  border: '#e7e5e4',
  strongBorder: '#d6d3d1',
  neck: '#f6f5f4',
  fret: '#d6d3d1',
  string: '#a8a29e',
  backdrop: '#000000',
  rootText: '#c81472',
  toneText: '#0b756c',
  earTrainingFill: '#f5f2ff',
  earTrainingText: '#6d3fe0',
  successText: '#177a35',
  warningText: '#ad4f08',
  dangerText: '#c81e1e',
};

export type ColorPalette = Record<keyof typeof lightColors, string>;

const darkColors: ColorPalette = {
  page: '#000000',
  card: '#1c1c1e',
  fill: '#2a2a2d',
  raisedFill: '#5a5a5f',
  text: '#f9fafb',
  secondaryText: '#9ca3af',
  invertedText: '#1c1917',
  border: '#2c2c2e',
  strongBorder: '#48484c',
  neck: '#242426',
  fret: '#48484c',
  string: '#77777c',
  backdrop: '#000000',
  rootText: '#ff69b6',
  toneText: '#40e0d0',
  earTrainingFill: '#1e1833',
  earTrainingText: '#a78bfa',
  successText: '#34c759',
  warningText: '#ff9500',
  dangerText: '#f87171',
};

export const themeColors = { light: lightColors, dark: darkColors };

/** Fills for music and status, the same in both themes. Text on any of them is `label`. */
export const accentColors = {
  root: '#ff69b6',
  tone: '#40e0d0',
  sounding: '#ffd700',
  earTraining: '#a78bfa',
  success: '#34c759',
  warning: '#ff9500',
  danger: '#ef4444',
  label: '#1c1917',
};

/** How strongly a cover's colour tints the page behind the play-along. */
export const coverTintOpacities = { light: 0.45, dark: 0.44 };

/** Each weight is its own family, because Android does not select a bundled font by `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** For a UIKit control, which does not know the aliases in `fontFamilies`. */
export const fontPostScriptNames = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold' };

export const textStyles = {
  pageTitle: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  section: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  title: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  callout: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
};

export const spacing = { tiny: 4, small: 8, medium: 12, card: 14, gutter: 16, section: 24 };

export const radii = { field: 14, card: 16, tile: 20, sheet: 28, round: 999 };

export const sizes = { touchTarget: 44, header: 52, button: 52 };

export const motion = { sheetMs: 320, fadeMs: 150, pressedOpacity: 0.7, disabledOpacity: 0.4 };
