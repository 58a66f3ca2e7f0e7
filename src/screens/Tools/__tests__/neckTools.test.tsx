import { resolveDiagram } from '@fretside/core';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Dimensions, ScrollView, StyleSheet } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { DiagramActions } from '@/components/DiagramActions';
import { DiagramCard } from '@/components/DiagramCard';
import { DiagramView } from '@/components/DiagramView';
import { FullscreenDiagramHost } from '@/components/FullscreenDiagram';
import { createDiagramPlaybackStore } from '@/stores/diagramPlaybackStore';
import { AppScopeContext } from '@/stores/scopeContext';
import { createTutorDraftStore } from '@/stores/tutorDraftStore';
import { accentColors } from '@/themes/tokens';

import { containsNote } from '../../../../test/support/audioAnalysis';
import {
  finishClip,
  listMarkerLabels,
  listSoundingLabels,
  listSvgLabels,
  openTool,
  pickOption,
  playDiagram,
} from '../../../../test/support/diagrams';
import { enterText, pressControl, selectSegment } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { openConversation } from '../../../../test/support/tutor';

const OPEN_C_CELL =
  /^C\. Open, Easy.* A string, fret 3, finger 3\. D string, fret 2.* High E string, open$/;
const SCALE_TITLE = 'A minor pentatonic';

/** By sample conversation and link, a label that the opened tool shows. */
const TOOL_LINKS = {
  'How do I get from G to C without stopping?': { 'Open in Chords': /^C\. E shape, Barre/ },
  'What can I solo with over a blues in A?': {
    'Open in Scales': /^A minor pentatonic\. Position 1/,
    'Open in Play-along': 'Show A7 fullscreen',
    'Open in Note map': /^A\. All over the neck/,
  },
  'Which chords are in the key of E minor?': {
    'Open in CAGED': /^G5\. 6th string, Fret 3/,
    'Open in Circle': 'Relative major: G major',
  },
};

// At the default mocked row height, the chord list would mount four times the cells of a phone.
jest
  .spyOn(
    jest.requireMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    'measureItemLayout',
  )
  .mockReturnValue({ x: 0, y: 0, width: 195, height: 230 });

async function renderTool(name, options) {
  const app = await renderApp(options);
  await openTool(name);
  return app;
}

/** Replaces the app's screens with `element`, which gets the app's stores and fullscreen host. */
async function renderInApp(element) {
  const app = await renderApp();
  const wrapper = ({ children }) => (
    <AppScopeContext value={app.scope}>
      <FullscreenDiagramHost>
        <NavigationContainer>{children}</NavigationContainer>
      </FullscreenDiagramHost>
    </AppScopeContext>
  );
  screen.unmount();
  render(element, { wrapper });
  return app;
}

function setWindow(window) {
  act(() => Dimensions.set({ window }));
}

function createAccountOptions(preferences) {
  const defaults = { leftHanded: false, preferFlats: false, voiceReplies: false };
  return { account: { plan: 'active', credits: 1, preferences: { ...defaults, ...preferences } } };
}

const getHeading = (name) => screen.getByRole('heading', { name });

describe('playback', () => {
  test('the WAV that the player receives holds the notes of the chord and no others', async () => {
    const app = await renderTool('Chords');
    await pressControl(OPEN_C_CELL);

    const player = await playDiagram(app, 'C');

    const lowMidis = [43, 45, 47, 48, 49, 50, 51, 52, 53, 54, 55, 57, 59, 60, 62, 63, 64];
    expect(lowMidis.filter((midi) => containsNote(player, midi))).toEqual([48, 52, 55, 60, 64]);
  });

  test('the sounding note is highlighted without rendering the neck again', async () => {
    const app = await renderTool('Scales & modes');
    const getLabelProps = () =>
      screen
        .getByLabelText(/^A minor pentatonic\. /)
        .findAllByType(SvgText)
        .at(-1).props;
    const initialLabelProps = getLabelProps();

    await playDiagram(app, SCALE_TITLE);
    app.audio.controls.advancePlayback(0.4);

    await waitFor(() => expect(listSoundingLabels()).toEqual(['C']));
    expect(getLabelProps()).toBe(initialLabelProps);
    await finishClip(app);
    expect(listSoundingLabels()).toEqual([]);
    expect(screen.getByLabelText(`Play ${SCALE_TITLE}`)).toBeOnTheScreen();
  });

  test.each([`Stop ${SCALE_TITLE}`, 'Position 2', 'Back'])(
    '"%s" stops the sound',
    async (label) => {
      const app = await renderTool('Scales & modes');
      const player = await playDiagram(app, SCALE_TITLE);

      await pressControl(label);

      expect(player.isReleased).toBe(true);
    },
  );

  test('a barre is highlighted once the strum has crossed it', async () => {
    const app = await renderTool('CAGED & power');
    await playDiagram(app, 'C');
    expect(screen.queryByTestId('sounding-barre')).toBeNull();

    app.audio.controls.advancePlayback(0.8);

    expect(await screen.findByTestId('sounding-barre')).toBeOnTheScreen();
  });

  test('a second diagram replaces the first', async () => {
    const app = await renderTool('Circle of fifths');
    const firstPlayer = await playDiagram(app, 'C major');

    await pressControl('G, V');

    expect(firstPlayer.isReleased).toBe(true);
    expect(containsNote(await waitFor(app.audio.controls.getSoundingPlayer), 43)).toBe(true);
    expect(screen.getByLabelText('Play C major')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stop G')).toBeOnTheScreen();
  });

  test('a failed play shows a toast and can be tried again', async () => {
    const app = await renderTool('CAGED & power');
    app.audio.controls.setStorageFull(true);

    await pressControl('Play C');

    expect(await screen.findByText('Couldn’t play that. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Play C')).toBeOnTheScreen();
  });
});

describe('fullscreen', () => {
  test('the back button closes it, restores portrait and lets the screen sleep', async () => {
    const app = await renderTool('CAGED & power');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl('Show C fullscreen');
    expect(app.display.keepAwakeTags.size).toBe(1);

    await act(async () => expect(addListener.mock.lastCall[1]()).toBe(true));

    expect(app.display).toMatchObject({ orientation: 'portrait', keepAwakeTags: new Set() });
    expect(getHeading('CAGED & power')).toBeOnTheScreen();
    addListener.mockRestore();
  });

  test('it opens with the labels of the screen', async () => {
    await renderTool('CAGED & power');
    await selectSegment('Degrees');

    await pressControl('Show C fullscreen');

    expect(listMarkerLabels(screen.getByRole('img'), accentColors.tone)).toEqual(['5', '3', '5']);
  });

  test.each([
    [true, 'G5'],
    [false, 'A5'],
  ])('with isLive %s, it shows %s after its owner changes from A5 to G5', async (isLive, name) => {
    const renderActions = (root) => (
      <DiagramActions
        diagram={resolveDiagram({ type: 'power_chord', params: { root, rootString: 'sixth' } })}
        isLive={isLive}
      />
    );
    await renderInApp(renderActions('A'));
    await pressControl('Show A5 fullscreen');

    screen.rerender(renderActions('G'));

    expect(getHeading(name)).toBeOnTheScreen();
  });

  describe('while the window is in landscape', () => {
    const initialWindow = Dimensions.get('window');
    const portraitWindow = { ...initialWindow, width: 390, height: 844 };
    const landscapeWindow = { ...initialWindow, width: 844, height: 390 };
    const spec = { type: 'caged', params: { root: 'C', quality: 'major', shape: 'A' } };
    const listNeckWidths = () =>
      screen
        .getAllByLabelText(/^C\. A shape/, { includeHiddenElements: true })
        .map((neck) => neck.findAllByType(Svg)[0].props.width);

    async function rotateFullscreen() {
      await renderInApp(<DiagramCard spec={spec} />);
      const [cardWidth] = listNeckWidths();
      await pressControl('Show C fullscreen');
      setWindow(landscapeWindow);
      return cardWidth;
    }

    beforeEach(() => setWindow(portraitWindow));
    afterEach(() => setWindow(initialWindow));

    test('the screen beneath keeps its portrait layout', async () => {
      const cardWidth = await rotateFullscreen();

      expect(listNeckWidths()).toEqual([cardWidth, landscapeWindow.width - 32]);
    });

    test('the screen follows a window that stays in landscape after closing', async () => {
      const cardWidth = await rotateFullscreen();

      fireEvent.press(screen.getByLabelText('Close fullscreen'));

      expect(listNeckWidths()).toEqual([cardWidth]);
      await waitFor(() => expect(listNeckWidths()[0]).toBeGreaterThan(cardWidth));
    });
  });
});

describe('scales', () => {
  test('only the markers of a position are animated, and none of the whole neck', async () => {
    await renderTool('Scales & modes');
    expect(screen.getAllByTestId('animated-marker')).toHaveLength(12);

    await pressControl('All positions');

    expect(screen.queryByTestId('animated-marker')).toBeNull();
  });

  test('a drag of the overview follows the finger after it leaves the strip', async () => {
    await renderTool('Scales & modes');
    const strip = screen.getByTestId('neck-overview', { includeHiddenElements: true });
    const getOffset = () => jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall[0].x;
    fireEvent(strip, 'responderGrant', { nativeEvent: { pageX: 316, locationX: 300 } });
    const startOffset = getOffset();

    fireEvent(strip, 'responderMove', { nativeEvent: { pageX: 336, locationX: 5 } });

    expect(getOffset()).toBeGreaterThan(startOffset);
  });
});

describe('chord library', () => {
  test('text that is no chord and a chord without a shape get different messages', async () => {
    await renderTool('Chords');

    await enterText('Search chords', 'hello');
    expect(await screen.findByText('That’s not a chord name')).toBeOnTheScreen();
    await enterText('Search chords', 'C7b9#11');
    expect(await screen.findByText(/^No shape for C7.* yet$/)).toBeOnTheScreen();
  });

  test('a typed flat keeps its spelling through to the neck view', async () => {
    await renderTool('Chords');

    await enterText('Search chords', 'b flat minor');
    await pressControl(/^B♭m\. A shape, Barre.* A string, fret 1,/);

    expect(getHeading('B♭m')).toBeOnTheScreen();
  });

  test('a filter continues from the typed chord', async () => {
    await renderTool('Chords');
    await enterText('Search chords', 'Am');

    await pickOption('Type', 'sus4');

    expect(screen.getByLabelText('Search chords')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Root: A')).toBeOnTheScreen();
    expect(screen.getAllByText('Asus4').length).toBeGreaterThan(1);
  });
});

describe('what am I playing', () => {
  test('tapping another name relabels the dots for that reading', async () => {
    await renderTool('What am I playing');
    await pressControl('x 0 2 0 1 0');

    await pressControl('Read as C6/A');

    const neck = screen.getByLabelText(/^C6\/A\. /);
    expect(listMarkerLabels(neck, accentColors.root)).toEqual(['1']);
    expect(listMarkerLabels(neck, accentColors.tone)).toEqual(['6', '3', '5', '3']);
  });

  test('three neighbouring semitones give "No match", and a second tap mutes a string', async () => {
    await renderTool('What am I playing');
    await pressControl('Low E string, fret 5');
    await pressControl('A string, fret 1');
    await pressControl('D string, fret 9');
    expect(getHeading('No match')).toBeOnTheScreen();

    await pressControl('D string, fret 9');

    expect(getHeading('Minor 2nd')).toBeOnTheScreen();
  });
});

test('the circle shows the signature, relative key and chords of the tapped key', async () => {
  await renderTool('Circle of fifths');

  await pressControl('B minor');

  expect(screen.getByText('F♯ C♯')).toBeOnTheScreen();
  expect(screen.getByLabelText('F♯m, v')).toBeOnTheScreen();
  await pressControl('Relative major: D major');
  expect(getHeading('D major')).toBeOnTheScreen();
});

test('the circle shows the shape of each chord as the key plays', async () => {
  const app = await renderTool('Circle of fifths');

  await playDiagram(app, 'C major');
  app.audio.controls.advancePlayback(1);

  expect(await screen.findByRole('img', { name: /^Dm\. / })).toBeOnTheScreen();
  expect(screen.getByLabelText('Stop C major')).toBeOnTheScreen();
});

test('the note map follows the chosen notes, and asks for one when there is none', async () => {
  await renderTool('Note map');

  await pressControl('Clear notes');
  expect(getHeading('Pick a note')).toBeOnTheScreen();
  await pressControl('F♯');

  const neck = screen.getByLabelText(/^F♯\. All over/);
  expect(listMarkerLabels(neck, accentColors.tone)).toEqual(Array(12).fill('F♯'));
});

test('triads and power chords sit at their computed frets', async () => {
  await renderTool('CAGED & power');
  await pickOption('Root', 'G');

  await selectSegment('Power');
  await pressControl('6th string');
  expect(
    screen.getByLabelText(/^G5\. .*Low E string, fret 3.* A string, fret 5/),
  ).toBeOnTheScreen();
  await selectSegment('Triads');
  await pressControl('1st inversion');
  expect(
    screen.getByLabelText(/^G triad\. .*G string, fret 4.* B string, fret 3/),
  ).toBeOnTheScreen();
});

test('"Ask the tutor about this" drafts a question about the diagram', async () => {
  const app = await renderTool('Scales & modes');
  await pickOption('Scale', 'Dorian');

  await pressControl('Ask the tutor about this');

  expect(app.scope.getInstance(createTutorDraftStore).getState().question).toBe(
    'How do I use A Dorian?',
  );
});

test('the link of a card opens its tool on the same diagram', async () => {
  await renderApp({ account: { plan: 'active', credits: 1, conversations: 'sample' } });

  for (const [conversationTitle, expectedLabelsByLink] of Object.entries(TOOL_LINKS)) {
    await openConversation(conversationTitle);
    for (const [link, expectedLabel] of Object.entries(expectedLabelsByLink)) {
      await pressControl(link);
      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
      expect(screen.queryByLabelText(link)).toBeNull();
      await pressControl(/^(Back|Close)$/);
    }
  }
});

describe('cards', () => {
  const BLUES_SPEC = {
    type: 'progression',
    params: { progressionId: 'loose-change-at-the-depot' },
  };

  test('an unknown voicing shows "diagram unavailable"', async () => {
    await renderInApp(
      <DiagramCard spec={{ type: 'chord_voicing', params: { voicingId: 'H_9' } }} />,
    );

    expect(screen.getByText('diagram unavailable')).toBeOnTheScreen();
  });

  test('the chords of a long progression are on pages', async () => {
    await renderInApp(
      <DiagramView diagram={resolveDiagram(BLUES_SPEC)} width={290} height={200} />,
    );

    await pressControl('+8, more');
    await pressControl('+4, more');

    expect(screen.getByRole('img', { name: /^E7\. / })).toBeOnTheScreen();
  });

  test('a view follows a playback that was started outside React, which reports its end', async () => {
    const app = await renderInApp(
      <DiagramView diagram={resolveDiagram(BLUES_SPEC)} width={290} height={200} />,
    );
    const blues = resolveDiagram(BLUES_SPEC);
    const store = app.scope.getInstance(createDiagramPlaybackStore);

    const { completion } = store.getState().playDiagram(blues);
    await waitFor(app.audio.controls.getSoundingPlayer);
    app.audio.controls.advancePlayback(((blues.chords[8].offset + 1) * 60) / blues.bpm);

    expect(await screen.findByRole('img', { name: /^E7\. / })).toBeOnTheScreen();
    await finishClip(app);
    expect(await completion).toBe('finished');
  });
});

describe('preferences', () => {
  test('left-handed mirrors the neck and its touch targets together', async () => {
    await renderTool('What am I playing', createAccountOptions({ leftHanded: true }));
    const getTarget = (fret) =>
      StyleSheet.flatten(screen.getByLabelText(`G string, fret ${fret}`).props.style);
    await waitFor(() => expect(getTarget(2).left).toBeLessThan(getTarget(1).left));

    await pressControl('G string, fret 2');

    const labels = listSvgLabels(screen.getByRole('img'));
    const { left, width } = getTarget(2);
    expect(labels.find(({ text }) => text === 'A').x).toBeCloseTo(left + width / 2);
  });

  test('flats apply to the pickers and the note map', async () => {
    await renderTool('Note map', createAccountOptions({ preferFlats: true }));

    await pressControl('E♭');

    expect(getHeading('C, E♭, G')).toBeOnTheScreen();
  });
});
