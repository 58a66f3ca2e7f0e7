import type { StoreReceipt } from '@fretside/core';

export interface TopUpPack {
  id: string;
  name: string;
  credits: number;
  /** Formatted by the store, in the user's currency. */
  localizedPrice: string;
}

export interface Plan {
  id: string;
  name: string;
  monthlyCredits: number;
  localizedPrice: string;
  period: 'month';
}

export interface StorePurchase {
  receipt: StoreReceipt;
  /** Tells the store that the purchase was delivered. Call it only after the server recorded it. */
  finish(): Promise<void>;
}

/** `pending`: the store awaits an approval or a payment, and reports the purchase later. */
export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Every method rejects with an `AppError`. `userId` binds a purchase to its account. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  getTopUpPacks(): Promise<TopUpPack[]>;
  purchase(planId: string, userId: string): Promise<PurchaseResult>;
  buyTopUp(packId: string, userId: string): Promise<PurchaseResult>;
  /** Resolves to the store account's current plan and its unfinished purchases. */
  restore(): Promise<StorePurchase[]>;
  /** Opens the store's subscription page. */
  manage(): Promise<void>;
  /**
   * Reports purchases that no `purchase` call awaits: interrupted ones, approved pending ones and
   * renewals. Returns a function that unsubscribes.
   */
  subscribeToUnfinishedPurchases(listener: (purchase: StorePurchase) => void): () => void;
}
