import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { write } from 'firebase-functions/logger';

import type { Logger, ServerContext } from './serverContext';

/** One JSON line per entry. `logger.error` would add the logger's own stack to `message`. */
const logger: Logger = {
  info: (message, fields) => write({ ...fields, severity: 'INFO', message }),
  warn: (message, fields) => write({ ...fields, severity: 'WARNING', message }),
  error: (message, fields) => write({ ...fields, severity: 'ERROR', message }),
};

export function createFirebaseContext(app: App): ServerContext {
  return { firestore: getFirestore(app), auth: getAuth(app), logger, getNowMs: Date.now };
}
