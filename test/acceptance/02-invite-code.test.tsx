import { screen } from '@testing-library/react-native';

import { createTestInvite } from '../../dev/testBackendClient';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createEmail, enterEmailedCode, submitEmail } from '../support/signIn';

test('an expired invite code shows "Code not valid", and sign-in continues without it', async () => {
  const email = createEmail();
  await renderApp();

  await submitEmail(email, await createTestInvite('expired'));
  expect(await screen.findByText('Code not valid')).toBeOnTheScreen();

  await pressControl('Continue without a code');
  await enterEmailedCode(email);
  expect(await screen.findByText('$6.99')).toBeOnTheScreen();
});
