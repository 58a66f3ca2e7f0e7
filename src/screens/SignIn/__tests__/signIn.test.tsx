import { screen } from '@testing-library/react-native';

import {
  createTestAccount,
  createTestInvite,
  readLoginCode,
} from '../../../../dev/testBackendClient';
import { enterText, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { createEmail, enterEmailedCode, submitEmail } from '../../../../test/support/signIn';

test('a visitor browses every tab without a network request', async () => {
  const { network } = await renderApp();
  for (const tab of ['Tools', 'Progressions', 'Settings', 'Tutor']) await pressControl(tab);
  expect(network.requestUrls).toEqual([]);
});

test('a malformed email is refused beside its field without a request', async () => {
  const { network } = await renderApp();
  await submitEmail('player@example');
  expect(screen.getByText('Enter an email address like you@example.com.')).toBeOnTheScreen();
  expect(network.requestUrls).toEqual([]);
});

test('a network failure shows an error and keeps the typed email', async () => {
  await renderApp({ isOnline: false });
  await submitEmail('player@example.com');
  expect(await screen.findByText(/Can’t reach Fretside/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('player@example.com');
});

test('a wrong code shows an error and stays on the code step', async () => {
  const email = createEmail();
  await renderApp();
  await submitEmail(email);
  await screen.findByText('Check your email');

  await enterText('Sign-in code', (await readLoginCode(email)) === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByText('Check your email')).toBeOnTheScreen();
});

test('an email, an invite and a code work in any case and with spaces', async () => {
  const email = createEmail();
  await renderApp();
  await submitEmail(
    ` ${email.toUpperCase()} `,
    ` ${(await createTestInvite('valid')).toLowerCase()}`,
  );
  await screen.findByText('Check your email');

  await enterText('Sign-in code', (await readLoginCode(email)).replace(/^\d{3}/, '$& '));

  expect(await screen.findByText(/credits are waiting/)).toBeOnTheScreen();
});

test('a user who went back can still enter the code that was already sent', async () => {
  const email = createEmail();
  await renderApp();
  await submitEmail(email);
  await screen.findByText('Check your email');
  await pressControl('Back');
  await pressControl('Send code');

  await pressControl('I already have a code');
  await enterEmailedCode(email);

  expect(await screen.findByText('$6.99')).toBeOnTheScreen();
});

test('a subscriber goes to the tutor instead of the paywall', async () => {
  const { email } = await createTestAccount({ plan: 'active', credits: 10 });
  await renderApp();
  await submitEmail(email);

  await enterEmailedCode(email);

  expect(await screen.findByLabelText(/^10 credits/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Subscribe')).toBeNull();
});

test('the login survives a restart', async () => {
  const email = createEmail();
  await renderApp();
  await submitEmail(email);
  await enterEmailedCode(email);
  await screen.findByText('$6.99');

  await renderApp();
  await pressControl('Settings');

  expect(await screen.findByText(email)).toBeOnTheScreen();
});
