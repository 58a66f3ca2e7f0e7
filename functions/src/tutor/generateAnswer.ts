import { AppError, MAX_MESSAGE_LENGTH, toSpeechText, type DiagramSpec } from '@fretside/core';

import { getStartingFret } from './cardSummary';
import { removeFretClaims } from './fretClaims';
import type { LanguageModel, ModelMessage, ModelRequest } from './model/types';
import { buildModelMessages, CARD_SUMMARY_LINE, type TutorQuestion } from './modelContext';
import { toPlainText, truncateText } from './plainText';
import { MISSING_ANSWER_REMINDER, MISSING_TOOL_CALL_REMINDER } from './systemPrompt';
import { TOOL_DEFINITIONS, ToolSession } from './tools/toolSession';

const MAX_MODEL_REQUEST_COUNT = 3;

/** Bounds the work that a runaway reply can cause. A reasoning block can precede the answer. */
const MAX_MODEL_OUTPUT_LENGTH = 20_000;

const DROPPED_CARD_NOTE = ' (diagram unavailable)';

export interface TutorAnswer {
  text: string;
  speechText: string;
  diagrams: DiagramSpec[];
  /** Facts that the model proposed for the memory. */
  facts: readonly string[];
}

function getToolChoice(session: ToolSession, requestCount: number): ModelRequest['toolChoice'] {
  if (requestCount === MAX_MODEL_REQUEST_COUNT) return 'none';
  return session.isReadyForAnswer ? 'auto' : 'required';
}

/** Returns null if no words are left once markup and fret claims are removed. */
function composeAnswer(modelOutput: string, session: ToolSession): TutorAnswer | null {
  const plainText = toPlainText(
    modelOutput.slice(0, MAX_MODEL_OUTPUT_LENGTH).replace(CARD_SUMMARY_LINE, ''),
  );
  const groundedText = removeFretClaims(
    truncateText(plainText, MAX_MESSAGE_LENGTH - DROPPED_CARD_NOTE.length),
    session.cards.flatMap(({ diagram }) => getStartingFret(diagram) ?? []),
  );
  if (!/\p{L}/u.test(groundedText)) return null;
  const text = session.hasDroppedCard ? groundedText + DROPPED_CARD_NOTE : groundedText;
  return {
    text,
    speechText: toSpeechText(text),
    diagrams: session.cards.map(({ spec }) => spec),
    facts: session.facts,
  };
}

/**
 * Runs the tool loop of one turn: two model requests as a rule, three at most.
 * Throws `tutor_unavailable` if they yield no grounded answer.
 */
export async function generateAnswer(
  languageModel: LanguageModel,
  question: TutorQuestion,
  signal: AbortSignal,
): Promise<TutorAnswer | 'not_a_question'> {
  const session = new ToolSession(question);
  const messages: ModelMessage[] = buildModelMessages(question);

  for (let requestCount = 1; requestCount <= MAX_MODEL_REQUEST_COUNT; requestCount++) {
    const toolChoice = getToolChoice(session, requestCount);
    const { text, toolCalls } = await languageModel.createReply(
      { messages: [...messages], tools: TOOL_DEFINITIONS, toolChoice },
      signal,
    );

    if (toolCalls.length > 0) {
      // Gemini rejects both null and "" as the content beside tool calls.
      const content = text.trim() === '' ? {} : { content: text };
      messages.push({ role: 'assistant', ...content, tool_calls: toolCalls });
      messages.push(...session.runCalls(toolCalls));
      if (session.isNotAQuestion) return 'not_a_question';
    } else if (session.isReadyForAnswer) {
      const answer = composeAnswer(text, session);
      if (answer) return answer;
      messages.push({ role: 'user', content: MISSING_ANSWER_REMINDER });
    } else {
      messages.push({ role: 'user', content: MISSING_TOOL_CALL_REMINDER });
    }
  }
  throw new AppError(
    'tutor_unavailable',
    `No answer after ${MAX_MODEL_REQUEST_COUNT} model requests`,
  );
}
