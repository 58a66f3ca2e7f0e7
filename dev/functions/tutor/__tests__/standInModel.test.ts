import { resolveDiagram } from '@fretside/core';

import { summarizeCard } from '../../../../functions/src/tutor/cardSummary';
import { removeFretClaims } from '../../../../functions/src/tutor/fretClaims';
import { generateAnswer } from '../../../../functions/src/tutor/generateAnswer';
import tutorCases from '../../../../test/cases/tutor-questions.json';
import { listSampleConversations } from '../../../seed/sampleConversations';
import { standInModel } from '../standInModel';
import { PRIORITY_TOPICS, TOPICS } from '../topics';

async function runConversation(...questions) {
  const history = [];
  const memoryItems = [];
  for (const text of questions) {
    const question = { text, input: 'typed', history, memoryItems };
    const answer = await generateAnswer(standInModel, question, new AbortController().signal);
    history.push({ role: 'user', text, diagrams: [] }, { role: 'assistant', ...answer });
    memoryItems.push(...answer.facts.map((fact) => ({ text: fact })));
  }
  return history.at(-1);
}

it.each(tutorCases)('the stand-in picks the card type for "$question"', async (tutorCase) => {
  const { previousUserTurns, question, expectedDiagramTypes, expectsMemory } = tutorCase;
  const { diagrams, facts } = await runConversation(...previousUserTurns, question);
  expect([...new Set(diagrams.map(({ type }) => type))]).toEqual(expectedDiagramTypes);
  expect(facts).toHaveLength(expectsMemory ? 1 : 0);
});

it.each([
  [['I have small hands, is there an easier Bm?'], 'Bm_x-x-4-4-3-2'],
  [['I have small hands.', 'Show me C#m'], 'C#m_x-x-6-6-5-4'],
  [['Show me Bb', "That's too hard"], 'Bb_x-x-3-3-3-1'],
  [['Show me F#m without a barre'], 'F#m_x-x-4-2-2-x'],
  [['Show me an F barre chord'], 'F_1-3-3-2-1-1'],
  [['Show me Em', 'Make it a seventh'], 'Em7_0-2-0-0-0-0'],
])('the stand-in answers %j with voicing %s', async (questions, voicingId) => {
  const { diagrams } = await runConversation(...questions);
  expect(diagrams).toEqual([{ type: 'chord_voicing', params: { voicingId } }]);
});

it('the fixed answers of the stand-in hold no fret claim', () => {
  const answers = [...PRIORITY_TOPICS, ...TOPICS].map(({ answer }) => answer);
  expect(answers.map((answer) => removeFretClaims(answer, []))).toEqual(answers);
});

it.each([
  [['Tell me about Am7'], 'chord_voicing: Am7'],
  [['How do I use A Dorian?'], 'scale: A dorian'],
  [['Where are all the B♭ notes?'], 'note_map: whole neck, notes B♭'],
  [['Show me F using the E shape'], 'caged: F, E shape'],
  [['G power chord on the fifth string'], 'power_chord: G5, root on fifth'],
  [['A blues in B please'], 'progression: B major'],
  [['How do I strum a waltz?'], 'strum: D-DUDU'],
  [['How many flats are in F?'], 'circle_of_fifths: F major'],
  [['Show me D', 'Show triads', 'Now in minor'], 'triad: Dm'],
  [['Where else can I play C?', 'Easier shape'], 'chord_voicing: C, C shape, open'],
  [['E minor pentatonic, box 5', 'Next position'], 'scale: E minor_pentatonic, position 1'],
])('the stand-in answers %j with "%s"', async (questions, expectedSummary) => {
  const { diagrams } = await runConversation(...questions);
  expect(summarizeCard(resolveDiagram(diagrams[0]))).toContain(expectedSummary);
});

it('the stand-in says to stop on pain, without a card', async () => {
  expect(await runConversation('My wrist hurts when I play F')).toMatchObject({
    text: expect.stringMatching(/^Stop playing/),
    diagrams: [],
  });
});

it("the stand-in does not remember another person's hands", async () => {
  expect((await runConversation('My sister has small hands')).facts).toEqual([]);
});

it('the sample history shows all nine card types, with grounded answers', () => {
  const turns = listSampleConversations().flat();
  const types = turns.flatMap(({ diagrams }) => diagrams.map((spec) => resolveDiagram(spec).type));
  expect(new Set(types).size).toBe(9);
  expect(turns.filter(({ answer }) => removeFretClaims(answer, [5]) !== answer)).toEqual([]);
});
