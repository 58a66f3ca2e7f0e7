import { type EarHistory, EMPTY_HISTORY, historySchema } from '@/lib/earTraining/history';

import { createDeviceStore } from './deviceStore';
import type { AppScope } from './scope';
import { createAppStoreHook } from './scopeContext';

const EAR_HISTORY_FORMAT = { key: 'earHistory', version: 1, schema: historySchema };

export function createEarHistoryStore(app: AppScope) {
  return createDeviceStore<EarHistory>(app, EAR_HISTORY_FORMAT, EMPTY_HISTORY);
}

export const useEarHistoryStore = createAppStoreHook(createEarHistoryStore);
