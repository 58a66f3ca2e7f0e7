import { getVoicing } from '@fretside/core';
import { screen, waitFor, within } from '@testing-library/react-native';

import { containsNote } from '../support/audioAnalysis';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { askQuestion, listStoredMessages, waitForBalance } from '../support/tutor';

const OPEN_STRING_MIDI_NOTES = [40, 45, 50, 55, 59, 64];

test('a typed question gets curated, playable C cards and costs one credit', async () => {
  const app = await renderApp({ account: { plan: 'active', credits: 10 } });
  await waitForBalance(10);

  await askQuestion('Where else can I play C?');

  await waitForBalance(9);
  const cards = await screen.findAllByTestId('diagram-card');
  expect(cards.length).toBeGreaterThanOrEqual(2);
  for (const card of cards) expect(within(card).getByRole('heading')).toHaveTextContent('C');

  const [answer] = await listStoredMessages(app);
  const voicings = answer.diagrams.map(({ params }) => getVoicing(params.voicingId));
  expect(voicings.map(({ name }) => name)).toEqual(cards.map(() => 'C'));
  expect(new Set(voicings).size).toBe(cards.length);

  await pressControl('Play C');
  const player = await waitFor(app.audio.controls.getSoundingPlayer);
  const expectedNotes = voicings
    .at(-1)
    .frets.flatMap((fret, index) => (fret < 0 ? [] : [OPEN_STRING_MIDI_NOTES[index] + fret]));
  expect(expectedNotes.filter((midi) => containsNote(player, midi))).toEqual(expectedNotes);
});
