import { randomUUID } from 'node:crypto';

import { AUDIO_REF_PREFIX, DEFAULT_PREFERENCES, MAX_MEMORY_ITEM_COUNT } from '@fretside/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createSessionStore } from '@/stores/sessionStore';
import { createChatStore } from '@/stores/tutor/chatStore';
import { createTutorDraftStore } from '@/stores/tutorDraftStore';

import { enterText, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import {
  askQuestion,
  COMPOSER_LABEL,
  countChatRequests,
  delayNextReply,
  interceptNextRequest,
  isChatUrl,
  listStoredConversations,
  listStoredMemoryItems,
  listStoredMessages,
  dropNextReply,
  openConversation,
  rejectRequest,
  waitForBalance,
} from '../../../../test/support/tutor';
import { refuseNextTurn } from '../../../../test/support/voice';
import { CardPager } from '../CardPager';
import { QuestionBubble } from '../QuestionBubble';

// These spies count renders, and run the real components.
jest.mock('../CardPager', () => ({
  CardPager: jest.fn(jest.requireActual('../CardPager').CardPager),
}));
jest.mock('../QuestionBubble', () => ({
  QuestionBubble: jest.fn(jest.requireActual('../QuestionBubble').QuestionBubble),
}));

const SUBSCRIBER = { plan: 'active', credits: 10 };
const QUESTION = 'Where else can I play C?';
const STARTERS_HEADLINE = 'What are you working on?';

async function renderAnswer(account = SUBSCRIBER, question = QUESTION) {
  const app = await renderApp({ account });
  await askQuestion(question);
  await waitForBalance(account.credits - 1);
  return app;
}

describe('access', () => {
  test('a visitor sees a playable example and the safety notice, with no request', async () => {
    const app = await renderApp();
    await pressControl('Play F');

    await waitFor(app.audio.controls.getSoundingPlayer);
    expect(screen.getByLabelText('Sign in')).toBeEnabled();
    expect(screen.getByText(/If playing hurts, stop/)).toBeOnTheScreen();
    expect(app.network.requestUrls).toEqual([]);
  });

  test('with an expired plan a past conversation is readable, and has no composer', async () => {
    await renderApp({
      account: { plan: 'expired', credits: 0, conversations: { conversationCount: 1 } },
    });
    await screen.findByText(/Your plan has ended/);
    await openConversation('Question 1 of conversation 1');

    expect(await screen.findByText(/^Answer 1\./)).toBeOnTheScreen();
    expect(screen.getByLabelText('See plans')).toBeEnabled();
    expect(screen.queryByLabelText(COMPOSER_LABEL)).toBeNull();
  });

  test('a plan in its grace period shows a notice and still answers', async () => {
    await renderAnswer({ plan: 'grace', credits: 10 });
    expect(screen.getByText(/payment didn’t go through/)).toBeOnTheScreen();
  });
});

describe('composer', () => {
  test('a starter and a follow-up chip each send their question', async () => {
    await renderApp({ account: SUBSCRIBER });
    await pressControl('Teach me a strum pattern');
    await pressControl('Easier pattern');

    await waitForBalance(8);
    expect(screen.getByText('Is there an easier strumming pattern?')).toBeOnTheScreen();
  });

  test('text over the limit is kept whole and cannot be sent', async () => {
    const app = await renderApp({ account: SUBSCRIBER });
    const longText = 'a'.repeat(2001);
    await enterText(COMPOSER_LABEL, longText);
    fireEvent(screen.getByLabelText(COMPOSER_LABEL), 'submitEditing');

    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(longText);
    expect(screen.getByText('1 character too long')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
    expect(countChatRequests(app)).toBe(0);
  });

  test('a question from a tool is added to what was typed', async () => {
    const app = await renderApp({ account: SUBSCRIBER });
    await enterText(COMPOSER_LABEL, 'Hello');
    await act(async () =>
      app.scope.getInstance(createTutorDraftStore).getState().setQuestion(QUESTION),
    );

    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(`Hello\n${QUESTION}`);
  });

  test('unsent text survives a restart', async () => {
    await renderApp({ account: SUBSCRIBER });
    await enterText(COMPOSER_LABEL, QUESTION);

    await renderApp();

    expect(await screen.findByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(QUESTION);
  });

  test('a top-up sheet that opens behind another sheet waits for it to close', async () => {
    const app = await renderAnswer();
    let refuseTurn;
    const refusal = new Promise((resolve) => (refuseTurn = resolve));
    refuseNextTurn(app, 'insufficient_credits');
    interceptNextRequest(app, isChatUrl, (sendRequest) => refusal.then(sendRequest));
    await askQuestion('How do I play G?');
    await pressControl('Report answer');

    refuseTurn();
    await waitFor(() => expect(screen.queryByText('Thinking…')).not.toBeOnTheScreen());
    expect(screen.queryByText('Top up credits')).toBeNull();
    await pressControl('Close');

    expect(await screen.findByText('Top up credits')).toBeOnTheScreen();
  });

  test('typing renders no message', async () => {
    await renderAnswer();
    const countRenders = () => CardPager.mock.calls.length + QuestionBubble.mock.calls.length;
    const renderCountBeforeTyping = countRenders();
    for (const text of ['A', 'An', 'And']) {
      fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), text);
    }

    expect(renderCountBeforeTyping).toBeGreaterThan(0);
    expect(countRenders()).toBe(renderCountBeforeTyping);
  });

  test('when the server finds no credits, the sheet opens and the draft returns', async () => {
    const app = await renderApp({ account: { plan: 'active', credits: 1 } });
    await waitForBalance(1);
    const otherDeviceTurn = {
      conversationId: randomUUID(),
      messageId: randomUUID(),
      text: QUESTION,
    };
    await act(() => app.backend.callFunction('chat', otherDeviceTurn));
    await askQuestion('How do I play G?');

    await screen.findByText('Top up credits');
    await pressControl('Close');
    await waitForBalance(0);
    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('How do I play G?');
    expect(screen.queryByLabelText('Retry')).toBeNull();
  });
});

describe('failed turns', () => {
  test('after a lost reply, Retry shows the stored answer without a second charge or message', async () => {
    const app = await renderApp({ account: { plan: 'active', credits: 1 } });
    dropNextReply(app);
    await askQuestion(QUESTION);
    await waitForBalance(0);
    await pressControl('Retry');

    await screen.findAllByTestId('diagram-card');
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
    expect(screen.queryByText('Top up credits')).toBeNull();
    expect(await listStoredMessages(app)).toHaveLength(2);
  });

  test('a failed question survives a restart and can be retried', async () => {
    const app = await renderApp({ account: SUBSCRIBER });
    interceptNextRequest(app, isChatUrl, rejectRequest);
    await askQuestion(QUESTION);
    await screen.findByLabelText('Retry');

    await renderApp();
    await pressControl('Retry');

    await waitForBalance(9);
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
  });

  test('a turn that the server answered during an exit shows its answer after the restart', async () => {
    const app = await renderApp({ account: SUBSCRIBER });
    const { waitForServer, releaseReply } = delayNextReply(app);
    await askQuestion(QUESTION);
    await waitForServer();

    const restartedApp = await renderApp();
    releaseReply();

    await screen.findAllByTestId('diagram-card');
    expect(screen.queryByLabelText('Retry')).toBeNull();
    expect(countChatRequests(restartedApp)).toBe(0);
  });

  test('a turn that is still running on the server is awaited', async () => {
    const app = await renderApp({ account: SUBSCRIBER });
    const error = { status: 'ABORTED', message: 'Running', details: { code: 'turn_in_progress' } };
    interceptNextRequest(app, isChatUrl, async () => Response.json({ error }, { status: 409 }));
    await askQuestion(QUESTION);

    await waitForBalance(9);
    expect(countChatRequests(app)).toBe(2);
  });

  test('Edit moves a failed question back to the composer', async () => {
    const app = await renderApp({ account: SUBSCRIBER });
    interceptNextRequest(app, isChatUrl, rejectRequest);
    await askQuestion(QUESTION);
    await pressControl('Edit');

    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(QUESTION);
    expect(screen.getByText(STARTERS_HEADLINE)).toBeOnTheScreen();
  });

  test('a failed first question can be found again in the conversation list', async () => {
    const app = await renderApp({ account: SUBSCRIBER });
    interceptNextRequest(app, isChatUrl, rejectRequest);
    await askQuestion(QUESTION);
    await screen.findByLabelText('Retry');
    await pressControl('New conversation');
    await openConversation(QUESTION);

    expect(await screen.findByLabelText('Retry')).toBeEnabled();
  });

  test('a failed hands-free turn leaves no pending question', async () => {
    const app = await renderApp({ account: SUBSCRIBER });
    await waitForBalance(10);
    const { account } = app.scope.getInstance(createSessionStore).getState();
    const { sendTurn } = account.getInstance(createChatStore).getState();
    const result = await act(() => sendTurn({ audioRef: AUDIO_REF_PREFIX, isHandsFree: true }));

    expect(result).toMatchObject({ outcome: 'failed', error: { code: 'audio_invalid' } });
    expect(screen.getByText(STARTERS_HEADLINE)).toBeOnTheScreen();
  });

  test('the unanswered questions of a conversation that another device deleted return to the composer', async () => {
    const app = await renderAnswer();
    interceptNextRequest(app, isChatUrl, rejectRequest);
    await askQuestion('How do I play D?');
    await screen.findByLabelText('Retry');
    const [{ id }] = await listStoredConversations(app);
    await act(() => app.backend.deleteConversation(app.account.uid, id));
    await askQuestion('How do I play G?');

    await screen.findByText(STARTERS_HEADLINE);
    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(
      'How do I play D?\nHow do I play G?',
    );
  });
});

describe('answers', () => {
  test('an answer goes to its own conversation, unspoken, when another is on screen', async () => {
    const app = await renderApp({
      account: { ...SUBSCRIBER, conversations: { conversationCount: 1 } },
    });
    const { releaseReply } = delayNextReply(app);
    await askQuestion(QUESTION);
    await screen.findByText('Thinking…');
    await openConversation('Question 1 of conversation 1');
    await screen.findByText(/^Answer 1\./);
    releaseReply();
    await waitForBalance(9);

    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(app.audio.controls.spokenTexts).toEqual([]);
    await openConversation(QUESTION);
    const [answer] = await listStoredMessages(app);
    expect(await screen.findByText(answer.text)).toBeOnTheScreen();
  });

  test('an answer is spoken, a tap stops it, and a replay sends no request', async () => {
    const app = await renderAnswer();
    const { controls } = app.audio;
    const [answer] = await listStoredMessages(app);
    await pressControl('Stop reading');
    await waitFor(() => expect(controls.isSpeaking()).toBe(false));
    await pressControl('Read answer aloud');

    await waitFor(() =>
      expect(controls.spokenTexts).toEqual([answer.speechText, answer.speechText]),
    );
    expect(countChatRequests(app)).toBe(1);
  });

  test('leaving the tab stops the speech', async () => {
    const { audio } = await renderAnswer();
    await waitFor(() => expect(audio.controls.isSpeaking()).toBe(true));
    await pressControl('Settings');

    await waitFor(() => expect(audio.controls.isSpeaking()).toBe(false));
  });

  test('with voice replies off, only "Talk me through it" speaks', async () => {
    const preferences = { ...DEFAULT_PREFERENCES, voiceReplies: false };
    const { audio } = await renderAnswer({ ...SUBSCRIBER, preferences }, 'How do I play Em?');
    await pressControl('Talk me through it');

    await waitFor(() =>
      expect(audio.controls.spokenTexts).toEqual([expect.stringMatching(/finger, fret 2/)]),
    );
  });

  test('a failed report shows its error, and can be sent again', async () => {
    const app = await renderAnswer();
    interceptNextRequest(app, (url) => url.endsWith('/reportMessage'), rejectRequest);
    await pressControl('Report answer');
    await pressControl('It’s incorrect');
    await screen.findByText(/Can’t reach Fretside/);
    await pressControl('It’s incorrect');

    expect(await screen.findByText('Thanks. We’ll look into it.')).toBeOnTheScreen();
  });

  test('Undo deletes a remembered fact', async () => {
    const app = await renderAnswer(SUBSCRIBER, 'I have small hands');
    await pressControl('Undo remembering: Has small hands');

    await waitFor(() => expect(screen.queryByText('Remembered')).not.toBeOnTheScreen());
    expect(await listStoredMemoryItems(app)).toEqual([]);
  });

  test('the user is told when the memory is full', async () => {
    const memoryItems = Array.from(
      { length: MAX_MEMORY_ITEM_COUNT },
      (_, index) => `Fact ${index}`,
    );
    await renderAnswer({ ...SUBSCRIBER, conversations: { memoryItems } }, 'I have small hands');
    await pressControl('Review');

    await screen.findByText('50 of 50 facts');
    expect(screen.getByLabelText('Add a fact')).toBeDisabled();
  });
});
