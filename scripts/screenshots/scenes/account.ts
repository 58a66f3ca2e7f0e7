import { randomUUID } from 'node:crypto';

import { createTestInvite, readLoginCode } from '../../../dev/testBackendClient';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'account-sign-in',
    async run({ page, press, waitForText, capture }) {
      const email = `player.${randomUUID().slice(0, 6)}@example.com`;
      await press('Settings');
      await capture('account-settings-visitor', { isMainScreen: true });
      await press('Credits and licences');
      await capture('account-acknowledgements');
      await press('Back');

      await press('Sign in');
      await capture('account-sign-in', { isMainScreen: true });
      await page.getByLabel('Email', { exact: true }).fill(email);
      await page.getByLabel('Invite code').fill(await createTestInvite('expired'));
      await press('Send code');
      await waitForText('Code not valid');
      await capture('account-sign-in-invite-error');

      await page.getByLabel('Invite code').fill(await createTestInvite('valid'));
      await press('Send code');
      await page.getByLabel('Sign-in code').fill('481');
      await capture('account-sign-in-code', { isMainScreen: true });
      await page.getByLabel('Sign-in code').fill('481000');
      await waitForText('That code isn’t right');
      await capture('account-sign-in-code-error');

      await page.getByLabel('Sign-in code').fill((await readLoginCode(email)) ?? '');
      await waitForText('credits are waiting');
      await capture('account-paywall-invite');
      await press('Subscribe');
      await press('Settings');
      await waitForText('Active');
      await capture('account-settings-new-plan');
    },
  },
  {
    name: 'account-paywall',
    account: { plan: 'expired', credits: 0 },
    async run({ page, press, waitForText, capture }) {
      await press('Settings');
      await waitForText('Expired');
      await capture('account-settings-expired');
      await press('See plans');
      await waitForText('$6.99');
      await capture('account-paywall', { isMainScreen: true });

      await page.evaluate(() => (fretsideDev.billing.outcome = 'failed'));
      await press('Subscribe');
      await capture('account-paywall-failed');
      await page.evaluate(() => (fretsideDev.billing.outcome = 'pending'));
      await press('Subscribe');
      await capture('account-paywall-pending');

      await press('Close');
      await page.evaluate(() => (fretsideDev.billing.isReachable = false));
      await press('See plans');
      await capture('account-paywall-unavailable');
    },
  },
  {
    name: 'account-settings',
    account: { plan: 'active', credits: 212, inviteCredits: 25 },
    async run({ press, waitForText, capture }) {
      await press('Settings');
      await waitForText('Active');
      await capture('account-settings', { isMainScreen: true });
      await press('Top up');
      await capture('account-top-up', { isMainScreen: true });
      await press('Close');
      await press('Change plan');
      await capture('account-change-plan');
      await press('Close');
      await press('Delete account');
      await capture('account-delete', { isMainScreen: true });
    },
  },
  {
    name: 'account-grace',
    account: { plan: 'grace', credits: 40 },
    async run({ press, waitForText, capture }) {
      await press('Settings');
      await waitForText('Payment problem');
      await capture('account-settings-grace');
      await press('Sign out');
      await capture('account-sign-out');
    },
  },
  {
    name: 'account-error-boundary',
    account: { plan: 'none', credits: 0 },
    expectedError: /is not a function/,
    async run({ page, press, waitForText, capture }) {
      // Plans that are not an array make the paywall throw as it renders.
      await page.evaluate('fretsideDev.billingService.getPlans = async () => ({})');
      await press('See plans');
      await waitForText('A string snapped');
      await capture('account-error-boundary', { isMainScreen: true });
    },
  },
];
