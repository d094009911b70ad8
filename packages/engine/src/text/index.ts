export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Composes accents, removes zero-width spaces and collapses whitespace runs to one space. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The accent-insensitive and case-insensitive form used for sorting and searching. */
export function foldText(text: string): string {
  return removeAccents(normalizeText(text)).toLowerCase();
}

/** Compares by UTF-16 code unit, because `Intl.Collator` differs between Hermes and Node. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function compareNames(left: string, right: string): number {
  return compareStrings(foldText(left), foldText(right));
}

/** Like `compareStrings`, with null sorted last. */
export function compareOptionalStrings(left: string | null, right: string | null): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null);
  return compareStrings(left, right);
}

/** A name matches a query if its folded form contains every term. */
export function splitSearchTerms(query: string): string[] {
  return foldText(query).split(' ').filter(Boolean);
}
