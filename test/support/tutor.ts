import { act, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl } from './interactions';

export const COMPOSER_LABEL = 'Your question';

export async function askQuestion(text) {
  await enterText(COMPOSER_LABEL, text);
  await pressControl('Send');
}

export const getBalanceLabel = (creditCount) => new RegExp(`^${creditCount} credits?\\. Top up$`);

/** Also waits for a running turn, since an account read during it shows the reserved balance. */
export function waitForBalance(creditCount) {
  return waitFor(() => {
    const balance = screen.queryByLabelText(getBalanceLabel(creditCount));
    if (!balance) throw new Error(`No balance of ${creditCount} credits is shown`);
    if (screen.queryByText('Thinking…')) throw new Error('A turn is still running');
    return balance;
  });
}

export async function openConversation(title) {
  await pressControl('Past conversations');
  await pressControl(title);
}

export const isChatUrl = (url) => url.endsWith('/chat');

export function countChatRequests(app) {
  return app.network.requestUrls.filter(isChatUrl).length;
}

/**
 * Routes the next request that `isMatch` accepts through `handleRequest`, which gets a function
 * that sends it.
 */
export function interceptNextRequest({ network }, isMatch, handleRequest) {
  const { sendRequest } = network;
  let hasIntercepted = false;
  network.sendRequest = (url, options) => {
    if (hasIntercepted || !isMatch(String(url))) return sendRequest(url, options);
    hasIntercepted = true;
    return handleRequest(() => sendRequest(url, options));
  };
}

export const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));

/** Lets the server answer the next matching request, and keeps the reply until it is released. */
export function delayNextReply(app, isMatch = isChatUrl) {
  let releaseReply;
  const release = new Promise((resolve) => (releaseReply = resolve));
  const serverAnswer = new Promise((resolve) => {
    interceptNextRequest(app, isMatch, async (sendRequest) => {
      const response = await sendRequest();
      resolve();
      await release;
      return response;
    });
  });
  return { waitForServer: () => act(() => serverAnswer), releaseReply };
}

export function dropNextReply(app) {
  interceptNextRequest(app, isChatUrl, (sendRequest) => sendRequest().then(rejectRequest));
}

export function listStoredConversations({ backend, account }) {
  return backend.listConversations(account.uid);
}

/** Returns the first page of every conversation, newest first. */
export async function listStoredMessages(app) {
  const conversations = await listStoredConversations(app);
  const readPage = ({ id }) => app.backend.listMessages(app.account.uid, id);
  return (await Promise.all(conversations.map(readPage))).flat();
}

export function listStoredMemoryItems({ backend, account }) {
  return backend.listMemoryItems(account.uid);
}
