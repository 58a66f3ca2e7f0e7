import type { Request } from 'firebase-functions/https';

import { definePublicCallable } from '../runtime/callable';
import { hashWithKey } from '../runtime/hashing';
import { consumeRateLimit, type RateLimitName } from '../runtime/rateLimiter';
import type { ServerContext } from '../runtime/serverContext';
import type { SendMail } from './mail';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export interface AuthServices {
  sendMail: SendMail;
  /** The secret for hashing login codes and caller addresses. */
  hashKey: string;
  getCallerAddress: (rawRequest: Request) => string;
}

export function createAuthFunctions(context: ServerContext, getServices: () => AuthServices) {
  function consumeCallerLimit(rawRequest: Request, name: RateLimitName): Promise<void> {
    const { hashKey, getCallerAddress } = getServices();
    return consumeRateLimit(context, hashWithKey(hashKey, getCallerAddress(rawRequest)), name);
  }

  return {
    requestCode: definePublicCallable(context, 'requestCode', {}, async (request, rawRequest) => {
      await consumeCallerLimit(rawRequest, 'codeRequest');
      await requestCode(context, getServices(), request);
      return {};
    }),
    verifyCode: definePublicCallable(context, 'verifyCode', {}, async (request, rawRequest) => {
      await consumeCallerLimit(rawRequest, 'codeGuess');
      return verifyCode(context, getServices().hashKey, request);
    }),
  };
}
