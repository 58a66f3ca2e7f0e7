import {
  hasTutorAccess,
  type Message,
  sumCredits,
  tryResolveDiagram,
  TURN_COSTS,
} from '@fretside/core';

import type { Blocker, Exchange, TurnOutcome } from '@/lib/handsFree/types';
import { i18n } from '@/locales/i18n';

import { createAccountStore } from '../accountStore';
import { getAudioCoordinator } from '../audioCoordinator';
import { createConnectivityStore } from '../connectivityStore';
import { isMetronomeRunning } from '../metronomeStore';
import { createPreferencesStore, getTutorSpelling } from '../preferencesStore';
import type { AccountScope } from '../scope';
import { createToastStore } from '../toastStore';
import { createChatStore } from '../tutor/chatStore';
import { createMessageLists } from '../tutor/messageLists';
import { createHandsFreeMachine, type HandsFreeMachine } from './handsFreeMachine';

/** Creates a machine that sends its turns to the open conversation, and follows the account. */
export function createAccountMachine(account: AccountScope): HandsFreeMachine {
  const { app } = account;
  const accountStore = account.getInstance(createAccountStore);
  const chatStore = account.getInstance(createChatStore);
  const connectivityStore = app.getInstance(createConnectivityStore);
  const preferencesStore = app.getInstance(createPreferencesStore);
  const getPreferences = () => preferencesStore.getState().value.preferences;

  function createExchange(question: Message, answer: Message): Exchange {
    const spelling = getTutorSpelling(getPreferences().preferFlats);
    return {
      question: question.text,
      answerText: answer.text,
      speechText: answer.speechText,
      cards: answer.diagrams.flatMap((spec) => tryResolveDiagram(spec, spelling) ?? []),
    };
  }

  /** The answer on the Tutor tab carries over, unless it is left from an earlier launch. */
  function getOpenExchange(): Exchange | null {
    const { conversationId, isRestoredConversation } = chatStore.getState();
    if (conversationId === null || isRestoredConversation) return null;
    const { items } = account.getInstance(createMessageLists).getList(conversationId).getState();
    const [answer, question] = items ?? [];
    return answer && question ? createExchange(question, answer) : null;
  }

  async function sendRecording(audioRef: string): Promise<TurnOutcome> {
    const result = await chatStore.getState().sendTurn({ audioRef, isHandsFree: true });
    if (result.outcome !== 'answered') return result;
    const exchange = createExchange(result.userMessage, result.assistantMessage);
    return { outcome: 'answered', exchange };
  }

  function getBlocker(): Blocker | null {
    const { profile } = accountStore.getState();
    if (!connectivityStore.getState().isOnline) return 'offline';
    if (!profile || !hasTutorAccess(profile.entitlement)) return 'planRequired';
    return sumCredits(profile.balance) < TURN_COSTS.voice ? 'outOfCredits' : null;
  }

  /** The metronome is silent while the microphone is open, so it would click only over answers. */
  function stopMetronome(): void {
    const { transport } = getAudioCoordinator(app);
    if (!isMetronomeRunning(transport.getState())) return;
    transport.stop();
    app.getInstance(createToastStore).getState().showToast(i18n.t('handsFree.metronomeStopped'));
  }

  const machine = createHandsFreeMachine({ app, sendRecording }, getOpenExchange());

  function reportConditions(): void {
    machine.dispatch({ type: 'blockerChanged', blocker: getBlocker() });
    machine.dispatch({
      type: 'voiceRepliesChanged',
      hasVoiceReplies: getPreferences().voiceReplies,
    });
  }

  function open(): () => void {
    stopMetronome();
    reportConditions();
    const cleanUps = [
      machine.open(),
      // After a refusal, the profile is stale until a refresh has replaced it.
      accountStore.subscribe(({ profile }, previous) => {
        if (profile !== previous.profile) reportConditions();
      }),
      connectivityStore.subscribe(reportConditions),
      preferencesStore.subscribe(reportConditions),
    ];
    return () => cleanUps.forEach((cleanUp) => cleanUp());
  }

  return { ...machine, open };
}
