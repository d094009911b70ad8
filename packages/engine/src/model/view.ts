import type { Championship } from './championship';
import type { Competition, Group } from './competition';
import type { MatchEvent, MatchSummary } from './match';
import type { Team } from './team';

/** In order of precedence. */
export const RANKING_CRITERIA = [
  'points',
  'goalDifference',
  'goalsFor',
  'headToHeadPoints',
  'headToHeadGoalDifference',
  'headToHeadGoalsFor',
  'redCards',
  'yellowCards',
  'name',
  'teamId',
] as const;

export type RankingCriterion = (typeof RANKING_CRITERIA)[number];

/** The criterion that ranks a row above the next row, with both rows' values. */
export interface RankReason {
  criterion: RankingCriterion;
  value: number | string;
  nextValue: number | string;
}

export interface StandingRow {
  teamId: string;
  played: number;
  won: number;
  drawn: number;
  lost: number;
  goalsFor: number;
  goalsAgainst: number;
  goalDifference: number;
  points: number;
  redCards: number;
  yellowCards: number;
  /** Null for the last row. */
  rankReason: RankReason | null;
}

export interface GroupView extends Group {
  standings: StandingRow[];
}

export interface ScorerRow {
  rank: number;
  playerId: string;
  teamId: string;
  goals: number;
}

export interface CardRow {
  rank: number;
  playerId: string;
  teamId: string;
  yellow: number;
  red: number;
}

export interface FairPlayRow {
  rank: number;
  teamId: string;
  yellow: number;
  red: number;
  points: number;
}

export interface Statistics {
  scorers: ScorerRow[];
  cards: CardRow[];
  fairPlay: FairPlayRow[];
}

/** A competition with its derived data. Every list is in display order. */
export interface ChampionshipView extends Competition {
  version: number;
  groups: GroupView[];
  stats: Statistics;
}

export interface ListPatch<Item> {
  upserted: Item[];
  removedIds: string[];
}

/** The difference between two competitions. Derived data is recomputed by the receiver. */
export interface CompetitionPatch {
  championship?: Partial<Championship>;
  teams?: ListPatch<Team>;
  groups?: ListPatch<Group>;
  matches?: ListPatch<MatchSummary>;
  events?: ListPatch<MatchEvent>;
}

/** Transforms the view at `baseVersion` into the view at `version`. */
export interface ViewChange {
  baseVersion: number;
  version: number;
  patch: CompetitionPatch;
}
