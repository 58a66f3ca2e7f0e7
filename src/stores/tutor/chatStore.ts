import {
  AppError,
  type ChatResponse,
  getErrorCode,
  type Message,
  sumCredits,
  TURN_COSTS,
} from '@fretside/core';
import { createStore } from 'zustand';

import { i18n } from '@/locales/i18n';

import { createAccountStore } from '../accountStore';
import { createConnectivityStore, subscribeToResume } from '../connectivityStore';
import type { AccountScope } from '../scope';
import { createAccountStoreHook } from '../scopeContext';
import { createToastStore } from '../toastStore';
import { createTopUpStore } from '../topUpStore';
import { restoreChat, type StoredChatState } from './chatPersistence';
import { createConversationList } from './conversationList';
import { createMemoryList } from './memoryList';
import { createMessageLists } from './messageLists';
import type { PendingTurn, TurnInput } from './pendingTurn';
import { requestAnswer } from './requestAnswer';
import { createTutorSpeechStore } from './tutorSpeechStore';

export type TurnResult = ChatResponse | { outcome: 'failed'; error: unknown };

interface ChatState extends StoredChatState {
  /** The answers of this launch that could not save a fact. */
  memoryFullMessageIds: string[];
  setDraft: (draft: string) => void;
  /** Adds a line, unless the draft already has that text. */
  appendToDraft: (text: string) => void;
  /** Null starts a new conversation. */
  openConversation: (conversationId: string | null) => void;
  /** Rejects with an `AppError`, and then changes nothing. */
  deleteConversation: (conversationId: string) => Promise<void>;
  /** False offline, during another turn, and without enough credits, which opens the top-up sheet. */
  checkCanSend: (inputMode: Message['inputMode']) => boolean;
  /**
   * Sends a turn in the conversation on screen, and never rejects. Call `checkCanSend` first.
   * A failure stays in `pendingTurns` for a retry, except in hands-free mode. It speaks nothing.
   */
  sendTurn: (input: TurnInput) => Promise<TurnResult>;
  /** Needs no credits if the first attempt was answered and only its reply was lost. */
  retryTurn: (turn: PendingTurn) => Promise<TurnResult>;
  /** Removes a pending turn, and appends its text to the draft. */
  withdrawTurn: (turn: PendingTurn) => void;
}

/** True while the conversation on screen is waiting for an answer. */
export function selectIsSending({ pendingTurns, conversationId }: ChatState): boolean {
  return pendingTurns.some((turn) => turn.conversationId === conversationId && turn.error === null);
}

export function createChatStore(account: AccountScope) {
  const { backend, createUuid } = account.app.services;
  const accountStore = account.getInstance(createAccountStore);
  const conversations = account.getInstance(createConversationList);
  const messageLists = account.getInstance(createMessageLists);
  const { openTopUp } = account.getInstance(createTopUpStore).getState();

  const store = createStore<ChatState>((set, get) => ({
    isRestoring: true,
    conversationId: null,
    isRestoredConversation: false,
    pendingTurns: [],
    memoryFullMessageIds: [],
    draft: '',
    setDraft: (draft) => set({ draft }),
    appendToDraft(text) {
      const { draft } = get();
      if (!draft.includes(text)) set({ draft: `${draft.trimEnd()}\n${text}`.trimStart() });
    },
    openConversation(conversationId) {
      account.app.getInstance(createTutorSpeechStore).getState().stopSpeech();
      set({ conversationId, isRestoredConversation: false });
      refreshMessages();
    },
    async deleteConversation(conversationId) {
      await backend.deleteConversation(account.userId, conversationId).catch((error: unknown) => {
        if (getErrorCode(error) !== 'conversation_not_found') throw error;
      });
      removeConversation(conversationId);
    },
    checkCanSend(inputMode) {
      const { isOnline } = account.app.getInstance(createConnectivityStore).getState();
      const { profile } = accountStore.getState();
      if (!isOnline || !profile || selectIsSending(get())) return false;
      const hasEnoughCredits = sumCredits(profile.balance) >= TURN_COSTS[inputMode];
      if (!hasEnoughCredits) openTopUp(inputMode);
      return hasEnoughCredits;
    },
    sendTurn(input) {
      const conversationId = get().conversationId ?? createUuid();
      if (get().conversationId === null) messageLists.addMessages(conversationId, []);
      set({ conversationId });
      return runTurn({ conversationId, messageId: createUuid(), input }, { isRetry: false });
    },
    async retryTurn(turn) {
      if (!selectIsSending(get())) return runTurn(turn, { isRetry: true });
      const error = new AppError('turn_in_progress', 'Another turn is being sent');
      return { outcome: 'failed', error };
    },
    withdrawTurn(turn) {
      if ('text' in turn.input) get().appendToDraft(turn.input.text);
      removeTurn(turn);
    },
  }));

  function refreshMessages(): void {
    const { conversationId } = store.getState();
    if (conversationId !== null) void messageLists.getList(conversationId).getState().refresh();
  }

  function findTurn(messageId: string): PendingTurn | undefined {
    return store.getState().pendingTurns.find((turn) => turn.messageId === messageId);
  }

  function removeTurn({ messageId }: Pick<PendingTurn, 'messageId'>): void {
    store.setState(({ pendingTurns }) => ({
      pendingTurns: pendingTurns.filter((turn) => turn.messageId !== messageId),
    }));
  }

  function putTurn(turn: PendingTurn): void {
    store.setState(({ pendingTurns }) => ({
      pendingTurns: [...pendingTurns.filter(({ messageId }) => messageId !== turn.messageId), turn],
    }));
  }

  function removeConversation(removedId: string): void {
    store.setState(({ conversationId, pendingTurns }) => ({
      conversationId: conversationId === removedId ? null : conversationId,
      pendingTurns: pendingTurns.filter((turn) => turn.conversationId !== removedId),
    }));
    conversations.removeConversation(removedId);
    messageLists.removeList(removedId);
  }

  async function runTurn(
    {
      conversationId,
      messageId,
      input,
    }: Pick<PendingTurn, 'conversationId' | 'messageId' | 'input'>,
    { isRetry }: { isRetry: boolean },
  ): Promise<TurnResult> {
    const newestMessage = messageLists.getList(conversationId).getState().items?.[0];
    const turn: PendingTurn = {
      conversationId,
      messageId,
      input,
      previousSequenceNumber: newestMessage?.sequenceNumber ?? -1,
      createdAt: Date.now(),
      error: null,
    };
    putTurn(turn);
    store.setState({ isRestoredConversation: false });
    try {
      const response = await requestAnswer(account, { conversationId, messageId, ...input });
      if (response.outcome === 'answered') applyAnswer(response);
      else accountStore.getState().refreshIfReadSince(turn.createdAt);
      removeTurn(turn);
      return response;
    } catch (error) {
      if (!account.isDisposed) applyFailure({ ...turn, error }, isRetry);
      return { outcome: 'failed', error };
    }
  }

  function applyAnswer(response: Extract<ChatResponse, { outcome: 'answered' }>): void {
    const { conversation, userMessage, assistantMessage } = response;
    accountStore.getState().setBalance(response.balance);
    for (const item of response.savedMemoryItems)
      account.getInstance(createMemoryList).putItem(item);
    // The user deleted the conversation while the reply was on its way.
    if (messageLists.isRemoved(conversation.id)) return;
    if (response.isMemoryFull) {
      store.setState(({ memoryFullMessageIds }) => ({
        memoryFullMessageIds: [...memoryFullMessageIds, assistantMessage.id],
      }));
    }
    conversations.putConversation(conversation);
    messageLists.addMessages(conversation.id, [assistantMessage, userMessage]);
  }

  function applyFailure(turn: PendingTurn, isRetry: boolean): void {
    // A refusal means that the profile is stale, and a lost reply may have been charged.
    void accountStore.getState().refreshAccount();
    if (!findTurn(turn.messageId)) return;

    const errorCode = getErrorCode(turn.error);
    const { conversationId, draft, pendingTurns, withdrawTurn } = store.getState();
    const isTyped = 'text' in turn.input;
    const isOnScreen = turn.conversationId === conversationId;
    if (errorCode === 'insufficient_credits') openTopUp(isTyped ? 'text' : 'voice');
    const isDraftRestored =
      errorCode === 'insufficient_credits' && isTyped && isOnScreen && !isRetry && draft === '';

    if (errorCode === 'conversation_not_found') {
      // Its other unanswered questions go with the conversation, so their text returns too.
      pendingTurns
        .filter((other) => other.conversationId === turn.conversationId)
        .forEach(withdrawTurn);
      removeConversation(turn.conversationId);
      account.app
        .getInstance(createToastStore)
        .getState()
        .showToast(i18n.t('chat.conversationDeleted'));
    } else if (isDraftRestored || ('audioRef' in turn.input && turn.input.isHandsFree)) {
      withdrawTurn(turn);
    } else {
      putTurn(turn);
    }
  }

  /** Drops each failed turn that a loaded page shows to have been answered. */
  function removeAnsweredTurns(messages: Message[]): void {
    for (const { id } of messages) {
      if (findTurn(id)?.error) removeTurn({ messageId: id });
    }
  }

  messageLists.addListener(removeAnsweredTurns);
  account.onDispose(subscribeToResume(account.app, refreshMessages));
  void restoreChat(account, store).then(refreshMessages);
  // Loaded ahead, so that the list is on the device before the first time offline.
  void conversations.list.getState().refresh();

  return store;
}

export const useChatStore = createAccountStoreHook(createChatStore);
