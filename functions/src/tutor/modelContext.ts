import { tryResolveDiagram, type MemoryItem, type Message } from '@fretside/core';

import { summarizeCard } from './cardSummary';
import type { ModelMessage } from './model/types';
import { SYSTEM_PROMPT } from './systemPrompt';

export type QuestionInput = 'typed' | 'spoken' | 'hands_free';

export interface TutorQuestion {
  text: string;
  input: QuestionInput;
  /** The latest stored messages, oldest first. */
  history: readonly Pick<Message, 'role' | 'text' | 'diagrams'>[];
  memoryItems: readonly Pick<MemoryItem, 'text'>[];
}

/** The JSON of the latest user message, which the system prompt describes. */
export interface QuestionPayload {
  rememberedFacts: string[];
  input: QuestionInput;
  message: string;
}

/** Matches the summary line that follows an earlier answer, which models sometimes imitate. */
export const CARD_SUMMARY_LINE = /\[Cards?:([^\]]*)\]?/g;

function toModelMessage({ role, text, diagrams }: TutorQuestion['history'][number]): ModelMessage {
  const summaries = diagrams.flatMap((spec) => {
    const diagram = tryResolveDiagram(spec);
    return diagram ? [summarizeCard(diagram)] : [];
  });
  return {
    role,
    content: summaries.length > 0 ? `${text}\n[Cards: ${summaries.join('; ')}]` : text,
  };
}

/** Builds the first request's messages. Earlier tool calls are never replayed. */
export function buildModelMessages(question: TutorQuestion): ModelMessage[] {
  const payload: QuestionPayload = {
    rememberedFacts: question.memoryItems.map(({ text }) => text),
    input: question.input,
    message: question.text,
  };
  return [
    { role: 'system', content: SYSTEM_PROMPT },
    ...question.history.map(toModelMessage),
    { role: 'user', content: JSON.stringify(payload) },
  ];
}
