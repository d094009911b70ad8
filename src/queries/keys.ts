/** Queries under these two prefixes are persisted; `account` queries are erased at sign-out. */
export const VIEW_KEY = ['view'] as const;
export const ACCOUNT_KEY = ['account'] as const;

export function getViewKey(code: string) {
  return [...VIEW_KEY, code] as const;
}
