import { createHash, createHmac } from 'node:crypto';

export function computeSha256(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** `purpose` separates the uses of one secret. */
export function computeHmac(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
