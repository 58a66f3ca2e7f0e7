import * as z from 'zod';

const MAX_PRODUCT_ID_LENGTH = 100;
const MAX_RECEIPT_LENGTH = 20_000;

/** `id` is the product id in both stores. Prices come from the store. */
const productSchema = z.object({ id: z.string(), name: z.string(), credits: z.int() });

export const productCatalogSchema = z.object({
  plans: z.array(productSchema),
  packs: z.array(productSchema),
});
export type ProductCatalog = z.infer<typeof productCatalogSchema>;

export const storeReceiptSchema = z.strictObject({
  store: z.enum(['app_store', 'play_store']),
  productId: z.string().min(1).max(MAX_PRODUCT_ID_LENGTH),
  /** The App Store transaction id, or the Google Play purchase token. */
  token: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type StoreReceipt = z.infer<typeof storeReceiptSchema>;
