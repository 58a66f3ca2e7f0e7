import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { AccountScope, AppScope } from '../../scope';
import { createMessageCopies, MAX_COPIED_CONVERSATION_COUNT } from '../messageCopies';
import { mergeMessages } from '../messageLists';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
afterEach(() => AsyncStorage.clear());

const MEGABYTE = 1024 * 1024;

/** Returns `count` messages, newest first, the oldest of which has `firstNumber`. */
function createMessages(firstNumber, count, text = 'Hello') {
  return Array.from({ length: count }, (_, index) => {
    const sequenceNumber = firstNumber + count - 1 - index;
    return {
      id: `message-${sequenceNumber}`,
      sequenceNumber,
      role: 'user',
      text,
      speechText: '',
      inputMode: 'text',
      diagrams: [],
      memoryItemIds: [],
      creditsCharged: 0,
      createdAt: 0,
    };
  });
}

const createCopies = () => createMessageCopies(new AccountScope(new AppScope({}), 'user'));

describe('mergeMessages', () => {
  test('returns the newest unbroken run of any two pages', () => {
    const page = fc.record({ first: fc.nat(30), count: fc.integer({ min: 1, max: 20 }) });
    const property = fc.property(page, page, (left, right) => {
      const [lower, upper] = left.first <= right.first ? [left, right] : [right, left];
      const first = lower.first + lower.count >= upper.first ? lower.first : upper.first;
      const end = Math.max(left.first + left.count, right.first + right.count);
      expect(
        mergeMessages(
          createMessages(left.first, left.count),
          createMessages(right.first, right.count),
        ),
      ).toEqual(createMessages(first, end - first));
    });
    fc.assert(property, { seed: 1 });
  });

  test('keeps the identity of a loaded message', () => {
    const loadedMessages = createMessages(0, 1);
    expect(mergeMessages(loadedMessages, createMessages(0, 2))[1]).toBe(loadedMessages[0]);
  });
});

describe('message copies', () => {
  test('stay within half of Android’s storage with the longest messages', async () => {
    const copies = createCopies();
    const messages = createMessages(0, 200, '♯'.repeat(2000));
    await Promise.all(
      Array.from({ length: 40 }, (_, index) => copies.writeCopy(`${index}`, messages)),
    );

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const byteCount = entries.reduce((sum, [, json]) => sum + Buffer.byteLength(json), 0);
    expect(byteCount).toBeLessThan(3 * MEGABYTE);
    expect((await copies.readCopy('39')).slice(0, 20)).toEqual(messages.slice(0, 20));
  });

  test('evict the least recently written conversation', async () => {
    const copies = createCopies();
    const ids = Array.from({ length: MAX_COPIED_CONVERSATION_COUNT }, (_, index) => `${index}`);
    await Promise.all([...ids, '0', 'new'].map((id) => copies.writeCopy(id, createMessages(0, 2))));

    expect(await copies.readCopy('0')).toHaveLength(2);
    expect(await copies.readCopy('1')).toBeNull();
  });
});
