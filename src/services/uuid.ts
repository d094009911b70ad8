import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Built from random bytes, because browsers provide `crypto.randomUUID` only in secure contexts. */
export function randomUUID(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
