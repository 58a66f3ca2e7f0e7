import { getVoicing, listProgressions, MAX_MESSAGE_LENGTH, resolveDiagram } from '@fretside/core';
import fc from 'fast-check';

import {
  createScriptedModel,
  createTextReply,
  createToolReply,
} from '../../../../test/support/scriptedModel';
import { generateAnswer } from '../generateAnswer';
import { TOOL_DEFINITIONS } from '../tools/toolSession';

const ANSWER = createTextReply('Strum it slowly.');
const SHOW_C = createToolReply(['show_chord', { root: 'C' }]);

async function runTurn(replies, questionOverrides = {}) {
  const model = createScriptedModel(...replies);
  const question = {
    text: 'I am new',
    input: 'typed',
    history: [],
    memoryItems: [],
    ...questionOverrides,
  };
  const answer = await generateAnswer(model, question, new AbortController().signal);
  return { answer, requests: model.requests };
}

async function listCards(name, toolArguments, earlierCards = []) {
  const history = earlierCards.map((diagrams) => ({ role: 'assistant', text: 'Here.', diagrams }));
  const { answer } = await runTurn([createToolReply([name, toolArguments]), ANSWER], { history });
  return answer.diagrams;
}

describe('the tools', () => {
  it('use only the schema keywords that every provider accepts', () => {
    const listKeywords = ({ properties = {}, items, ...keywords }) => [
      ...Object.keys(keywords),
      ...(keywords.enum ?? []).filter((value) => typeof value !== 'string'),
      ...(keywords.type ? [] : ['missing type']),
      ...[...Object.values(properties), ...(items ? [items] : [])].flatMap(listKeywords),
    ];
    const keywords = TOOL_DEFINITIONS.flatMap((tool) => listKeywords(tool.function.parameters));
    expect(new Set(keywords)).toEqual(new Set(['type', 'description', 'required', 'enum']));
  });

  it.each([
    ['show_chord', { root: 'd', quality: 'major', bass: 'F♯', region: null }, 'chord_voicing', 1],
    ['show_scale', { root: 'A', scale: 'dorian', position: 2 }, 'scale', 1],
    ['show_note_map', { notes: ['G', 'B flat'] }, 'note_map', 1],
    ['show_triad', { root: 'D' }, 'triad', 3],
    ['show_caged', { root: 'G' }, 'caged', 5],
    ['show_power_chord', { root: 'B', rootString: 'fifth' }, 'power_chord', 1],
    ['show_progression', { root: 'C', degrees: ['ii7', 'V7', 'Imaj7'] }, 'progression', 1],
    ['show_strum', { pattern: 'D-UD-U', timeSig: '6/8' }, 'strum', 1],
    ['show_circle_of_fifths', { root: 'E' }, 'circle_of_fifths', 1],
  ])(
    '%s gives cards that resolve and that Firestore can store',
    async (name, toolArguments, type, count) => {
      const cards = await listCards(name, toolArguments);
      expect(cards.map((spec) => resolveDiagram(spec).type)).toEqual(Array(count).fill(type));
      expect(cards).toStrictEqual(JSON.parse(JSON.stringify(cards)));
    },
  );

  it('order the CAGED shapes up the neck', async () => {
    const cards = await listCards('show_caged', { root: 'G' });
    expect(cards.map(({ params }) => params.shape).join('')).toBe('GEDCA');
  });

  it('transpose any catalogue progression to the requested key', async () => {
    for (const { title } of listProgressions()) {
      const [card] = await listCards('show_progression', { title, root: 'Eb' });
      expect(resolveDiagram(card)).toMatchObject({ tonicPitchClass: 3, progression: { title } });
    }
  });

  it('give two alternatives to open C when there is no history', async () => {
    const cards = await listCards('show_chord', { root: 'C', alternatives: true, count: 1 });
    expect(cards.map(({ params }) => getVoicing(params.voicingId).tags.includes('open'))).toEqual([
      false,
      false,
    ]);
  });

  it('give two alternatives that were not just shown, however often they are asked', async () => {
    const earlierCards = [];
    for (let turnIndex = 0; turnIndex < 10; turnIndex++) {
      const cards = await listCards('show_chord', { root: 'C', alternatives: true }, earlierCards);
      const ids = [...cards, ...(earlierCards.at(-1) ?? [])].map(({ params }) => params.voicingId);
      expect(cards).toHaveLength(2);
      expect(new Set(ids).size).toBe(ids.length);
      earlierCards.push(cards);
    }
  });

  it('show five distinct cards at most, and tell the model', async () => {
    const calls = ['C', 'C', 'D', 'E', 'F', 'G', 'A'].map((root) => ['show_chord', { root }]);
    const { answer, requests } = await runTurn([createToolReply(...calls), ANSWER]);
    expect(answer.diagrams.map((spec) => resolveDiagram(spec).name)).toEqual([
      'C',
      'D',
      'E',
      'F',
      'G',
    ]);
    expect(JSON.parse(requests[1].messages.at(-1).content)).toMatchObject({ cards: [] });
  });

  it.each([
    ['show_chord', { root: 'H' }],
    ['show_chord', { root: 'C', quality: 'purple' }],
    ['show_chord', { root: 'C', quality: 'maj13', bass: 'C#' }],
    ['show_chord', { frets: [0, 3, 2, 0, 1, 0] }],
    ['show_chord', '{"root": '],
    ['show_scale', { root: 'A', scale: 'dorian', position: 9 }],
    ['show_progression', { root: 'C', degrees: ['I', 'fret 9'] }],
    ['show_progression', { title: 'No such song' }],
    ['show_strum', { pattern: 'x32010' }],
  ])('drop the card of %s %j and add "diagram unavailable"', async (name, toolArguments) => {
    const { answer } = await runTurn([createToolReply([name, toolArguments]), ANSWER]);
    expect(answer).toMatchObject({ text: 'Strum it slowly. (diagram unavailable)', diagrams: [] });
  });

  it('yield only resolvable cards for arbitrary arguments', async () => {
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom('C', 'Cb', 'E#', 'minor', 'blues', ['B#', 'i'], ['I', 'V']),
    );
    const keys = ['root', 'quality', 'scale', 'notes', 'degrees', 'count', 'position', 'pattern'];
    const toolArguments = fc.dictionary(fc.constantFrom(...keys), value, { maxKeys: 3 });
    const names = TOOL_DEFINITIONS.map((tool) => tool.function.name).filter((name) =>
      name.startsWith('show_'),
    );
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...names), toolArguments, async (name, values) => {
        for (const spec of await listCards(name, values))
          expect(resolveDiagram(spec).type).toBe(spec.type);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('the tool loop', () => {
  it("tells the model a card's starting fret, and allows only that fret", async () => {
    const { answer, requests } = await runTurn([
      createToolReply(['show_scale', { root: 'A', scale: 'minor_pentatonic', position: 1 }]),
      createTextReply('It starts at the fifth fret. It ends at the eighth fret.'),
    ]);
    expect(requests[1].messages.at(-1).content).toContain('notes A C D E G, startingFret 5');
    expect(answer.text).toBe('It starts at the fifth fret.');
  });

  it('adds no note when the model corrects a failed card', async () => {
    const { answer, requests } = await runTurn([
      createToolReply(['show_chord', {}]),
      SHOW_C,
      ANSWER,
    ]);
    expect(answer.text).toBe('Strum it slowly.');
    expect(requests.map(({ toolChoice }) => toolChoice)).toEqual(['required', 'auto', 'none']);
  });

  it('asks again for an answer that has neither a card nor a reason', async () => {
    const { answer } = await runTurn([createTextReply('Ungrounded.'), SHOW_C, ANSWER]);
    expect(answer.text).toBe('Strum it slowly.');
  });

  it('asks again when the reply after the tools is empty', async () => {
    const { answer } = await runTurn([SHOW_C, createTextReply(''), ANSWER]);
    expect(answer.text).toBe('Strum it slowly.');
  });

  it('shows no card and saves no fact with an answer about pain', async () => {
    const reply = createToolReply(
      ['show_chord', { root: 'F' }],
      ['remember_fact', { fact: 'Has wrist pain', quote: 'I am new' }],
      ['answer_without_card', { reason: 'pain' }],
    );
    const { answer } = await runTurn([reply, createTextReply('Stop playing.')]);
    expect(answer).toMatchObject({ diagrams: [], facts: [] });
  });

  it('saves no fact that holds frets', async () => {
    const reply = createToolReply([
      'remember_fact',
      { fact: 'Plays C as x32013', quote: 'I am new' },
    ]);
    expect((await runTurn([reply, SHOW_C, ANSWER])).answer.facts).toEqual([]);
  });

  it('accepts not_a_question only for hands-free input', async () => {
    const replies = [
      createToolReply(['answer_without_card', { reason: 'not_a_question' }]),
      SHOW_C,
      ANSWER,
    ];
    expect((await runTurn(replies, { input: 'hands_free' })).answer).toBe('not_a_question');
    expect((await runTurn(replies, { input: 'spoken' })).answer.text).toBe('Strum it slowly.');
  });

  it('removes a card summary that the model imitates', async () => {
    const { answer } = await runTurn([
      SHOW_C,
      createTextReply('Strum it.\n[Cards: chord_voicing: C]'),
    ]);
    expect(answer.text).toBe('Strum it.');
  });

  it('shortens a runaway reply to the message limit', async () => {
    const { answer } = await runTurn([SHOW_C, createTextReply('Strum it. '.repeat(50_000))]);
    expect(answer.text.length).toBeLessThanOrEqual(MAX_MESSAGE_LENGTH);
  });
});
