import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { askQuestion, countChatRequests, waitForBalance } from '../support/tutor';

test('with no credits the message is not sent, its draft is kept, and the top-up sheet opens', async () => {
  const app = await renderApp({ account: { plan: 'active', credits: 0 } });
  await waitForBalance(0);

  await askQuestion('How do I play G?');

  expect(await screen.findByText('Top up credits')).toBeOnTheScreen();
  expect((await screen.findAllByText(/\$\d/)).length).toBeGreaterThan(0);
  expect(countChatRequests(app)).toBe(0);
  expect(
    screen.getByDisplayValue('How do I play G?', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
