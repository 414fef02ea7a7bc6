import { createHash, randomBytes } from 'node:crypto';

/** Generates an opaque 256-bit token. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The form in which a token is stored. A fast hash is sufficient because tokens are random and long. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
