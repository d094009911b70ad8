/** In playing order. */
export const STAGES = ['group', 'r32', 'r16', 'qf', 'sf', 'third', 'final'] as const;
export const MATCH_STATUSES = ['scheduled', 'in_progress', 'finished'] as const;
export const EVENT_TYPES = ['goal', 'own_goal', 'yellow', 'red', 'sub', 'note'] as const;
export const ABSENT_SIDES = ['home', 'away', 'both'] as const;

export type Stage = (typeof STAGES)[number];
export type MatchStatus = (typeof MATCH_STATUSES)[number];
export type EventType = (typeof EVENT_TYPES)[number];
export type AbsentSide = (typeof ABSENT_SIDES)[number];
export type Side = 'home' | 'away';

/** 45+2 is `{ minute: 45, stoppage: 2 }`; `stoppage` is 0 in regular time. */
export interface MatchTime {
  minute: number;
  stoppage: number;
}

export interface MatchEvent extends MatchTime {
  /** The `clientId` that recorded the event; derived from the yellow's id for an automatic red. */
  id: string;
  matchId: string;
  type: EventType;
  /** The player's own team, also for an own goal. */
  teamId: string;
  playerId: string | null;
  playerInId: string | null;
  text: string | null;
  /** True for the red card that a second yellow adds. */
  automatic: boolean;
  /** Recording order within the match. */
  sequence: number;
  createdAt: string;
}

export interface MatchSummary {
  id: string;
  championshipId: string;
  stage: Stage;
  groupId: string | null;
  /** 1 to 3 in the group stage, otherwise null. */
  round: number | null;
  bracketSlot: number | null;
  homeTeamId: string | null;
  awayTeamId: string | null;
  /** ISO 8601 instant in UTC. */
  kickoff: string | null;
  /** `kickoff` as `YYYY-MM-DDTHH:mm` in the championship's time zone. */
  localKickoff: string | null;
  venue: string | null;
  status: MatchStatus;
  homeGoals: number;
  awayGoals: number;
  homePens: number | null;
  awayPens: number | null;
  /** Non-null when the match is a walkover. */
  absentSide: AbsentSide | null;
  startedAt: string | null;
  halfTimeAt: string | null;
  secondHalfAt: string | null;
  /** Retained on reopening, so the clock stays stopped during corrections. */
  fullTimeAt: string | null;
}

export interface Match extends MatchSummary {
  /** In match order, automatic reds included. */
  events: MatchEvent[];
}
