import {
  ErrorCode,
  type MutationRequestPurchaseArgs,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';

export type PaymentOutcome = Purchase | 'pending' | 'cancelled';

const OUTCOMES_BY_ERROR_CODE = new Map<unknown, PaymentOutcome>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
]);

/**
 * Shows the store's payment sheet. expo-iap reports the result as an event, except for a change to
 * a cheaper plan: that only returns the current plan's purchase, which runs to its end.
 */
export async function requestPayment(
  productId: string,
  request: MutationRequestPurchaseArgs,
): Promise<PaymentOutcome> {
  const subscriptions: { remove(): void }[] = [];
  try {
    const purchase = await new Promise<Purchase>((resolve, reject) => {
      subscriptions.push(
        purchaseUpdatedListener((update) => update.productId === productId && resolve(update)),
        purchaseErrorListener(reject),
      );
      requestPurchase(request).then((result) => {
        const [returnedPurchase] = [result].flat();
        if (returnedPurchase) resolve(returnedPurchase);
      }, reject);
    });
    return purchase.purchaseState === 'pending' ? 'pending' : purchase;
  } catch (error) {
    const outcome = OUTCOMES_BY_ERROR_CODE.get((error as { code?: unknown }).code);
    if (outcome) return outcome;
    throw error;
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}
