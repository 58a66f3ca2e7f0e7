import { screen } from '@testing-library/react-native';

import { openTool } from '../support/diagrams';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('tapping x-0-2-2-1-0 gives Am', async () => {
  await renderApp({ isOnline: false });
  await openTool('What am I playing');

  await pressControl('A string, open');
  expect(screen.getByText('Add more notes')).toBeOnTheScreen();
  await pressControl('D string, fret 2');
  await pressControl('G string, fret 2');
  await pressControl('B string, fret 1');
  await pressControl('High E string, open');

  expect(screen.getByRole('heading', { name: 'Am' })).toBeOnTheScreen();
});
