import type { Scene, SceneContext } from '../scene';

async function pickOption({ press, page }: SceneContext, picker: RegExp, option: string) {
  await press(picker);
  await press(option);
  await press('Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function captureScales(context: SceneContext) {
  const { press, capture, page } = context;
  await press('Scales & modes');
  await capture('neck-scales-default');
  await press(/^Scale:/);
  await press('Dorian');
  await capture('neck-scales-picker');
  await press('Close');
  await capture('neck-scales', { isMainScreen: true });
  await press('All positions');
  await press('Show A Dorian fullscreen');
  await press('Play A Dorian');
  await page.getByTestId('sounding-marker').first().waitFor();
  await capture('neck-scales-fullscreen', { isMainScreen: true, isLandscape: true });
}

async function captureChords({ press, capture, page }: SceneContext) {
  const searchField = page.getByLabel('Search chords');
  await press('Chords');
  await capture('neck-chords', { isMainScreen: true });
  await searchField.fill('hello');
  await capture('neck-chords-not-a-chord');
  await searchField.fill('C7b9#11');
  await capture('neck-chords-no-shape');
  await searchField.fill('c#m(maj7)b5');
  await capture('neck-chords-long-name', { isMainScreen: true });
  await searchField.fill('bm7');
  await page
    .getByRole('button', { name: /^Bm7\. / })
    .first()
    .click();
  await capture('neck-chords-detail', { isMainScreen: true });
  await press('Show Bm7 fullscreen');
  await capture('neck-chords-fullscreen', { isMainScreen: true, isLandscape: true });
  await press('Close fullscreen');
  await press('Back');
  await searchField.fill('Cdim7');
  await page
    .getByRole('button', { name: /^Cdim7\. / })
    .first()
    .click();
  await page.getByText('Notes', { exact: true }).click();
  await capture('neck-chords-double-flat', { isMainScreen: true });
}

async function captureShapes(context: SceneContext) {
  const { press, capture, page } = context;
  await press('CAGED & power');
  await capture('neck-shapes-caged', { isMainScreen: true });
  await press('Play C');
  await page.getByTestId('sounding-barre').waitFor();
  await capture('neck-shapes-sounding');
  await page.getByText('Power', { exact: true }).click();
  await capture('neck-shapes-power');
  await page.getByText('Triads', { exact: true }).click();
  await pickOption(context, /^Root:/, 'F♯');
  await capture('neck-shapes-triad', { isMainScreen: true });
}

async function captureIdentifier({ press, capture }: SceneContext) {
  await press('What am I playing');
  await capture('neck-identifier-empty');
  await press('x 0 2 0 1 0');
  await capture('neck-identifier', { isMainScreen: true });
  await press('Read as C6/A');
  await capture('neck-identifier-reading');
  await press('Low E string, fret 4');
  await press('A string, fret 1');
  await press('D string, fret 1');
  await press('G string, fret 2');
  await press('B string, open');
  await capture('neck-identifier-no-match');
}

async function captureKeysAndNotes({ press, capture }: SceneContext) {
  await press('Circle of fifths');
  await capture('neck-keys-circle', { isMainScreen: true });
  await press('F♯ major');
  await capture('neck-keys-circle-sharps', { isMainScreen: true });
  await press('Show F♯ major fullscreen');
  await capture('neck-keys-circle-fullscreen', { isLandscape: true });
  await press('Close fullscreen');
  await press('Back');
  await press('Note map');
  await capture('neck-keys-note-map', { isMainScreen: true });
  await press('Clear notes');
  await capture('neck-keys-note-map-empty');
}

async function captureGrid({ capture, page }: SceneContext) {
  await capture('neck-grid', { isMainScreen: true });
  await page.getByText('Every place a note lives').scrollIntoViewIfNeeded();
  await capture('neck-grid-end');
}

async function captureLeftHanded({ press, capture }: SceneContext) {
  await press('Scales & modes');
  await capture('neck-left-handed-scales');
  await press('Back');
  await press('What am I playing');
  await press('x 0 2 0 1 0');
  await capture('neck-left-handed-identifier');
  await press('Back');
  await press('Chords');
  await capture('neck-left-handed-chords');
}

/** A conversation scrolls to its end after it opens. */
const LIST_SETTLE_MS = 1500;

/** The sample conversations and the cards in them, with one title per type. */
const CARD_TITLES = {
  'How do I get from G to C without stopping?': { chord: 'C' },
  'What can I solo with over a blues in A?': {
    scale: 'A minor pentatonic',
    progression: 'Loose Change at the Depot',
    'note-map': 'A',
  },
  'My strumming sounds stiff. What should I try?': { strum: 'Strum' },
  'How does CAGED work for D?': { triad: 'D triad' },
  'Which chords are in the key of E minor?': { circle: 'E minor' },
};

async function captureCards({ press, capture, page }: SceneContext) {
  for (const [conversationTitle, titlesByType] of Object.entries(CARD_TITLES)) {
    await press('Past conversations');
    await press(conversationTitle);
    await page.waitForTimeout(LIST_SETTLE_MS);
    for (const [type, title] of Object.entries(titlesByType)) {
      await page
        .getByTestId('diagram-card')
        .filter({ has: page.getByLabel(`Play ${title}`, { exact: true }) })
        .last()
        .evaluate((card) => card.scrollIntoView({ block: 'center' }));
      await capture(`neck-cards-${type}`, { isMainScreen: true });
      if (type !== 'progression' && type !== 'strum') continue;
      await press(`Show ${title} fullscreen`);
      await press(`Play ${title}`);
      await capture(`neck-cards-${type}-fullscreen`, { isLandscape: true });
      await press('Close fullscreen');
    }
  }
}

function createToolScene(name: string, run: Scene['run']): Scene {
  return {
    name,
    async run(context) {
      await context.press('Tools');
      await run(context);
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'neck-cards',
    account: { plan: 'active', credits: 10, conversations: 'sample' },
    run: captureCards,
  },
  createToolScene('neck-grid', captureGrid),
  createToolScene('neck-scales', captureScales),
  createToolScene('neck-chords', captureChords),
  createToolScene('neck-shapes', captureShapes),
  createToolScene('neck-identifier', captureIdentifier),
  createToolScene('neck-keys', captureKeysAndNotes),
  { ...createToolScene('neck-left-handed', captureLeftHanded), isLeftHanded: true },
];
