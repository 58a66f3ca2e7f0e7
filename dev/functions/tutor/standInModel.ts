import type {
  LanguageModel,
  ModelMessage,
  ModelReply,
} from '../../../functions/src/tutor/model/types';
import { CARD_SUMMARY_LINE, type QuestionPayload } from '../../../functions/src/tutor/modelContext';
import type { ToolResult } from '../../../functions/src/tutor/tools/toolSession';
import { writeAnswer } from './answerTemplates';
import { parseCardSummary } from './questionParser';
import { planTurn } from './toolRules';

function listContents(messages: ModelMessage[], role: ModelMessage['role']): string[] {
  return messages.flatMap((message) =>
    message.role === role && typeof message.content === 'string' ? [message.content] : [],
  );
}

function createRuleBasedReply(messages: ModelMessage[]): ModelReply {
  const payloadJson = listContents(messages, 'user').findLast((content) => content.startsWith('{'));
  const summaryLines = [
    ...listContents(messages, 'assistant').join('\n').matchAll(CARD_SUMMARY_LINE),
  ];
  const lastSummary = summaryLines.at(-1)?.[1]?.split('; ')[0];
  const { calls, answer } = planTurn(
    JSON.parse(payloadJson ?? '') as QuestionPayload,
    lastSummary === undefined ? undefined : parseCardSummary(lastSummary),
  );

  const results = listContents(messages, 'tool').map((json) => JSON.parse(json) as ToolResult);
  if (results.length > 0) return { text: answer ?? writeAnswer(calls, results), toolCalls: [] };
  return {
    text: '',
    toolCalls: calls.map(({ name, toolArguments }, index) => ({
      id: `call_${index}`,
      type: 'function',
      function: { name, arguments: JSON.stringify(toolArguments) },
    })),
  };
}

/** Keyword rules and answer templates that speak the real model's protocol. It understands nothing. */
export const standInModel: LanguageModel = {
  createReply: ({ messages }) => Promise.resolve(createRuleBasedReply(messages)),
};
