import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { openTuner, pluckString } from '../support/tuner';

it('shows a low D at 73.4 Hz as D2 and in tune, with Drop D selected', async () => {
  const app = await renderApp({ isOnline: false });
  await openTuner();
  await pressControl('Tuning: Standard');
  await pressControl('Drop D');

  await pluckString(app.audio, 73.4);

  expect(screen.getByLabelText('D2')).toBeOnTheScreen();
  expect(screen.getByText('0 cents · 73.4 Hz')).toBeOnTheScreen();
  expect(screen.getByText('In tune')).toBeOnTheScreen();
  expect(screen.getByLabelText('6th string, D2, in tune')).toBeSelected();
});
