import { CHAMPIONSHIP_CODE_LENGTH } from '../model';
import type { RandomSource } from '../random';

// Excludes 0, 1, I, L and O, which are confused when read aloud or copied by hand.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const BARE_CODE = new RegExp(`^[A-Z0-9]{${CHAMPIONSHIP_CODE_LENGTH}}$`, 'i');
const CODE_IN_LINK = new RegExp(`/c/([A-Z0-9]{${CHAMPIONSHIP_CODE_LENGTH}})\\b`, 'i');

export function generateChampionshipCode(random: RandomSource): string {
  return Array.from({ length: CHAMPIONSHIP_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(random.randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Extracts a code from a typed code, a link, or a message that contains a link. */
export function extractChampionshipCode(text: string): string | null {
  const code = CODE_IN_LINK.exec(text)?.[1] ?? text.replace(/[\s#-]/g, '');
  return BARE_CODE.test(code) ? code.toUpperCase() : null;
}
