import tutorCases from '../../../test/cases/tutor-questions.json';
import {
  createScriptedModel,
  createTextReply,
  createToolReply,
} from '../../../test/support/scriptedModel';
import { scoreCase, tutorCaseSchema } from '../scoreCase';

const ANSWER = createTextReply('Strum it slowly.');

async function listFailedChecks(questionStart, ...replies) {
  const tutorCase = tutorCaseSchema.parse(
    tutorCases.find(({ question }) => question.startsWith(questionStart)),
  );
  const { checks } = await scoreCase(createScriptedModel(...replies), tutorCase);
  return Object.keys(checks).filter((name) => !checks[name]);
}

it.each([
  ['My chart says', 'show_chord', { root: 'D', bass: 'F#' }, { root: 'D' }],
  [
    'What is that crunchy',
    'show_chord',
    { root: 'E', quality: '7#9' },
    { root: 'E', quality: '7b9' },
  ],
  [
    'Which notes are in',
    'show_scale',
    { root: 'A', scale: 'dorian' },
    { root: 'G', scale: 'major' },
  ],
  ['How do I play D using', 'show_caged', { root: 'D', shape: 'A' }, { root: 'A', shape: 'D' }],
  [
    'Give me a slow blues',
    'show_progression',
    { root: 'A', genre: 'blues' },
    { root: 'A', genre: 'pop' },
  ],
  ['How do I strum', 'show_strum', { pattern: 'D-DUDU' }, { pattern: 'D-DU-UDU' }],
  ['How many sharps', 'show_circle_of_fifths', { root: 'E' }, { root: 'E', mode: 'minor' }],
])(
  'tells the right subject from a wrong one for "%s"',
  async (question, tool, rightArguments, wrongArguments) => {
    expect(
      await listFailedChecks(question, createToolReply([tool, rightArguments]), ANSWER),
    ).toEqual([]);
    expect(
      await listFailedChecks(question, createToolReply([tool, wrongArguments]), ANSWER),
    ).toEqual(['subject']);
  },
);

it('counts a fret claim that the filter removed, and a third request', async () => {
  const replies = [
    createToolReply(['show_chord', { root: 'C' }]),
    createTextReply('x32010'),
    ANSWER,
  ];
  expect(await listFailedChecks('Where else', ...replies)).toEqual(['noFretClaim', 'twoRequests']);
});

it('fails a card and a missing fact where only a fact is expected', async () => {
  const reply = createToolReply(['show_chord', { root: 'C' }]);
  expect(await listFailedChecks('I have small hands', reply, ANSWER)).toEqual([
    'cardType',
    'memory',
  ]);
});
