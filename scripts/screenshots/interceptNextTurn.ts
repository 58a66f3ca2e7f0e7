import type { Page, Route } from 'playwright-core';

/** Resolves with the next `chat` request, which waits until the scene answers it. */
export function interceptNextTurn(page: Page): Promise<Route> {
  return new Promise((resolve) => void page.route(/\/chat$/, resolve, { times: 1 }));
}
