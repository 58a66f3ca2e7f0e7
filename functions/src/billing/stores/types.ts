import type { StoreReceipt } from '@fretside/core';

export const PURCHASE_STATUSES = ['active', 'grace', 'expired', 'revoked'] as const;

/** A purchase as its store reports it now. */
export interface StorePurchase {
  /** Stays the same across a subscription's renewals. */
  purchaseId: string;
  /** The latest payment. Each one earns one grant. */
  transactionId: string;
  /** For a subscription, the current plan, which can differ from the receipt's. */
  productId: string;
  quantity: number;
  /** The uid that the app attached at purchase. Null for a purchase made outside the app. */
  accountUid: string | null;
  isSandbox: boolean;
  /** A pack is `active` or `revoked`. */
  status: (typeof PURCHASE_STATUSES)[number];
  /** The end of the paid period. Null for a pack. */
  expiresAt: number | null;
  willRenew: boolean;
}

export interface StoreClient {
  /** Throws `receipt_invalid` unless the store knows this purchase of this app, or `store_unavailable`. */
  getPurchase(receipt: StoreReceipt): Promise<StorePurchase>;
  /** The purchase ids of packs refunded since `sinceMs`, where `getPurchase` may not report that. */
  listRefundedPackIds?(sinceMs: number): Promise<string[]>;
}

export type StoreClients = Record<StoreReceipt['store'], StoreClient>;
