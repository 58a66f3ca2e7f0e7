import { DEFAULT_PREFERENCES } from '@fretside/core';
import type { Browser, ConsoleMessage, Page } from 'playwright-core';

import { createTestAccount } from '../../dev/testBackendClient';
import { resolveProjectPath } from '../support/paths';
import { createCapturer } from './capture';
import type { Scene } from './scene';

const ACTION_TIMEOUT_MS = 45_000;
const BUNDLE_TIMEOUT_MS = 300_000;

/** Logged by Chromium for a refused request, by react-native-modal, and by react-native-web. */
const THIRD_PARTY_ERRORS = [
  /^Failed to load resource/,
  /^Accessing element\.ref was removed/,
  /^BackHandler is not supported on web/,
];

function isAppError(message: ConsoleMessage): boolean {
  return (
    message.type() === 'error' &&
    !THIRD_PARTY_ERRORS.some((pattern) => pattern.test(message.text()))
  );
}

async function pressControl(page: Page, label: string | RegExp): Promise<void> {
  const controls = (['button', 'tab', 'radio', 'link', 'switch', 'checkbox'] as const)
    .map((role) => page.getByRole(role, { name: label, exact: true }))
    .reduce((union, locator) => union.or(locator));
  await controls.last().click();
}

async function openApp(page: Page, appUrl: string, { account, isLeftHanded = false }: Scene) {
  const preferences = { ...DEFAULT_PREFERENCES, leftHanded: isLeftHanded };
  await page.goto(appUrl, { timeout: BUNDLE_TIMEOUT_MS });
  await page.getByRole('tab', { name: 'Tools' }).waitFor();

  if (account) {
    const { customToken } = await createTestAccount({ preferences, ...account });
    await page.evaluate((token) => fretsideDev.backend.signInWithToken(token), customToken);
  } else if (isLeftHanded) {
    await pressControl(page, 'Settings');
    await pressControl(page, 'Left-handed neck');
  }
}

/** Runs a scene in a new browser profile, and resolves to the errors that it met. */
export async function runScene(browser: Browser, appUrl: string, scene: Scene): Promise<string[]> {
  const errors: string[] = [];
  const page = await browser.newPage({ deviceScaleFactor: 2, hasTouch: true });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => isAppError(message) && errors.push(message.text()));
  // The page keeps its bundle for the whole scene, whatever is edited meanwhile.
  await page.routeWebSocket(/\/(hot|message)/, () => {});

  try {
    const capture = await createCapturer(page);
    await openApp(page, appUrl, scene);
    await scene.run({
      page,
      capture,
      press: (label) => pressControl(page, label),
      waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    });
  } catch (error) {
    errors.push(String(error));
    await page.screenshot({ path: resolveProjectPath('screenshots', `${scene.name}.failure.png`) });
  }
  await page.context().close();
  return errors.filter((error) => !scene.expectedError?.test(error));
}
