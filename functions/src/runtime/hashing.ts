import { createHash, createHmac } from 'node:crypto';

/** A fixed-length document id for a value that may be long, personal or contain "/". */
export function hashValue(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** For values with so few possibilities that an unkeyed hash could be reversed by enumeration. */
export function hashWithKey(key: string, value: string): string {
  return createHmac('sha256', key).update(value).digest('hex');
}
