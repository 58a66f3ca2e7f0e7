import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { askQuestion, listStoredMemoryItems } from '../support/tutor';

test('a fact that the user tells the tutor appears in Settings, and "Clear all" removes it', async () => {
  const app = await renderApp({ account: { plan: 'active', credits: 10 } });
  await askQuestion('I have small hands');
  await screen.findByText('Remembered');

  await pressControl('Settings');
  await pressControl('What the tutor knows');
  expect(await screen.findByText('Has small hands')).toBeOnTheScreen();

  await pressControl('Clear all');
  await screen.findByText('Clear everything the tutor knows?');
  await pressControl('Clear all');

  expect(await screen.findByText('Nothing yet', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText('Has small hands', { includeHiddenElements: true })).toBeNull();
  expect(await listStoredMemoryItems(app)).toEqual([]);
});
