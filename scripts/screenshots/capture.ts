import type { Page } from 'playwright-core';

import { resolveProjectPath } from '../support/paths';
import type { CaptureOptions } from './scene';

/** Long enough for a sheet's animation and a re-layout. */
const SETTLE_MS = 500;

/**
 * Chromium drops a media query's change event if `matches` is read before the event is sent, which
 * a screen that renders often does. Reading it from a second query object keeps the event.
 */
const MEDIA_QUERY_PATCH = `{
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });
}`;

const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  smallLandscape: { width: 568, height: 320, insets: { top: 0, bottom: 0, left: 0, right: 0 } },
};

type Device = (typeof DEVICES)['phone'];

export async function createCapturer(page: Page) {
  await page.addInitScript(MEDIA_QUERY_PATCH);
  const devTools = await page.context().newCDPSession(page);

  async function emulateDevice({ width, height, insets }: Device, colorScheme: 'light' | 'dark') {
    await page.setViewportSize({ width, height });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.emulateMedia({ colorScheme });
  }

  async function saveImage(fileName: string, device: Device, colorScheme: 'light' | 'dark') {
    await emulateDevice(device, colorScheme);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: resolveProjectPath('screenshots', `${fileName}.png`) });
  }

  async function saveLargeTextImage(fileName: string, device: Device) {
    await emulateDevice(device, 'light');
    await page.evaluate(() => fretsideDev.setTextScale(2));
    await saveImage(fileName, device, 'light');
    await page.evaluate(() => fretsideDev.setTextScale(1));
  }

  await emulateDevice(DEVICES.phone, 'light');

  return async function capture(name: string, { isMainScreen, isLandscape }: CaptureOptions = {}) {
    const device = isLandscape ? DEVICES.landscape : DEVICES.phone;
    await saveImage(`${name}.light`, device, 'light');
    await saveImage(`${name}.dark`, device, 'dark');
    if (isMainScreen) {
      await saveImage(
        `${name}.small`,
        isLandscape ? DEVICES.smallLandscape : DEVICES.small,
        'light',
      );
      await saveLargeTextImage(`${name}.large-text`, device);
    }
    await emulateDevice(DEVICES.phone, 'light');
    await page.waitForTimeout(SETTLE_MS / 2);
  };
}
