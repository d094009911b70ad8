export const TEAM_COUNTS = [8, 16, 32] as const;
export const CHAMPIONSHIP_FORMATS = ['groups_knockout', 'knockout'] as const;
export const CHAMPIONSHIP_STATUSES = [
  'draft',
  'registration',
  'ready',
  'group_stage',
  'knockout',
  'finished',
] as const;

export type TeamCount = (typeof TEAM_COUNTS)[number];
export type ChampionshipFormat = (typeof CHAMPIONSHIP_FORMATS)[number];
export type ChampionshipStatus = (typeof CHAMPIONSHIP_STATUSES)[number];

export const CHAMPIONSHIP_DEFAULTS = {
  timeZone: 'America/Sao_Paulo',
  halfMinutes: 45,
  hasThirdPlace: true,
  yellowCardLimit: 3,
} as const;

/** The public fields of a championship. Dates are `YYYY-MM-DD` in `timeZone`. */
export interface Championship {
  id: string;
  code: string;
  name: string;
  city: string;
  startDate: string;
  teamCount: TeamCount;
  format: ChampionshipFormat;
  /** Null after the owner's account is deleted. */
  ownerId: string | null;
  feeCents: number;
  regDeadline: string;
  timeZone: string;
  halfMinutes: number;
  hasThirdPlace: boolean;
  /** Yellow cards that cause a suspension; null disables accumulation. */
  yellowCardLimit: number | null;
  status: ChampionshipStatus;
  createdAt: string;
}

/** A championship with the fields that only its owner may read. */
export interface ChampionshipSettings extends Championship {
  pixKey: string | null;
  /** Null selects the organiser's display name. */
  pixRecipient: string | null;
}
