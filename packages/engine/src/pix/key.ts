import { DomainError } from '../errors';
import { PIX_KEY_TYPES, type PixKeyType } from '../model';

const MAX_KEY_LENGTH = 77;
const AREA_CODE = '(?:1[1-9]|2[12478]|3[1-578]|4[1-9]|5[1345]|6[1-9]|7[134579]|8[1-9]|9[1-9])';
const MOBILE_NUMBER = new RegExp(`^(?:\\+?55)?0?(${AREA_CODE}9\\d{8})$`);
const EMAIL_ADDRESS = /^[a-z0-9.!#$&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const UUID_GROUPS = /^([0-9a-f]{8})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{12})$/;

export interface PixKey {
  type: PixKeyType;
  key: string;
}

/** Also removes the Unicode dashes and direction marks that contact apps add to copied numbers. */
function removeSeparators(text: string): string {
  return text.replace(/[\s./()\u2010-\u2015\u202a-\u202e-]/g, '');
}

/** Modulo 11 with weights from 2 to `maxWeight`, right to left. Letters count as their ASCII code minus 48. */
function computeCheckDigit(body: string, maxWeight: number): number {
  const weightedSum = [...body]
    .reverse()
    .reduce(
      (sum, character, index) =>
        sum + (character.charCodeAt(0) - 48) * (2 + (index % (maxWeight - 1))),
      0,
    );
  const remainder = weightedSum % 11;
  return remainder < 2 ? 0 : 11 - remainder;
}

function hasValidCheckDigits(taxId: string, maxWeight: number): boolean {
  const body = taxId.slice(0, -2);
  const bodyWithFirstDigit = body + computeCheckDigit(body, maxWeight);
  const isRepeatedDigit = new Set(taxId).size === 1;
  return (
    !isRepeatedDigit &&
    taxId === bodyWithFirstDigit + computeCheckDigit(bodyWithFirstDigit, maxWeight)
  );
}

const KEY_NORMALIZERS: Record<PixKeyType, (text: string) => string | null> = {
  cpf(text) {
    const cpf = removeSeparators(text);
    return /^\d{11}$/.test(cpf) && hasValidCheckDigits(cpf, 11) ? cpf : null;
  },
  cnpj(text) {
    const cnpj = removeSeparators(text).toUpperCase();
    return /^[0-9A-Z]{12}\d{2}$/.test(cnpj) && hasValidCheckDigits(cnpj, 9) ? cnpj : null;
  },
  phone(text) {
    const nationalNumber = MOBILE_NUMBER.exec(removeSeparators(text))?.[1];
    return nationalNumber ? `+55${nationalNumber}` : null;
  },
  email(text) {
    const email = text.toLowerCase();
    return email.length <= MAX_KEY_LENGTH && EMAIL_ADDRESS.test(email) ? email : null;
  },
  random(text) {
    return UUID_GROUPS.exec(removeSeparators(text).toLowerCase())?.slice(1).join('-') ?? null;
  },
};

/** Returns the type only where the punctuation admits no other. */
function inferTypeFromPunctuation(text: string): PixKeyType | undefined {
  if (text.includes('@')) return 'email';
  if (/[+(]/.test(text)) return 'phone';
  if (/^\d{3}\.?\d{3}\.?\d{3}[-./]\d{2}$|^\d{3}\.\d{3}\.\d{5}$/.test(text)) return 'cpf';
  if (text.includes('/')) return 'cnpj';
  return undefined;
}

/** Every valid interpretation of a typed key. */
export function listPixKeyCandidates(input: string, declaredType?: PixKeyType | null): PixKey[] {
  const text = input.trim();
  const knownType = declaredType ?? inferTypeFromPunctuation(text);
  return (knownType ? [knownType] : PIX_KEY_TYPES).flatMap((type) => {
    const key = KEY_NORMALIZERS[type](text);
    return key ? [{ type, key }] : [];
  });
}

/** Converts a typed key to the form that banks expect. Throws if it is invalid or ambiguous. */
export function parsePixKey(input: string, declaredType?: PixKeyType | null): PixKey {
  const [pixKey, alternative] = listPixKeyCandidates(input, declaredType);
  if (alternative) throw new DomainError('pix_key_ambiguous');
  if (pixKey) return pixKey;
  throw new DomainError('pix_key_invalid', {
    type: declaredType ?? inferTypeFromPunctuation(input.trim()) ?? 'unknown',
  });
}
