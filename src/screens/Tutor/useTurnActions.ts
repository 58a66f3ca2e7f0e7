import { useNavigation } from '@react-navigation/native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { createPreferencesStore } from '@/stores/preferencesStore';
import { useAccountScope } from '@/stores/scopeContext';
import { createChatStore, type TurnResult } from '@/stores/tutor/chatStore';
import type { PendingTurn, TurnInput } from '@/stores/tutor/pendingTurn';
import { createTutorSpeechStore } from '@/stores/tutor/tutorSpeechStore';

/** Sends turns from the Tutor tab, and speaks an answer that arrives while it is on screen. */
export function useTurnActions() {
  const navigation = useNavigation();
  const account = useAccountScope();
  const chatStore = account.getInstance(createChatStore);
  const speechStore = account.app.getInstance(createTutorSpeechStore);

  async function presentResult(pendingResult: Promise<TurnResult>): Promise<TurnResult> {
    speechStore.getState().stopSpeech();
    // The keyboard would cover the answer's cards.
    Keyboard.dismiss();
    const result = await pendingResult;
    const isOnScreen =
      result.outcome === 'answered' &&
      !account.isDisposed &&
      navigation.isFocused() &&
      result.conversation.id === chatStore.getState().conversationId;
    if (!isOnScreen) return result;

    const { preferences } = account.app.getInstance(createPreferencesStore).getState().value;
    if (preferences.voiceReplies) void speechStore.getState().speakAnswer(result.assistantMessage);
    else AccessibilityInfo.announceForAccessibility(result.assistantMessage.speechText);
    return result;
  }

  /** Call the chat store's `checkCanSend` first. */
  function sendTurn(input: TurnInput): Promise<TurnResult> {
    return presentResult(chatStore.getState().sendTurn(input));
  }

  return {
    sendTurn,
    /** Sends a typed question if that is possible now, and returns whether it did. */
    sendText: (text: string): boolean => {
      const canSend = chatStore.getState().checkCanSend('text');
      if (canSend) void sendTurn({ text });
      return canSend;
    },
    retryTurn: (turn: PendingTurn) => void presentResult(chatStore.getState().retryTurn(turn)),
  };
}
