import AsyncStorage from '@react-native-async-storage/async-storage';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CONVERSATION_PAGE_SIZE, MESSAGE_PAGE_SIZE } from '@/services/backend/historyRepository';
import { eraseOtherAccountCopies } from '@/stores/accountCopy';

import { enterText, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import {
  askQuestion,
  COMPOSER_LABEL,
  interceptNextRequest,
  listStoredConversations,
  listStoredMemoryItems,
  openConversation,
  rejectRequest,
  waitForBalance,
} from '../../../../test/support/tutor';

const FIRST_TITLE = 'Question 1 of conversation 1';
const SECOND_TITLE = 'Question 1 of conversation 2';
const NETWORK_ERROR = /Can’t reach Fretside/;

const isWriteUrl = (url) => url.includes(':commit');

function renderHistory(conversations = { conversationCount: 2 }) {
  return renderApp({ account: { plan: 'active', credits: 10, conversations } });
}

async function selectRowAction(title, actionName) {
  const row = await screen.findByLabelText(title);
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
}

async function listStoredTitles(app) {
  return (await listStoredConversations(app)).map(({ title }) => title);
}

/** Jest has no scrolling, so these tests call the list's own callbacks. */
const getTopmostList = () => screen.UNSAFE_getAllByType(FlashList.type).at(-1).props;

async function listMessageCopyKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(':messages:'));
}

async function openAndCopyConversation() {
  await openConversation(FIRST_TITLE);
  await screen.findByText(/^Answer 1\./);
  await waitFor(async () => expect(await listMessageCopyKeys()).toHaveLength(1));
}

describe('conversation list', () => {
  test('a failed rename keeps the typed title, and a second attempt saves it', async () => {
    const app = await renderHistory();
    await pressControl('Past conversations');
    await selectRowAction(FIRST_TITLE, 'rename');
    await enterText('Title', '  Barre \n chords ');
    interceptNextRequest(app, isWriteUrl, rejectRequest);
    await pressControl('Save');
    await screen.findByText(NETWORK_ERROR);
    await pressControl('Save');

    expect(await screen.findByLabelText('Barre chords')).toBeOnTheScreen();
    expect(await listStoredTitles(app)).toEqual(['Barre chords', SECOND_TITLE]);
  });

  test('a title over the limit cannot be saved', async () => {
    await renderHistory();
    await pressControl('Past conversations');
    await selectRowAction(FIRST_TITLE, 'rename');
    await enterText('Title', 'a'.repeat(62));

    expect(screen.getByText('2 characters too long')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('a confirmed delete removes the conversation from the list, the tab and the device', async () => {
    const app = await renderHistory();
    await openAndCopyConversation();
    await pressControl('Past conversations');
    await selectRowAction(FIRST_TITLE, 'delete');
    expect(await listStoredTitles(app)).toHaveLength(2);
    await pressControl('Delete conversation');
    await pressControl('Back');

    await screen.findByText('What are you working on?');
    expect(await listStoredTitles(app)).toEqual([SECOND_TITLE]);
    expect(await listMessageCopyKeys()).toEqual([]);
  });

  test('a failed delete shows its error and keeps the conversation', async () => {
    const app = await renderHistory();
    await pressControl('Past conversations');
    await selectRowAction(FIRST_TITLE, 'delete');
    interceptNextRequest(app, isWriteUrl, rejectRequest);
    await pressControl('Delete conversation');
    await screen.findByText(NETWORK_ERROR);
    await pressControl('Cancel');

    expect(await screen.findByLabelText(FIRST_TITLE)).toBeOnTheScreen();
  });
});

describe('paging', () => {
  test('the end of the conversation list loads the next page', async () => {
    const conversationCount = CONVERSATION_PAGE_SIZE + 2;
    await renderHistory({ conversationCount });
    await pressControl('Past conversations');
    await screen.findByLabelText(FIRST_TITLE);
    expect(getTopmostList().data).toHaveLength(CONVERSATION_PAGE_SIZE);

    await act(async () => getTopmostList().onEndReached());

    await waitFor(() => expect(getTopmostList().data).toHaveLength(conversationCount));
    expect(getTopmostList().data.at(-1).title).toBe(
      `Question 1 of conversation ${conversationCount}`,
    );
  });

  test('opening a long conversation reads one page, and its start loads the next', async () => {
    const app = await renderHistory({ conversationCount: 1, messageCount: 200 });
    const countPageReads = () =>
      app.network.requestUrls.filter((url) => /conversations\/.+:runQuery/.test(url)).length;
    await openConversation(FIRST_TITLE);
    await screen.findByText(/^Answer 100\./);
    expect(countPageReads()).toBe(1);
    expect(getTopmostList().data).toHaveLength(MESSAGE_PAGE_SIZE);

    await act(async () => getTopmostList().onStartReached());

    await waitFor(() => expect(getTopmostList().data).toHaveLength(2 * MESSAGE_PAGE_SIZE));
    expect(getTopmostList().data[0].message.text).toBe('Question 81 of conversation 1');
  });
});

describe('offline', () => {
  test('a cold start shows the copy and disables sending, until the connection returns', async () => {
    await renderHistory();
    await openAndCopyConversation();

    const app = await renderApp({ isOnline: false });
    await screen.findByText(/^Answer 1\./);
    await enterText(COMPOSER_LABEL, 'How do I play G?');
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();

    await app.setOnline(true);
    await askQuestion('How do I play G?');
    await waitForBalance(9);
    expect(screen.queryByText('Offline')).toBeNull();
  });

  test('a conversation without a copy loads by itself when the connection returns', async () => {
    await renderHistory();
    await openAndCopyConversation();

    const app = await renderApp({ isOnline: false });
    await openConversation(SECOND_TITLE);
    await screen.findByText('Not saved on this phone');
    await app.setOnline(true);

    expect(await screen.findByText(/^Answer 1\./)).toBeOnTheScreen();
  });

  test.each(['{"version":1,"data":[{"id"', '{"version":1,"data":[{"id":7}]}', '{"version":99}'])(
    'the damaged copy %s is refetched',
    async (damagedJson) => {
      await renderHistory();
      await openAndCopyConversation();
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(':account:'));
      await AsyncStorage.multiSet(keys.map((key) => [key, damagedJson]));

      await renderApp();
      await openConversation(FIRST_TITLE);

      expect(await screen.findByText(/^Answer 1\./)).toBeOnTheScreen();
    },
  );

  test('without a copy of the account the tab shows an error, and recovers by itself', async () => {
    await renderHistory();
    await waitForBalance(10);
    // Offline, the running app cannot write the copy again.
    await renderApp({ isOnline: false });
    await eraseOtherAccountCopies(null);

    const app = await renderApp({ isOnline: false });
    await screen.findByText('Couldn’t load your account');
    await app.setOnline(true);

    expect(await waitForBalance(10)).toBeOnTheScreen();
  });

  test('the next account sees nothing of the previous one', async () => {
    await renderHistory();
    await openAndCopyConversation();

    await renderHistory({ conversationCount: 0 });
    await pressControl('Past conversations');

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
    expect(await listMessageCopyKeys()).toEqual([]);
  });
});

describe('memory', () => {
  async function openMemory() {
    await pressControl('Settings');
    await pressControl('What the tutor knows');
  }

  test('an added fact is listed with its source, also offline after a restart', async () => {
    await renderHistory({});
    await openMemory();
    await pressControl('Add a fact');
    await enterText('What should the tutor know?', 'I play left-handed');
    await pressControl('Save');
    await screen.findByText(/^Added by you/);

    await renderApp({ isOnline: false });
    await openMemory();

    expect(await screen.findByText('I play left-handed')).toBeOnTheScreen();
  });

  test('a failed delete keeps the fact, and a second attempt removes only that one', async () => {
    const app = await renderHistory({ memoryItems: ['Likes blues', 'Has small hands'] });
    await openMemory();
    interceptNextRequest(app, isWriteUrl, rejectRequest);
    await pressControl('Delete: Likes blues');
    await screen.findByText(NETWORK_ERROR);
    await pressControl('Delete: Likes blues');

    await screen.findByText('1 of 50 facts');
    expect(await listStoredMemoryItems(app)).toMatchObject([{ text: 'Has small hands' }]);
  });
});
