import { execFileSync } from 'node:child_process';

import { type Browser, chromium } from 'playwright-core';

/** Launches the Chromium in `CHROMIUM_PATH`, or else the one on `PATH`. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: ['--disable-gpu', '--autoplay-policy=no-user-gesture-required'],
  });
}

/** Draws a square SVG at `size` pixels. The extension of `outputFile` selects the format. */
export async function renderSvg(
  browser: Browser,
  svg: string,
  size: number,
  outputFile: string,
  quality?: number,
) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body{margin:0}svg{display:block;width:100vw}</style>${svg}`);
  await page.screenshot({ path: outputFile, omitBackground: true, quality });
  await page.close();
}
