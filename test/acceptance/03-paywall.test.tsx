import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('a signed-in user without a plan who taps Tutor sees the plans with prices', async () => {
  await renderApp({ account: { plan: 'none', credits: 0 } });
  await pressControl('Settings');
  await screen.findByText('No plan');

  await pressControl('Tutor');

  expect(
    await screen.findByLabelText('Starter, 300 credits a month, $6.99 a month'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Plus, 900 credits a month, $14.99 a month')).toBeOnTheScreen();
  expect(screen.getByLabelText('Subscribe')).toBeEnabled();
});
