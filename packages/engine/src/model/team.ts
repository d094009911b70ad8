export const POSITIONS = ['GK', 'DF', 'MF', 'FW'] as const;

export type Position = (typeof POSITIONS)[number];

export interface Player {
  id: string;
  teamId: string;
  name: string;
  number: number;
  position: Position;
  /** Removed from the squad but still referenced by match events. */
  archived: boolean;
}

export interface TeamSummary {
  id: string;
  name: string;
  shortName: string;
  colour: string;
  crestUrl: string | null;
}

export interface Team extends TeamSummary {
  players: Player[];
}
