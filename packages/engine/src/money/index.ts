import { DomainError } from '../errors';

const DECIMAL_COMMA = /^(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d{0,2}))?$/;
const DECIMAL_POINT = /^(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)\.(\d{0,2})$/;
const COMMA_BEFORE_THREE_DIGITS = /^\d{1,3},\d{3}$/;

/** Parses `350`, `350,00`, `350.5` or `R$ 1.350,00` to cents. */
export function parseCents(input: string): number {
  const amount = input
    .replace(/r?\$|brl|reais|real/gi, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (COMMA_BEFORE_THREE_DIGITS.test(amount)) throw new DomainError('amount_ambiguous', { amount });
  const [, integerPart, fractionPart = ''] =
    DECIMAL_COMMA.exec(amount) ?? DECIMAL_POINT.exec(amount) ?? [];
  if (integerPart === undefined) throw new DomainError('amount_invalid');
  return Number(integerPart.replace(/\D/g, '')) * 100 + Number(fractionPart.padEnd(2, '0'));
}

/** Formats cents as `1.350,00`, the form that Brazilian banks display in every language. */
export function formatAmount(cents: number): string {
  return (cents / 100)
    .toFixed(2)
    .replace('.', ',')
    .replace(/\B(?=(\d{3})+,)/g, '.');
}

export function formatMoney(cents: number): string {
  return `R$\u00a0${formatAmount(cents)}`;
}
