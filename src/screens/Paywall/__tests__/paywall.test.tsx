import { sumCredits } from '@fretside/core';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

async function openPaywall() {
  const app = await renderApp({ account: { plan: 'none', credits: 0 } });
  await pressControl('See plans');
  await screen.findByText('$6.99');
  return app;
}

async function readCreditCount({ backend, account }) {
  return sumCredits((await backend.readAccount(account.uid)).balance);
}

/** Buys the selected plan while the server is unreachable. */
async function payWithoutServer(app) {
  await app.setOnline(false);
  await pressControl('Subscribe');
  await screen.findByText(/we couldn’t confirm it yet/);
}

test('subscribing opens the tutor with the chosen plan’s credits', async () => {
  await openPaywall();
  await pressControl(/^Plus,/);
  await pressControl('Subscribe');
  expect(await screen.findByLabelText(/^900 credits/)).toBeOnTheScreen();
});

test('Subscribe shows the chosen plan’s price', async () => {
  await openPaywall();
  await pressControl(/^Plus,/);
  expect(screen.getByLabelText('Subscribe')).toHaveTextContent('Subscribe · $14.99 a month');
});

test('a cancelled purchase stays on the paywall and grants nothing', async () => {
  const app = await openPaywall();
  app.billing.controls.outcome = 'cancelled';
  await pressControl('Subscribe');
  expect(screen.getByLabelText('Subscribe')).toBeEnabled();
  expect(await readCreditCount(app)).toBe(0);
});

test('a failed purchase shows an error and grants nothing', async () => {
  const app = await openPaywall();
  app.billing.controls.outcome = 'failed';
  await pressControl('Subscribe');
  expect(await screen.findByText(/The store isn’t responding/)).toBeOnTheScreen();
  expect(await readCreditCount(app)).toBe(0);
});

test('a pending purchase opens the tutor when the store approves it', async () => {
  const { billing } = await openPaywall();
  billing.controls.outcome = 'pending';
  await pressControl('Subscribe');
  await screen.findByText(/waiting for your payment/);

  await act(async () => billing.controls.approvePendingPurchases());

  expect(await screen.findByLabelText(/^300 credits/)).toBeOnTheScreen();
});

test('a purchase that the server has not recorded stays unfinished with the store', async () => {
  const app = await openPaywall();
  await payWithoutServer(app);
  expect(app.billing.controls.getUnfinishedCount()).toBe(1);
});

test('pressing Subscribe again does not take a second payment', async () => {
  const app = await openPaywall();
  await payWithoutServer(app);
  await pressControl('Subscribe');
  await screen.findByText(/we couldn’t confirm it yet/);
  expect(app.billing.controls.getUnfinishedCount()).toBe(1);
});

test('an unrecorded purchase completes when the network returns', async () => {
  const app = await openPaywall();
  await payWithoutServer(app);
  await app.setOnline(true);
  expect(await screen.findByLabelText(/^300 credits/)).toBeOnTheScreen();
});

test('an interrupted purchase completes at the next launch', async () => {
  const app = await openPaywall();
  await payWithoutServer(app);

  await renderApp({ billing: app.billing });

  expect(await screen.findByLabelText(/^300 credits/)).toBeOnTheScreen();
  await waitFor(() => expect(app.billing.controls.getUnfinishedCount()).toBe(0));
});

test('Restore without a purchase says so', async () => {
  await openPaywall();
  await pressControl('Restore');
  expect(await screen.findByText('The store has no active plan to restore.')).toBeOnTheScreen();
});

test('plans that fail to load can be loaded again', async () => {
  const { billing } = await renderApp({ account: { plan: 'none', credits: 0 } });
  billing.controls.isReachable = false;
  await pressControl('See plans');
  await screen.findByText('Couldn’t load the plans');

  billing.controls.isReachable = true;
  await pressControl('Try again');

  expect(await screen.findByText('$6.99')).toBeOnTheScreen();
});
