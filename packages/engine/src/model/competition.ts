import type { Championship } from './championship';
import type { Match } from './match';
import type { Team } from './team';

export interface Group {
  id: string;
  championshipId: string;
  letter: string;
  teamIds: string[];
}

/** The aggregate that engine functions transform: a championship's entire public state. */
export interface Competition extends Championship {
  /** Approved teams only. */
  teams: Team[];
  groups: Group[];
  matches: Match[];
}
