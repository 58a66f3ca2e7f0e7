import { AppError, type ProductCatalog } from '@fretside/core';

/** Keep a product here for as long as anyone owns it: renewals look up its credits. */
export const PRODUCT_CATALOG: ProductCatalog = {
  plans: [
    { id: 'plan_starter', name: 'Starter', credits: 300 },
    { id: 'plan_plus', name: 'Plus', credits: 900 },
  ],
  packs: [
    { id: 'pack_100', name: '100 credits', credits: 100 },
    { id: 'pack_500', name: '500 credits', credits: 500 },
  ],
};

type ProductKind = 'plan' | 'pack';

export function getProduct(productId: string): { kind: ProductKind; credits: number } {
  const plan = PRODUCT_CATALOG.plans.find(({ id }) => id === productId);
  if (plan) return { kind: 'plan', credits: plan.credits };
  const pack = PRODUCT_CATALOG.packs.find(({ id }) => id === productId);
  if (pack) return { kind: 'pack', credits: pack.credits };
  throw new AppError('receipt_invalid', 'productId is not in the catalog');
}
