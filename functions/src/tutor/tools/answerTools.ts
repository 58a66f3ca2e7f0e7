import { memoryTextSchema } from '@fretside/core';
import * as z from 'zod';

import { removeFretClaims } from '../fretClaims';
import type { TutorQuestion } from '../modelContext';
import { collapseWhitespace, normalizeWords, toPlainText } from '../plainText';
import { defineTool, ToolCallError } from './defineTool';

const NO_CARD_REASONS = ['pain', 'gear', 'off_topic', 'memory', 'not_a_question'] as const;
export type NoCardReason = (typeof NO_CARD_REASONS)[number];

export const noCardTool = defineTool(
  'answer_without_card',
  'Declares why no card fits this answer.',
  z.object({
    reason: z
      .enum(NO_CARD_REASONS)
      .describe(
        'pain: pain or soreness. gear: equipment, tuning, posture or practice habits. memory: the student only tells or asks about themselves. off_topic: small talk, other subjects, or what you cannot do. not_a_question: hands_free words not meant for you',
      ),
  }),
  ({ reason }, question: TutorQuestion): NoCardReason => {
    if (reason === 'not_a_question' && question.input !== 'hands_free') {
      throw new ToolCallError('not_a_question applies only to hands_free input');
    }
    return reason;
  },
);

export const memoryTool = defineTool(
  'remember_fact',
  'Saves one lasting fact about the student for future conversations.',
  z.object({
    fact: memoryTextSchema.describe('A short note without a subject: "Has small hands"'),
    quote: z.string().describe('The exact words of the latest message that state the fact'),
  }),
  ({ fact, quote }, question: TutorQuestion): string => {
    // Without this check, a model could restore a cleared fact from the conversation's history.
    const quotedWords = normalizeWords(quote);
    if (quotedWords === '' || !normalizeWords(question.text).includes(quotedWords)) {
      throw new ToolCallError('quote is not part of the latest message');
    }
    const text = collapseWhitespace(removeFretClaims(toPlainText(fact), []));
    if (text === '') throw new ToolCallError('fact must be plain words without fret numbers');
    return text;
  },
);
