import { AppError } from '@fretside/core';
import type * as z from 'zod';

const REQUEST_TIMEOUT_MS = 7000;

interface StoreResponse {
  status: number;
  /** Null if the body is not JSON. */
  body: unknown;
}

/** Sends an authorized GET. Errors never quote the URL, which holds the purchase token. */
export async function requestStore(
  url: string,
  getAccessToken: () => Promise<string>,
): Promise<StoreResponse> {
  const accessToken = await getAccessToken();
  try {
    const response = await fetch(url, {
      headers: { accept: 'application/json', authorization: `Bearer ${accessToken}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return { status: response.status, body: await response.json().catch(() => null) };
  } catch {
    throw new AppError('store_unavailable', `No response from ${new URL(url).host}`);
  }
}

/** An answer of an unknown shape is the store's fault, so the purchase stays open for a retry. */
export function parseStoreData<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
): z.infer<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const fieldNames = result.error.issues.map(({ path }) => path.join('.') || 'body');
  throw new AppError('store_unavailable', `Unexpected store data in ${fieldNames.join(', ')}`);
}

export function parseStoreResponse<Schema extends z.ZodType>(
  schema: Schema,
  { status, body }: StoreResponse,
): z.infer<Schema> {
  if (status !== 200) throw new AppError('store_unavailable', `The store returned HTTP ${status}`);
  return parseStoreData(schema, body);
}
