import { screen, waitFor, within } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { listStoredMessages, waitForBalance } from '../support/tutor';
import { sayAloud } from '../support/voice';

test('a spoken question shows its transcript and a card, is answered aloud, and costs three credits', async () => {
  const app = await renderApp({ account: { plan: 'active', credits: 10 } });
  const { controls } = app.audio;
  await waitForBalance(10);

  await pressControl('Ask by voice');
  await sayAloud(app, 'How do I play F sharp minor seven?');
  await pressControl('Send recording');

  await waitForBalance(7);
  expect(await screen.findByText('How do I play F sharp minor seven?')).toBeOnTheScreen();
  const [card] = await screen.findAllByTestId('diagram-card');
  expect(within(card).getByRole('heading')).toHaveTextContent('F♯m7');

  const [answer, question] = await listStoredMessages(app);
  expect(question.inputMode).toBe('voice');
  await waitFor(() => expect(controls.spokenTexts).toEqual([answer.speechText]));
  expect(answer.speechText).toContain('F sharp minor seven');
  expect(controls.isMicrophoneOpen()).toBe(false);
});
