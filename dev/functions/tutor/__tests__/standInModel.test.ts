import { resolveDiagram } from '@fretside/core';

import { summarizeCard } from '../../../../functions/src/tutor/cardSummary';
import { removeFretClaims } from '../../../../functions/src/tutor/fretClaims';
import { generateAnswer } from '../../../../functions/src/tutor/generateAnswer';
import { listSampleConversations } from '../../../seed/sampleConversations';
import { standInModel } from '../standInModel';

async function runConversation(...questions) {
  const history = [];
  for (const text of questions) {
    const question = { text, input: 'typed', history, memoryItems: [] };
    const answer = await generateAnswer(standInModel, question, new AbortController().signal);
    history.push({ role: 'user', text, diagrams: [] }, { role: 'assistant', ...answer });
  }
  return history.at(-1);
}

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
