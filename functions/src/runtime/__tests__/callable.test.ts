import { createTestUser } from '../../../../test/support/serverAccounts';
import {
  callFunction,
  createTestContext,
  getOutcome,
} from '../../../../test/support/serverContext';
import { defineCallable } from '../callable';

const context = createTestContext();
const handle = jest.fn();
const callable = defineCallable(context, 'addMemoryItem', {}, handle);
let uid;

beforeAll(async () => {
  uid = await createTestUser(context);
});
afterEach(() => handle.mockReset());
afterAll(context.dispose);

it('passes on the parsed request and the uid', async () => {
  await callFunction(callable, { text: ' Small hands ' }, uid);
  expect(handle).toHaveBeenCalledWith({ text: 'Small hands' }, uid);
});

it.each([
  ['a visitor', undefined],
  ['an Auth user without an account', 'anonymous-uid'],
])('refuses %s', async (_, callerUid) => {
  expect(await getOutcome(callFunction(callable, { text: 'x' }, callerUid))).toBe(
    'unauthenticated',
  );
  expect(handle).not.toHaveBeenCalled();
});

it.each([null, 'text', {}, { text: 5 }, { text: 'x', extra: 1 }])('refuses %j', async (data) => {
  expect(await getOutcome(callFunction(callable, data, uid))).toBe('invalid_request');
  expect(handle).not.toHaveBeenCalled();
});

it("keeps an unexpected error's message out of the response and the log", async () => {
  handle.mockRejectedValue(new TypeError('private text\n    at private text'));

  await expect(callFunction(callable, { text: 'private text' }, uid)).rejects.toMatchObject({
    message: 'Unexpected server error',
    details: { code: 'internal' },
  });
  expect(context.logEntries.at(-1)).toMatchObject({
    severity: 'error',
    errorName: 'TypeError',
    errorStack: expect.stringContaining('callable.test.ts'),
  });
  expect(JSON.stringify(context.logEntries)).not.toContain('private');
});
