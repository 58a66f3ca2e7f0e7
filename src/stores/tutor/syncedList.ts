import { createStore, type StoreApi } from 'zustand';

import { coalesceCalls } from '@/lib/coalesceCalls';

type ListUpdate<Item> = (items: Item[]) => Item[];

interface ListSource<Item> {
  readCopy(): Promise<Item[] | null>;
  writeCopy(items: Item[]): Promise<void>;
  /** Reads the page after `cursor`, or the first page. */
  readPage(cursor?: Item): Promise<Item[]>;
  /** `pageLength` is that of the page read last, and 0 before any. Defaults to false. */
  hasNextPage?(items: Item[], pageLength: number): boolean;
  /** By default the first page replaces the loaded items. */
  mergeFirstPage?(items: Item[], page: Item[]): Item[];
}

export interface SyncedListState<Item> {
  /** Newest first. Null until the device's copy or the server's data has loaded. */
  items: Item[] | null;
  hasNextPage: boolean;
  /** Why the last `refresh` failed, or null. */
  loadError: unknown;
  /** Why the last `loadNextPage` failed, or null. */
  nextPageError: unknown;
  /** Reads the first page as it is after this call, then retries a failed next page. Never rejects. */
  refresh: () => Promise<void>;
  /** Never rejects. Concurrent calls share one request. */
  loadNextPage: () => Promise<void>;
  /**
   * Applies a change that the server has already accepted. `update` must be idempotent, because it
   * is applied again to the result of any read that was under way.
   */
  updateItems: (update: ListUpdate<Item>) => void;
}

export type SyncedList<Item> = StoreApi<SyncedListState<Item>>;

/** Creates a paged list of server documents that shows the device's copy until the server answers. */
export function createSyncedList<Item extends { id: string }>(
  source: ListSource<Item>,
): SyncedList<Item> {
  const updatesDuringReads = new Set<ListUpdate<Item>[]>();
  let pageLength = 0;
  let runningPageLoad: Promise<void> | null = null;

  const store = createStore<SyncedListState<Item>>((set, get) => ({
    items: null,
    hasNextPage: false,
    loadError: null,
    nextPageError: null,
    refresh: coalesceCalls(() => loadFirstPage().catch((loadError: unknown) => set({ loadError }))),
    loadNextPage() {
      runningPageLoad ??= appendNextPage()
        .catch((nextPageError: unknown) => set({ nextPageError }))
        .finally(() => (runningPageLoad = null));
      return runningPageLoad;
    },
    updateItems(update) {
      for (const updates of updatesDuringReads) updates.push(update);
      saveItems(update(get().items ?? []));
    },
  }));

  function showItems(items: Item[]): void {
    store.setState({ items, hasNextPage: source.hasNextPage?.(items, pageLength) ?? false });
  }

  function saveItems(items: Item[]): void {
    showItems(items);
    // Waiting keeps an early update from overwriting a copy that has not been read yet.
    void copyLoad.then(() => source.writeCopy(store.getState().items ?? []));
  }

  /** Passes the result to `onRead`, with one function that repeats the updates made meanwhile. */
  async function trackRead<Result>(
    read: Promise<Result>,
    onRead: (result: Result, repeatUpdates: ListUpdate<Item>) => void,
  ): Promise<void> {
    const updates: ListUpdate<Item>[] = [];
    updatesDuringReads.add(updates);
    try {
      onRead(await read, (items) => updates.reduce((result, update) => update(result), items));
    } finally {
      updatesDuringReads.delete(updates);
    }
  }

  async function loadFirstPage(): Promise<void> {
    store.setState({ loadError: null });
    await copyLoad;
    await trackRead(source.readPage(), (page, repeatUpdates) => {
      pageLength = page.length;
      saveItems(repeatUpdates(source.mergeFirstPage?.(store.getState().items ?? [], page) ?? page));
    });
    const { nextPageError, loadNextPage } = store.getState();
    if (nextPageError !== null) void loadNextPage();
  }

  async function appendNextPage(): Promise<void> {
    const getCursor = () => store.getState().items?.at(-1);
    let isCursorStale = true;
    store.setState({ nextPageError: null });
    // A refresh or an update can change the end of the list while its next page is being read.
    while (isCursorStale && store.getState().hasNextPage) {
      const cursor = getCursor();
      await trackRead(source.readPage(cursor), (page, repeatUpdates) => {
        isCursorStale = getCursor()?.id !== cursor?.id;
        if (isCursorStale) return;
        pageLength = page.length;
        const items = store.getState().items ?? [];
        const loadedIds = new Set(items.map(({ id }) => id));
        saveItems(repeatUpdates([...items, ...page.filter(({ id }) => !loadedIds.has(id))]));
      });
    }
  }

  const copyLoad = trackRead(source.readCopy(), (copy, repeatUpdates) => {
    if (copy) showItems(repeatUpdates(copy));
  });

  return store;
}

export function removeItem<Item extends { id: string }>(items: Item[], itemId: string): Item[] {
  return items.filter(({ id }) => id !== itemId);
}
