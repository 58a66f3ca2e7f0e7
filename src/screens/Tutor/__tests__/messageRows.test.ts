import { listMessageRows } from '../messageRows';

const MESSAGES = [3, 2, 1, 0].map((sequenceNumber) => ({
  id: `${sequenceNumber}`,
  sequenceNumber,
}));

const listRowIds = (turn) => listMessageRows(MESSAGES, [turn]).map(({ id }) => id);

test('a failed question stays where it was asked', () => {
  const turn = { messageId: 'failed', previousSequenceNumber: 1, error: new Error('failed') };
  expect(listRowIds(turn)).toEqual(['0', '1', 'failed', '2', '3']);
});

test('a question that is being sent is last', () => {
  const turn = { messageId: 'sending', previousSequenceNumber: -1, error: null };
  expect(listRowIds(turn)).toEqual(['0', '1', '2', '3', 'sending']);
});

test('a pending question that is already stored is listed once', () => {
  const turn = { messageId: '2', previousSequenceNumber: 1, error: null };
  expect(listRowIds(turn)).toEqual(['0', '1', '2', '3']);
});
