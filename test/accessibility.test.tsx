import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { enterText, pressControl, selectSegment } from './support/interactions';
import { renderApp } from './support/renderApp';
import { createEmail } from './support/signIn';
import { askQuestion, interceptNextRequest, isChatUrl, rejectRequest } from './support/tutor';

const SUBSCRIBER = {
  plan: 'active',
  credits: 10,
  conversations: { conversationCount: 1, memoryItems: ['Likes blues'] },
};
const CONVERSATION_TITLE = 'Question 1 of conversation 1';

/** The system gives these their role. */
const NATIVE_CONTROL_TYPES = new Set(['TextInput', 'RCTSwitch', 'RNCSegmentedControl']);

function isControl(element) {
  const { type, props } = element;
  if (typeof type !== 'string' || props.accessible === false) return false;
  const isInteractive =
    NATIVE_CONTROL_TYPES.has(type) || props.onClick || props.onAccessibilityAction;
  return Boolean(isInteractive) && !isHiddenFromAccessibility(element);
}

function describeControl({ type, props }) {
  // The Jest stand-ins for View and TextInput skip the conversion of `aria-label`. Switch has none.
  const label =
    props.accessibilityLabel ?? (type === 'RCTSwitch' ? undefined : props['aria-label']);
  const role = NATIVE_CONTROL_TYPES.has(type) ? type : (props.role ?? props.accessibilityRole);
  return { label, role };
}

function expectAccessibleControls() {
  const controls = screen.root.findAll(isControl).map(describeControl);
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ label, role }) => !label?.trim() || !role)).toEqual([]);
}

/** Presses each control in turn, and checks what it shows. */
async function visitControls(...labels) {
  for (const label of labels) {
    await pressControl(label);
    expectAccessibleControls();
  }
}

const countSheets = () => screen.root.findAll(({ type }) => type === 'Modal').length;

async function closeSheet() {
  expect(countSheets()).toBe(1);
  await pressControl('Close');
  await waitFor(() => expect(countSheets()).toBe(0));
}

/** Opens the sheet of each control, checks it and closes it. */
async function visitSheets(...labels) {
  for (const label of labels) {
    await pressControl(label);
    await waitFor(() => expect(countSheets()).toBe(1));
    expectAccessibleControls();
    await closeSheet();
  }
}

async function openTool(name) {
  await renderApp();
  await pressControl('Tools');
  await visitControls(name);
}

const VISITS_BY_ROUTE = {
  async Tabs() {
    await renderApp();
    await visitControls('Tools', 'Progressions', 'Settings', 'Tutor', 'Show F fullscreen');

    const app = await renderApp({ account: SUBSCRIBER });
    await visitControls('Settings');
    await visitSheets('Sign out', 'Delete account');
    await visitControls('Top up');
    await screen.findByLabelText(/^Buy 100/);
    expectAccessibleControls();
    await closeSheet();

    await visitControls('Tutor', 'Ask by voice', 'Cancel recording');
    app.audio.controls.setPermission(false);
    await visitSheets('Ask by voice');
    interceptNextRequest(app, isChatUrl, rejectRequest);
    await askQuestion('I have small hands. Where else can I play C?');
    await screen.findByLabelText('Retry');
    expectAccessibleControls();
    await visitControls('Retry');
    await visitSheets('Report answer');
  },
  async SignIn() {
    await renderApp();
    await visitControls('Sign in');
    await enterText('Email', createEmail());
    await pressControl('Send code');
    await screen.findByLabelText('Sign-in code');
    expectAccessibleControls();
  },
  async Paywall() {
    await renderApp({ account: { plan: 'expired', credits: 0 } });
    expectAccessibleControls();
    await visitControls('See plans', /^Plus,/);
  },
  async Conversations() {
    await renderApp({ account: SUBSCRIBER });
    await pressControl('Past conversations');
    const row = await screen.findByLabelText(CONVERSATION_TITLE);
    for (const actionName of ['rename', 'delete']) {
      await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
      await waitFor(() => expect(countSheets()).toBe(1));
      expectAccessibleControls();
      await closeSheet();
    }
  },
  async HandsFree() {
    await renderApp({ account: SUBSCRIBER });
    await pressControl('Past conversations');
    await pressControl(CONVERSATION_TITLE);
    await screen.findByText(/^Answer 1\./);
    await visitControls('Hands-free', 'Say that again', 'Stop listening');
  },
  async Memory() {
    await renderApp({ account: SUBSCRIBER });
    await visitControls('Settings', 'What the tutor knows');
    await visitSheets('Clear all', 'Add a fact');
  },
  async Acknowledgements() {
    await renderApp();
    await visitControls('Settings', 'Credits and licences');
  },
  async Tuner() {
    await openTool(/^Tuner/);
    await visitControls(/^Tuning:/, 'New tuning');
  },
  async Metronome() {
    await openTool(/^Metronome/);
    await visitSheets(/^Time:/, /^Subdivide:/);
    await visitControls('Start metronome', 'Back');
  },
  async Chords() {
    await openTool(/^Chords/);
    await visitSheets(/^Root:/, /^Type:/);
  },
  async ChordDetail() {
    await renderApp({ account: SUBSCRIBER });
    await askQuestion('How do I play Em?');
    await visitControls('Open in Chords');
  },
  async Scales() {
    await openTool(/^Scales/);
    await visitSheets(/^Root:/, /^Scale:/);
    await visitControls(/fullscreen$/);
  },
  async Shapes() {
    await openTool(/^CAGED/);
    await visitSheets(/^Root:/, /^Type:/);
    for (const segmentLabel of ['Power', 'Triads']) {
      await selectSegment(segmentLabel);
      expectAccessibleControls();
    }
    await visitSheets(/^Strings:/);
  },
  async Identifier() {
    await openTool(/^What am I playing/);
    await visitControls('x 0 2 0 1 0');
  },
  async Circle() {
    await openTool(/^Circle of fifths/);
  },
  async NoteMap() {
    await openTool(/^Note map/);
    await visitControls('Clear notes');
  },
  async EarTraining() {
    await openTool(/^Ear training/);
  },
  async EarRound() {
    await openTool(/^Ear training/);
    // The choices are random, and any of them leads to the feedback.
    await visitControls(/^Intervals, level 1/, /^(Major \w+|Perfect \w+|Octave)$/);
    await visitSheets('Close');
  },
  async PlayAlong() {
    await renderApp();
    await visitControls('Progressions', 'Rooftop Laundry Day');
    await visitSheets(/^Key:/);
  },
};

test.each(Object.entries(VISITS_BY_ROUTE))(
  'every control of the route %s has a label and a role',
  async (_routeName, visitRoute) => {
    await visitRoute();
    expectAccessibleControls();
  },
);

test('every route has a visit', async () => {
  await renderApp({ account: SUBSCRIBER });
  const [tabs] = screen.root.findAll(
    ({ props }) => props.route?.name === 'Tabs' && props.navigation,
  );

  expect(new Set(Object.keys(VISITS_BY_ROUTE))).toEqual(
    new Set(tabs.props.navigation.getState().routeNames),
  );
});
