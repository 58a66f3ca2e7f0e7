import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  askQuestion,
  listStoredConversations,
  listStoredMessages,
  openConversation,
  waitForBalance,
} from '../support/tutor';

const FIRST_QUESTION = 'Where else can I play C?';

test('a conversation reopens after a restart with its cards, and a new message is appended', async () => {
  const { account } = await renderApp({ account: { plan: 'active', credits: 10 } });
  await askQuestion(FIRST_QUESTION);
  await waitForBalance(9);
  const cardCount = (await screen.findAllByTestId('diagram-card')).length;
  await pressControl('New conversation');

  const app = { ...(await renderApp()), account };
  await screen.findByText('What are you working on?');
  await openConversation(FIRST_QUESTION);

  expect(await screen.findAllByTestId('diagram-card')).toHaveLength(cardCount);

  for (const { text } of await listStoredMessages(app)) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  await askQuestion('How do I play G?');
  await waitForBalance(8);

  expect(screen.getByText('How do I play G?')).toBeOnTheScreen();
  expect(await listStoredConversations(app)).toHaveLength(1);
  expect(await listStoredMessages(app)).toMatchObject([
    { role: 'assistant' },
    { text: 'How do I play G?' },
    { role: 'assistant' },
    { text: FIRST_QUESTION },
  ]);
});
