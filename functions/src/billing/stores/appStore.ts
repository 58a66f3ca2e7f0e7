// The App Store Server API: https://developer.apple.com/documentation/appstoreserverapi
import { AppError } from '@fretside/core';
import jwt from 'jsonwebtoken';
import * as z from 'zod';

import { parseStoreData, parseStoreResponse, requestStore } from './storeRequest';
import type { StoreClient, StorePurchase } from './types';

export const APP_STORE_URLS = {
  productionUrl: 'https://api.storekit.apple.com',
  sandboxUrl: 'https://api.storekit-sandbox.apple.com',
};

interface AppStoreConfig {
  productionUrl: string;
  sandboxUrl: string;
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key, in PEM format. */
  privateKey: string;
}

const TRANSACTION_ID_PATTERN = /^\d{1,32}$/;

/** InvalidTransactionIdError and TransactionIdNotFoundError. Other 404 codes ask for a retry. */
const unknownTransactionSchema = z.object({ errorCode: z.literal([4_000_006, 4_040_010]) });

const transactionResponseSchema = z.object({ signedTransactionInfo: z.string() });

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  quantity: z.int().positive().default(1),
  appAccountToken: z.string().optional(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});
type AppStoreTransaction = z.infer<typeof transactionSchema>;

const renewalInfoSchema = z.object({ autoRenewStatus: z.literal([0, 1]) });

const subscriptionStatusesSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.literal([1, 2, 3, 4, 5]),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

/** 3 is billing retry outside the grace period, which gives no access. */
const STATUS_BY_CODE = {
  1: 'active',
  2: 'expired',
  3: 'expired',
  4: 'grace',
  5: 'revoked',
} as const;

/** The signature is not checked: the data comes from Apple over TLS, never from the client. */
function decodeSignedData<Schema extends z.ZodType>(schema: Schema, signedData: string) {
  return parseStoreData(schema, jwt.decode(signedData));
}

export function createAppStoreClient(config: AppStoreConfig): StoreClient {
  async function createAccessToken(): Promise<string> {
    return jwt.sign({ bid: config.bundleId }, config.privateKey, {
      algorithm: 'ES256',
      keyid: config.keyId,
      issuer: config.issuerId,
      audience: 'appstoreconnect-v1',
      expiresIn: '5m',
    });
  }

  /** Looks in production and then in the sandbox, as Apple advises. */
  async function findTransaction(transactionId: string) {
    const path = `/inApps/v1/transactions/${transactionId}`;
    const isUnknown = (body: unknown) => unknownTransactionSchema.safeParse(body).success;

    const production = await requestStore(config.productionUrl + path, createAccessToken);
    // Production answers 401 until the app's first release, while App Review buys in the sandbox.
    if (!isUnknown(production.body) && production.status !== 401) {
      return { baseUrl: config.productionUrl, response: production };
    }
    const sandbox = await requestStore(config.sandboxUrl + path, createAccessToken);
    if (!isUnknown(sandbox.body)) return { baseUrl: config.sandboxUrl, response: sandbox };
    throw production.status === 401
      ? new AppError('store_unavailable', 'The production App Store returned HTTP 401')
      : new AppError('receipt_invalid', 'The App Store does not know the transaction');
  }

  function toPurchase(transaction: AppStoreTransaction): StorePurchase {
    if (transaction.bundleId !== config.bundleId) {
      const message = `Expected bundleId ${config.bundleId}, got ${transaction.bundleId}`;
      throw new AppError('receipt_invalid', message);
    }
    return {
      purchaseId: transaction.originalTransactionId,
      transactionId: transaction.transactionId,
      productId: transaction.productId,
      quantity: transaction.quantity,
      accountUid: transaction.appAccountToken?.toLowerCase() ?? null,
      isSandbox: transaction.environment !== 'Production',
      status: transaction.revocationDate === undefined ? 'active' : 'revoked',
      expiresAt: transaction.expiresDate ?? null,
      willRenew: false,
    };
  }

  async function getSubscription(baseUrl: string, purchaseId: string): Promise<StorePurchase> {
    const url = `${baseUrl}/inApps/v1/subscriptions/${purchaseId}`;
    const response = await requestStore(url, createAccessToken);
    const latest = parseStoreResponse(subscriptionStatusesSchema, response)
      .data.flatMap(({ lastTransactions }) => lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === purchaseId);
    if (!latest) throw new AppError('store_unavailable', 'The subscription has no status yet');

    const status = STATUS_BY_CODE[latest.status];
    const { autoRenewStatus } = decodeSignedData(renewalInfoSchema, latest.signedRenewalInfo);
    return {
      ...toPurchase(decodeSignedData(transactionSchema, latest.signedTransactionInfo)),
      status,
      willRenew: autoRenewStatus === 1,
    };
  }

  return {
    async getPurchase({ token }) {
      if (!TRANSACTION_ID_PATTERN.test(token)) {
        throw new AppError('receipt_invalid', 'token is not an App Store transaction id');
      }
      const { baseUrl, response } = await findTransaction(token);
      const { signedTransactionInfo } = parseStoreResponse(transactionResponseSchema, response);
      const purchase = toPurchase(decodeSignedData(transactionSchema, signedTransactionInfo));
      const isSubscription = purchase.expiresAt !== null;
      return isSubscription ? getSubscription(baseUrl, purchase.purchaseId) : purchase;
    },
  };
}
