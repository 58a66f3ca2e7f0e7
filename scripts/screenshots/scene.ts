import type { Page } from 'playwright-core';

import type { AccountSeed } from '../../dev/seed/accounts';

export interface SceneContext {
  page: Page;
  /** Presses the topmost visible control with this label. */
  press: (label: string | RegExp) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
  /** Saves `<name>.light.png` and `<name>.dark.png`. */
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
}

export interface CaptureOptions {
  /** Also saves `<name>.small.png` at 320x568, and `<name>.large-text.png` at 200% text size. */
  isMainScreen?: boolean;
  isLandscape?: boolean;
}

/** One walk through the app from a fresh install. */
export interface Scene {
  name: string;
  /** Signs in to a new account with these options. Without it the user is a visitor. */
  account?: AccountSeed;
  isLeftHanded?: boolean;
  /** Matches the error that the scene causes on purpose. */
  expectedError?: RegExp;
  run(context: SceneContext): Promise<void>;
}
