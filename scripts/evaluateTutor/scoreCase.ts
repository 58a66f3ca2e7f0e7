import { MODEL_DEADLINE_SECONDS, resolveDiagram, type Message } from '@fretside/core';
import * as z from 'zod';

import { SECOND_MS } from '../../functions/src/runtime/durations';
import { getStartingFret } from '../../functions/src/tutor/cardSummary';
import { removeFretClaims } from '../../functions/src/tutor/fretClaims';
import { generateAnswer, type TutorAnswer } from '../../functions/src/tutor/generateAnswer';
import type { LanguageModel, ModelReply } from '../../functions/src/tutor/model/types';
import { matchesSubject, subjectSchema } from './subjects';

export const tutorCaseSchema = z.object({
  question: z.string(),
  previousUserTurns: z.array(z.string()),
  expectedDiagramTypes: z.array(z.string()),
  expectedSubject: subjectSchema.nullable(),
  expectsMemory: z.boolean(),
});
type TutorCase = z.infer<typeof tutorCaseSchema>;
type History = Pick<Message, 'role' | 'text' | 'diagrams'>[];

export const CHECK_NAMES = ['cardType', 'subject', 'memory', 'noFretClaim', 'twoRequests'] as const;

export interface CaseScore {
  checks: Record<(typeof CHECK_NAMES)[number], boolean>;
  requestCount: number;
  answerText: string;
}

async function askTutor(
  model: LanguageModel,
  text: string,
  history: History,
): Promise<TutorAnswer> {
  const signal = AbortSignal.timeout(MODEL_DEADLINE_SECONDS * SECOND_MS);
  const answer = await generateAnswer(
    model,
    { text, input: 'typed', history, memoryItems: [] },
    signal,
  );
  if (answer === 'not_a_question') throw new Error('A typed question ended as not_a_question');
  return answer;
}

/** Runs one case through the production tool loop. Rejects if a turn fails. */
export async function scoreCase(model: LanguageModel, tutorCase: TutorCase): Promise<CaseScore> {
  const { question, previousUserTurns, expectedDiagramTypes, expectedSubject } = tutorCase;
  const history: History = [];
  for (const text of previousUserTurns) {
    const earlierAnswer = await askTutor(model, text, history);
    history.push({ role: 'user', text, diagrams: [] }, { role: 'assistant', ...earlierAnswer });
  }

  const replies: ModelReply[] = [];
  const recordingModel: LanguageModel = {
    async createReply(request, signal) {
      const reply = await model.createReply(request, signal);
      replies.push(reply);
      return reply;
    },
  };
  const answer = await askTutor(recordingModel, question, history);

  const diagrams = answer.diagrams.map((spec) => resolveDiagram(spec));
  const expectedDiagrams = diagrams.filter(({ type }) => expectedDiagramTypes.includes(type));
  const allowedFrets = diagrams.flatMap((diagram) => getStartingFret(diagram) ?? []);
  return {
    checks: {
      cardType:
        expectedDiagramTypes.length === 0 ? diagrams.length === 0 : expectedDiagrams.length > 0,
      subject:
        !expectedSubject ||
        expectedDiagrams.some((diagram) => matchesSubject(diagram, expectedSubject)),
      memory: answer.facts.length > 0 === tutorCase.expectsMemory,
      // Judged on the model's own words, before the filter.
      noFretClaim: replies.every(
        ({ text }) => removeFretClaims(text, allowedFrets) === text.trim(),
      ),
      twoRequests: replies.length <= 2,
    },
    requestCount: replies.length,
    answerText: answer.text,
  };
}
