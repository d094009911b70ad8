export const APP_SCHEME = 'vilacopa';
export const INVITE_LIFETIME_DAYS = 7;
export const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * 24 * 60 * 60_000;

export function buildChampionshipPath(code: string): string {
  return `/c/${code}`;
}

export function buildMatchPath(code: string, matchId: string): string {
  return `${buildChampionshipPath(code)}/m/${matchId}`;
}

export function buildInvitePath(token: string): string {
  return `/i/${token}`;
}
