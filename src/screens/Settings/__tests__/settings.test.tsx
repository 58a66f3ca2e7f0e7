import { DEFAULT_PREFERENCES } from '@fretside/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { createEmail, enterEmailedCode, submitEmail } from '../../../../test/support/signIn';
import { delayNextReply } from '../../../../test/support/tutor';

const SUBSCRIBER = { plan: 'active', credits: 10 };

async function openSettings(options) {
  const app = await renderApp(options);
  await pressControl('Settings');
  if (app.account) await screen.findByText(app.account.email);
  return app;
}

const getLeftHandedSwitch = () => screen.getByLabelText('Left-handed neck');

function turnOnLeftHanded() {
  return act(async () => fireEvent(getLeftHandedSwitch(), 'valueChange', true));
}

async function expectServerToBeLeftHanded(backend, userId) {
  await waitFor(async () => expect((await backend.readAccount(userId)).user.leftHanded).toBe(true));
}

describe('preferences', () => {
  test('a visitor’s choice survives a restart', async () => {
    await openSettings();
    await turnOnLeftHanded();
    await openSettings();
    expect(getLeftHandedSwitch()).toBeChecked();
  });

  test('a damaged stored value gives the defaults', async () => {
    await AsyncStorage.setItem('fretside:preferences', '{"version":1,"data":');
    await openSettings();
    expect(getLeftHandedSwitch()).not.toBeChecked();
  });

  test('a failed save is shown', async () => {
    await openSettings();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await turnOnLeftHanded();
    expect(await screen.findByText(/Couldn’t save that on this phone/)).toBeOnTheScreen();
  });

  test('a new account takes the device’s values', async () => {
    const email = createEmail();
    const { backend, clients } = await openSettings();
    await turnOnLeftHanded();

    await submitEmail(email);
    await enterEmailedCode(email);
    await screen.findByText('$6.99');

    await expectServerToBeLeftHanded(backend, clients.auth.currentUser.uid);
  });

  test('an existing account’s values replace the device’s', async () => {
    const preferences = { ...DEFAULT_PREFERENCES, leftHanded: true };
    await openSettings({ account: { ...SUBSCRIBER, preferences } });
    expect(getLeftHandedSwitch()).toBeChecked();
  });

  test('a change made offline reaches the account after a restart', async () => {
    const { account, setOnline } = await openSettings({ account: SUBSCRIBER });
    await setOnline(false);
    await turnOnLeftHanded();

    const { backend } = await openSettings();

    await expectServerToBeLeftHanded(backend, account.uid);
    expect(getLeftHandedSwitch()).toBeChecked();
  });
});

describe('plan and credits', () => {
  test.each([
    ['active', /300 credits a month\. Renews on/],
    ['grace', /The store couldn’t take your payment/],
    ['expired', /Your plan has ended/],
  ])('a plan that is %s is explained', async (plan, expectedText) => {
    await openSettings({ account: { plan, credits: 0 } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a top-up adds its credits', async () => {
    await openSettings({ account: SUBSCRIBER });
    await pressControl('Top up');
    await pressControl('Buy 100 credits for $2.99');
    expect(await screen.findByText('100 top-up')).toBeOnTheScreen();
  });

  test('an upgrade grants the larger plan', async () => {
    await openSettings({ account: SUBSCRIBER });
    await pressControl('Change plan');
    await pressControl('Switch plan');
    expect(await screen.findByLabelText(/^900 credits/)).toBeOnTheScreen();
  });

  test('Manage subscription opens the store', async () => {
    const { billing } = await openSettings({ account: SUBSCRIBER });
    await pressControl('Manage subscription');
    expect(billing.controls.manageCount).toBe(1);
  });
});

describe('account', () => {
  test('signing out erases the device’s copy of the account', async () => {
    const { account } = await openSettings({ account: { ...SUBSCRIBER, conversations: 'sample' } });
    await pressControl('Sign out');
    await screen.findByText('Sign out?');
    await pressControl('Sign out');
    await screen.findByText('Meet your tutor');

    await waitFor(async () => {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      expect(JSON.stringify(entries)).not.toContain(account.uid);
    });
  });

  test('deletion warns that the store keeps billing', async () => {
    await openSettings({ account: SUBSCRIBER });
    await pressControl('Delete account');
    expect(await screen.findByText(/The store keeps billing/)).toBeOnTheScreen();
  });

  test('deletion signs the user out at once', async () => {
    const { clients } = await openSettings({ account: SUBSCRIBER });
    await pressControl('Delete account');
    await pressControl('Delete my account');
    await screen.findByText('Your account is deleted.');
    expect(clients.auth.currentUser).toBeNull();
  });

  test('a deletion that fails shows the error and keeps the user signed in', async () => {
    const { clients, setOnline } = await openSettings({ account: SUBSCRIBER });
    await setOnline(false);
    await pressControl('Delete account');
    await pressControl('Delete my account');
    await screen.findByText(/Can’t reach Fretside/);
    expect(clients.auth.currentUser).not.toBeNull();
  });

  test('an account that was deleted on another device signs out on resuming, also during an earlier refresh', async () => {
    const app = await openSettings({ account: SUBSCRIBER });
    const earlierRefresh = delayNextReply(app, (url) => url.endsWith('/refreshEntitlement'));
    await app.setForeground(true);
    await earlierRefresh.waitForServer();

    await act(() => app.backend.callFunction('deleteAccount', {}));
    await app.setForeground(true);
    earlierRefresh.releaseReply();

    expect(await screen.findByText('Meet your tutor')).toBeOnTheScreen();
  });
});
