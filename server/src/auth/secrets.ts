import { hash, randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function computeSha256(value: string): string {
  return hash('sha256', value, 'base64url');
}

export function generateSignInCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Uses scrypt because a fast hash of six digits is reversed long before the code expires. */
export async function hashSignInCode(code: string, email: string): Promise<string> {
  return (await deriveKey(code, email, 32)).toString('base64url');
}
