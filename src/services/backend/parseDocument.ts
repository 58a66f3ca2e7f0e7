import { type DocumentSnapshot, Timestamp } from 'firebase/firestore/lite';
import type * as z from 'zod';

/** Parses a document, with its id as `id` and each `Timestamp` field as epoch milliseconds. */
export function parseDocument<Data>(schema: z.ZodType<Data>, snapshot: DocumentSnapshot): Data {
  const fields = Object.entries(snapshot.data() ?? {}).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return schema.parse({ ...Object.fromEntries(fields), id: snapshot.id });
}
