import { createSyncedList, removeItem } from '../syncedList';

const createItems = (ids) => [...ids].map((id) => ({ id }));
const flushPromises = () => new Promise(setImmediate);

/** Returns a list whose page reads the test resolves by hand. */
function createTestList(copyIds = null) {
  const reads = [];
  const source = {
    copy: copyIds && createItems(copyIds),
    readCopy: async () => source.copy,
    writeCopy: async (items) => void (source.copy = items),
    readPage: (cursor) => new Promise((resolve, reject) => reads.push({ cursor, resolve, reject })),
    hasNextPage: (_items, pageLength) => pageLength === 2,
  };
  const list = createSyncedList(source);
  const getIds = () =>
    list
      .getState()
      .items?.map(({ id }) => id)
      .join('');
  async function resolveRead(ids) {
    await flushPromises();
    reads.shift().resolve(createItems(ids));
    await flushPromises();
  }
  return { ...list.getState(), list, source, reads, getIds, resolveRead };
}

test('the copy is shown until the first page replaces it', async () => {
  const { refresh, getIds, resolveRead, source } = createTestList('xy');
  void refresh();
  await flushPromises();
  expect(getIds()).toBe('xy');

  await resolveRead('a');
  expect(getIds()).toBe('a');
  expect(source.copy).toEqual(createItems('a'));
});

test('a failed refresh keeps the copy and reports the error', async () => {
  const { refresh, getIds, reads, list } = createTestList('xy');
  const error = new Error('offline');
  const completion = refresh();
  await flushPromises();
  reads[0].reject(error);
  await completion;

  expect(getIds()).toBe('xy');
  expect(list.getState().loadError).toBe(error);
});

test('concurrent refreshes share one read', async () => {
  const { refresh, reads } = createTestList();
  void refresh();
  void refresh();
  await flushPromises();

  expect(reads).toHaveLength(1);
});

test('a refresh during a read is followed by another read', async () => {
  const { refresh, getIds, resolveRead } = createTestList();
  void refresh();
  await flushPromises();
  void refresh();
  await resolveRead('a');
  await resolveRead('ba');

  expect(getIds()).toBe('ba');
});

test('a read that began before a deletion does not bring the item back', async () => {
  const { refresh, updateItems, getIds, resolveRead } = createTestList('ab');
  void refresh();
  await flushPromises();
  updateItems((items) => removeItem(items, 'a'));
  await resolveRead('ab');

  expect(getIds()).toBe('b');
});

test('an update before the copy has loaded loses neither', async () => {
  const { updateItems, getIds, source } = createTestList('xy');
  updateItems((items) => [{ id: 'a' }, ...removeItem(items, 'a')]);
  await flushPromises();

  expect(getIds()).toBe('axy');
  expect(source.copy).toEqual(createItems('axy'));
});

test('a page is read again if the end of the list changed meanwhile', async () => {
  const { refresh, loadNextPage, updateItems, getIds, resolveRead, reads } = createTestList();
  void refresh();
  await resolveRead('ab');
  void loadNextPage();
  updateItems((items) => removeItem(items, 'b'));
  await resolveRead('cd');
  expect(reads).toMatchObject([{ cursor: { id: 'a' } }]);

  await resolveRead('c');
  expect(getIds()).toBe('ac');
});

test('a successful refresh retries a page that failed to load', async () => {
  const { refresh, loadNextPage, getIds, resolveRead, reads } = createTestList();
  void refresh();
  await resolveRead('ab');
  const pageLoad = loadNextPage();
  reads.shift().reject(new Error('offline'));
  await pageLoad;

  void refresh();
  await resolveRead('ab');
  await resolveRead('c');
  expect(getIds()).toBe('abc');
});
