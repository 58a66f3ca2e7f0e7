import { useEffect } from 'react';
import { useStore } from 'zustand';

import { subscribeToResume } from '@/stores/connectivityStore';
import { useAppScope } from '@/stores/scopeContext';
import type { SyncedList, SyncedListState } from '@/stores/tutor/syncedList';

/** Returns a list's state, and refreshes the list on mount, on reconnecting and in the foreground. */
export function useSyncedList<Item>(list: SyncedList<Item>): SyncedListState<Item> {
  const app = useAppScope();
  useEffect(() => {
    const refreshList = () => void list.getState().refresh();
    refreshList();
    return subscribeToResume(app, refreshList);
  }, [app, list]);
  return useStore(list);
}
