import { isDeepStrictEqual } from 'node:util';

import {
  diagramSpecSchema,
  MAX_CARD_COUNT,
  tryResolveDiagram,
  type DiagramSpec,
  type ResolvedDiagram,
} from '@fretside/core';

import { summarizeCard } from '../cardSummary';
import { getMemoryAdmission } from '../memory';
import type { ModelMessage, ToolCall, ToolDefinition } from '../model/types';
import type { TutorQuestion } from '../modelContext';
import { memoryTool, noCardTool, type NoCardReason } from './answerTools';
import { ToolCallError } from './defineTool';
import { DIAGRAM_TOOLS } from './diagramTools';

export const TOOL_DEFINITIONS: ToolDefinition[] = [...DIAGRAM_TOOLS, memoryTool, noCardTool].map(
  ({ definition }) => definition,
);

interface Card {
  spec: DiagramSpec;
  diagram: ResolvedDiagram;
}

/** The JSON that the model reads after a call. */
export interface ToolResult {
  cards?: string[];
  status?: string;
  error?: string;
}

const MEMORY_STATUSES = {
  accepted: 'Saved',
  duplicate: 'Already known',
  full: 'Not saved: memory is full. The student can remove items in Settings',
};

function findDiagramTool(name: string) {
  return DIAGRAM_TOOLS.find(({ definition }) => definition.function.name === name);
}

function resolveCard(spec: DiagramSpec): Card {
  const diagram = diagramSpecSchema.safeParse(spec).success ? tryResolveDiagram(spec) : null;
  if (!diagram) throw new ToolCallError(`No ${spec.type} diagram exists for these arguments`);
  return { spec, diagram };
}

/** Runs the tool calls of one turn and collects their effects. It writes nothing. */
export class ToolSession {
  readonly #question: TutorQuestion;
  #cards: Card[] = [];
  #facts: string[] = [];
  #reasons = new Set<NoCardReason>();
  #hasDroppedCard = false;

  constructor(question: TutorQuestion) {
    this.#question = question;
  }

  /** An answer about pain invites no playing and keeps no health record. */
  get cards(): readonly Card[] {
    return this.#reasons.has('pain') ? [] : this.#cards;
  }

  get facts(): readonly string[] {
    return this.#reasons.has('pain') ? [] : this.#facts;
  }

  /** True if a diagram call failed and no later round replaced it. */
  get hasDroppedCard(): boolean {
    return this.#hasDroppedCard;
  }

  /** True once the model has asked for a card or given a reason for none. */
  get isReadyForAnswer(): boolean {
    return this.#cards.length > 0 || this.#hasDroppedCard || this.#reasons.size > 0;
  }

  get isNotAQuestion(): boolean {
    return this.#reasons.has('not_a_question');
  }

  /** Returns exactly one result message per call, as providers require. */
  runCalls(toolCalls: readonly ToolCall[]): ModelMessage[] {
    if (toolCalls.some((call) => findDiagramTool(call.function.name))) this.#hasDroppedCard = false;
    return toolCalls.map((call) => ({
      role: 'tool',
      tool_call_id: call.id,
      content: JSON.stringify(this.#runCall(call.function)),
    }));
  }

  #runCall({ name, arguments: argumentsJson }: ToolCall['function']): ToolResult {
    const diagramTool = findDiagramTool(name);
    try {
      if (diagramTool) {
        const shownCards = this.#question.history.map(({ diagrams }) => diagrams);
        const currentCards = this.#cards.map(({ spec }) => spec);
        return this.#addCards(diagramTool.run(argumentsJson, [...shownCards, currentCards]));
      }
      if (name === memoryTool.definition.function.name) {
        return this.#addFact(memoryTool.run(argumentsJson, this.#question));
      }
      if (name === noCardTool.definition.function.name) {
        const reason = noCardTool.run(argumentsJson, this.#question);
        this.#reasons.add(reason);
        return { status: reason === 'pain' ? 'No card is shown and nothing is saved' : 'Noted' };
      }
      return { error: 'Unknown tool' };
    } catch (error) {
      if (!(error instanceof ToolCallError)) throw error;
      if (diagramTool) this.#hasDroppedCard = true;
      return { error: error.message };
    }
  }

  #addCards(specs: DiagramSpec[]): ToolResult {
    const isShown = ({ spec }: Card) =>
      this.#cards.some((card) => isDeepStrictEqual(card.spec, spec));
    const cards = specs.map(resolveCard);
    this.#cards = [...this.#cards, ...cards.filter((card) => !isShown(card))].slice(
      0,
      MAX_CARD_COUNT,
    );
    return {
      cards: cards.filter(isShown).map(({ diagram }) => summarizeCard(diagram)),
      ...(!cards.every(isShown) && { status: `Stopped at the limit of ${MAX_CARD_COUNT} cards` }),
    };
  }

  #addFact(fact: string): ToolResult {
    const knownFacts = [...this.#question.memoryItems.map(({ text }) => text), ...this.#facts];
    const admission = getMemoryAdmission(knownFacts, fact);
    // Settlement decides again, against the memory as it is then.
    this.#facts.push(fact);
    this.#reasons.add('memory');
    return { status: MEMORY_STATUSES[admission] };
  }
}
