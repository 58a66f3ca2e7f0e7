import { screen, within } from '@testing-library/react-native';

import { containsNote } from '../support/audioAnalysis';
import { openTool, playDiagram } from '../support/diagrams';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { openConversation } from '../support/tutor';

async function expectFullscreenToPlay(app, title, midi, startSeconds = 0) {
  await pressControl(`Show ${title} fullscreen`);

  expect(app.display.orientation).toBe('landscape');
  const overlay = within(screen.getByTestId('fullscreen-diagram'));
  expect(overlay.getByRole('img')).toBeOnTheScreen();
  // The same button on the screen beneath is hidden, so this finds only the overlay's.
  expect(screen.getAllByLabelText(`Play ${title}`)).toHaveLength(1);
  expect(containsNote(await playDiagram(app, title), midi, startSeconds)).toBe(true);

  await pressControl('Close fullscreen');

  expect(app.display.orientation).toBe('portrait');
  expect(screen.queryByTestId('fullscreen-diagram')).toBeNull();
}

/** The sample conversations, with a card of each type: its title, its top note and when that starts. */
const CONVERSATIONS = [
  ['How do I get from G to C without stopping?', { chord_voicing: ['G', 67] }],
  [
    'What can I solo with over a blues in A?',
    {
      scale: ['A minor pentatonic', 69, 2.7],
      progression: ['Loose Change at the Depot', 64],
      note_map: ['A', 81, 0.6],
    },
  ],
  ['My strumming sounds stiff. What should I try?', { strum: ['Strum', 67] }],
  ['How does CAGED work for D?', { caged: ['D', 69], triad: ['D triad', 69] }],
  [
    'Which chords are in the key of E minor?',
    { circle_of_fifths: ['E minor', 64], power_chord: ['G5', 55] },
  ],
];

test('a card of each of the nine types opens in landscape and still plays', async () => {
  const app = await renderApp({
    account: { plan: 'active', credits: 10, conversations: 'sample' },
  });

  for (const [conversationTitle, cardsByType] of CONVERSATIONS) {
    await openConversation(conversationTitle);
    for (const [title, midi, startSeconds] of Object.values(cardsByType)) {
      await expectFullscreenToPlay(app, title, midi, startSeconds);
    }
  }
});

test('a shape that the user tapped opens in landscape and still plays', async () => {
  const app = await renderApp();
  await openTool('What am I playing');
  await pressControl('x 0 2 0 1 0');

  await expectFullscreenToPlay(app, 'Am7', 64);
});
