import { Timestamp, type DocumentData, type DocumentSnapshot } from 'firebase-admin/firestore';
import type * as z from 'zod';

function mapFields(fields: object, convert: (value: unknown, name: string) => unknown) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, convert(value, name)]),
  );
}

/**
 * Converts a record to its stored form: drops `id`, and turns each top-level number whose name
 * ends in "At" from epoch milliseconds into a `Timestamp`.
 */
export function toDocumentData(record: object): DocumentData {
  const data = mapFields(record, (value, name) =>
    name.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  );
  delete data.id;
  return data;
}

/** The inverse of `toDocumentData`. Throws if the document is missing or fails `schema`. */
export function parseDocument<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): z.infer<Schema> {
  const data = snapshot.data();
  if (!data) throw new Error(`Missing document in collection ${snapshot.ref.parent.id}`);
  const fields = mapFields(data, (value) =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
  return schema.parse({ ...fields, id: snapshot.id });
}

export function parseOptionalDocument<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): z.infer<Schema> | null {
  return snapshot.exists ? parseDocument(schema, snapshot) : null;
}
