import {
  AppError,
  MIN_SPEECH_SECONDS,
  MODEL_DEADLINE_SECONDS,
  type ChatRequest,
  type ChatResponse,
} from '@fretside/core';

import {
  refundTurn,
  reserveTurn,
  settleTurn,
  type Reservation,
  type TurnRequest,
} from '../credits/turns';
import { SECOND_MS } from '../runtime/durations';
import { describeError } from '../runtime/errorLogging';
import type { ServerContext } from '../runtime/serverContext';
import {
  getLiveConversation,
  listContextMessages,
  loadStoredTurn,
  storeTurn,
} from './conversationStore';
import { generateAnswer } from './generateAnswer';
import { getMemoryVersion, listMemoryItems } from './memory';
import type { TutorModels } from './model/types';
import { cleanTranscript, parseRecording, type ParsedRecording } from './recording';
import { matchVoiceCommand } from './voiceCommands';

export interface TutorServices extends TutorModels {
  /** The time for all the model requests of one turn. Defaults to `MODEL_DEADLINE_SECONDS`. */
  modelDeadlineMs?: number;
}

type TurnInput =
  | { kind: 'typed'; text: string }
  | ({ kind: 'spoken' | 'hands_free' } & ParsedRecording);

interface ReservedTurn extends TurnRequest {
  input: TurnInput;
  reservation: Reservation;
  memoryVersion: number;
}

function parseInput(request: ChatRequest): TurnInput {
  if ('text' in request) return { kind: 'typed', text: request.text };
  return {
    kind: request.isHandsFree ? 'hands_free' : 'spoken',
    ...parseRecording(request.audioRef),
  };
}

/** Logs the cause of a model failure, which the client must not see. */
async function awaitModel<Result>(
  { logger }: ServerContext,
  { uid, messageId }: TurnRequest,
  pendingResult: Promise<Result>,
): Promise<Result> {
  try {
    return await pendingResult;
  } catch (error) {
    logger.error('model_failed', { uid, messageId, ...describeError(error) });
    throw new AppError('tutor_unavailable', `The model failed in turn ${messageId}`);
  }
}

/** Settles the reservation if the outcome is `answered`, and otherwise leaves it open. */
async function runReservedTurn(
  context: ServerContext,
  services: TutorServices,
  turn: ReservedTurn,
): Promise<ChatResponse> {
  const { languageModel, transcriber } = services;
  const { uid, input } = turn;
  const signal = AbortSignal.timeout(
    services.modelDeadlineMs ?? MODEL_DEADLINE_SECONDS * SECOND_MS,
  );

  const transcribe = (wavFile: Buffer) =>
    awaitModel(context, turn, transcriber.transcribeRecording({ userId: uid, wavFile }, signal));
  const text =
    input.kind === 'typed' ? input.text : cleanTranscript(await transcribe(input.wavFile));
  if (text === '') return { outcome: 'no_speech' };
  const command = input.kind === 'hands_free' ? matchVoiceCommand(text) : null;
  if (command) return { outcome: 'command', command };

  const [history, memoryItems] = await Promise.all([
    listContextMessages(context, turn),
    listMemoryItems(context, uid),
  ]);
  const question = { text, input: input.kind, history, memoryItems };
  const answer = await awaitModel(context, turn, generateAnswer(languageModel, question, signal));
  if (answer === 'not_a_question') return { outcome: 'not_a_question' };

  const { value, balance } = await settleTurn(context, turn.reservation, (transaction) =>
    storeTurn(context, transaction, { ...turn, question: text, answer }),
  );
  return { outcome: 'answered', ...value, balance };
}

/** Runs one tutor turn. Only an `answered` outcome is stored and keeps its charge. */
export async function handleChat(
  context: ServerContext,
  services: TutorServices,
  uid: string,
  request: ChatRequest,
): Promise<ChatResponse> {
  const input = parseInput(request);
  if (input.kind !== 'typed' && input.durationSeconds < MIN_SPEECH_SECONDS) {
    return { outcome: 'no_speech' };
  }
  const { conversationId, messageId } = request;
  const inputMode = input.kind === 'typed' ? 'text' : 'voice';
  const turn: TurnRequest = { uid, conversationId, messageId, inputMode };

  // A deleted conversation is refused here, before any write.
  const [memoryVersion] = await Promise.all([
    getMemoryVersion(context, uid),
    getLiveConversation(context, turn),
  ]);
  const reserveResult = await reserveTurn(context, turn);
  if (reserveResult.state === 'settled') {
    const storedTurn = await loadStoredTurn(context, turn, reserveResult.storedResult);
    return { outcome: 'answered', ...storedTurn, balance: reserveResult.balance };
  }

  const { reservation } = reserveResult;
  try {
    const reservedTurn = { ...turn, input, reservation, memoryVersion };
    const response = await runReservedTurn(context, services, reservedTurn);
    if (response.outcome !== 'answered') {
      const cause = response.outcome === 'command' ? 'voiceCommand' : 'unchargedTurn';
      await refundTurn(context, reservation, cause);
    }
    return response;
  } catch (error) {
    await refundTurn(context, reservation, 'failedTurn');
    throw error;
  }
}
