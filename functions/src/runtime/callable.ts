import {
  AppError,
  CALLABLES,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  type ErrorCode,
} from '@fretside/core';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest as HttpsCall,
  type FunctionsErrorCode,
  type Request,
} from 'firebase-functions/https';

import { assertAccountExists } from '../account/accountStatus';
import { describeError } from './errorLogging';
import { paths } from './paths';
import type { ServerContext } from './serverContext';

const DEFAULT_OPTIONS: CallableOptions = {
  timeoutSeconds: 30,
  memory: '512MiB',
  concurrency: 80,
  maxInstances: 10,
};

const STATUS_BY_ERROR_CODE: Record<ErrorCode, FunctionsErrorCode> = {
  invalid_request: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  rate_limited: 'resource-exhausted',
  invite_invalid: 'invalid-argument',
  login_code_incorrect: 'invalid-argument',
  login_code_expired: 'failed-precondition',
  mail_unavailable: 'unavailable',
  plan_required: 'permission-denied',
  insufficient_credits: 'failed-precondition',
  conversation_not_found: 'not-found',
  message_not_found: 'not-found',
  turn_in_progress: 'aborted',
  tutor_unavailable: 'unavailable',
  audio_invalid: 'invalid-argument',
  memory_full: 'failed-precondition',
  receipt_invalid: 'invalid-argument',
  receipt_owned_by_other_account: 'permission-denied',
  store_unavailable: 'unavailable',
  network_unavailable: 'unavailable',
  internal: 'internal',
};

function toHttpsError(error: unknown): HttpsError {
  const { code, message, retryAfterSeconds } =
    error instanceof AppError ? error : new AppError('internal', 'Unexpected server error');
  const details = retryAfterSeconds === undefined ? { code } : { code, retryAfterSeconds };
  return new HttpsError(STATUS_BY_ERROR_CODE[code], message, details);
}

function parseRequest<Name extends CallableName>(name: Name, data: unknown): CallableRequest<Name> {
  const result = CALLABLES[name].request.safeParse(data);
  if (result.success) return result.data as CallableRequest<Name>;
  const issues = result.error.issues.map(
    ({ path, code }) => `${path.join('.') || 'data'}: ${code}`,
  );
  throw new AppError('invalid_request', `Invalid ${name} request (${issues.join(', ')})`);
}

function defineLoggedCallable<Response>(
  { logger, getNowMs }: ServerContext,
  name: CallableName,
  options: CallableOptions,
  handleCall: (call: HttpsCall<unknown>) => Promise<Response>,
) {
  return onCall({ ...DEFAULT_OPTIONS, ...options }, async (call: HttpsCall<unknown>) => {
    const startMs = getNowMs();
    const getFields = () => ({ name, uid: call.auth?.uid, durationMs: getNowMs() - startMs });
    try {
      const response = await handleCall(call);
      logger.info('call_succeeded', getFields());
      return response;
    } catch (error) {
      const httpsError = toHttpsError(error);
      const severity = httpsError.httpErrorCode.status >= 500 ? 'error' : 'warn';
      logger[severity]('call_failed', { ...getFields(), ...describeError(error) });
      throw httpsError;
    }
  });
}

/** Defines a callable that needs no sign-in. `handle` reports expected failures as `AppError`. */
export function definePublicCallable<Name extends CallableName>(
  context: ServerContext,
  name: Name,
  options: CallableOptions,
  handle: (request: CallableRequest<Name>, rawRequest: Request) => Promise<CallableResponse<Name>>,
) {
  return defineLoggedCallable(context, name, options, (call) =>
    handle(parseRequest(name, call.data), call.rawRequest),
  );
}

/** Defines a callable for a signed-in user. A deleted account's token is refused. */
export function defineCallable<Name extends CallableName>(
  context: ServerContext,
  name: Name,
  options: CallableOptions,
  handle: (request: CallableRequest<Name>, uid: string) => Promise<CallableResponse<Name>>,
) {
  return defineLoggedCallable(context, name, options, async ({ auth, data }) => {
    if (!auth) throw new AppError('unauthenticated', `${name} requires an ID token`);
    const request = parseRequest(name, data);
    assertAccountExists(await context.firestore.doc(paths.user(auth.uid)).get());
    return handle(request, auth.uid);
  });
}
