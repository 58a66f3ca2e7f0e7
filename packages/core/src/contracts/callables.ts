import * as z from 'zod';

import { planStatusSchema } from './account';
import { productCatalogSchema, storeReceiptSchema } from './billing';
import {
  addMemoryItemRequestSchema,
  chatRequestSchema,
  chatResponseSchema,
  memoryItemSchema,
  reportMessageRequestSchema,
} from './conversation';
import {
  requestCodeRequestSchema,
  verifyCodeRequestSchema,
  verifyCodeResponseSchema,
} from './signIn';

const emptySchema = z.strictObject({});

/** Every callable function. The server parses `request`, and the app parses `response`. */
export const CALLABLES = {
  requestCode: { request: requestCodeRequestSchema, response: emptySchema },
  verifyCode: { request: verifyCodeRequestSchema, response: verifyCodeResponseSchema },
  deleteAccount: { request: emptySchema, response: emptySchema },
  listProducts: { request: emptySchema, response: productCatalogSchema },
  redeemPurchase: { request: storeReceiptSchema, response: planStatusSchema },
  refreshEntitlement: { request: emptySchema, response: planStatusSchema },
  chat: { request: chatRequestSchema, response: chatResponseSchema },
  addMemoryItem: { request: addMemoryItemRequestSchema, response: memoryItemSchema },
  clearMemory: { request: emptySchema, response: emptySchema },
  reportMessage: { request: reportMessageRequestSchema, response: emptySchema },
};

export type CallableName = keyof typeof CALLABLES;
export type CallableRequest<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['request']
>;
export type CallableResponse<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['response']
>;
