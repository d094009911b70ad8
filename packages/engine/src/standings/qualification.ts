import { QUALIFIERS_PER_GROUP, type Match, type TeamSummary } from '../model';
import { getOppositeSide, getOutcome, getSide, involvesTeam } from '../result';
import { rankTeams } from './ranking';
import { listScenarios, type PossibleResult } from './scenarios';
import { computeTeamRecord, POINTS_BY_OUTCOME, type TeamRecord } from './team-record';

export type Qualification = 'qualified' | 'eliminated' | 'undecided';

// With fewer finished matches, every team can still finish in any half of the table.
const MIN_DECISIVE_MATCH_COUNT = 3;

/** The range of final records that a team can reach within one scenario. */
interface Projection {
  teamId: string;
  points: number;
  minGoalDifference: number;
  maxGoalDifference: number;
  minGoalsFor: number;
  maxGoalsFor: number;
}

function projectRecord(
  { teamId, points, goalDifference, goalsFor }: TeamRecord,
  scenario: PossibleResult[],
): Projection {
  const projection = {
    teamId,
    points,
    minGoalDifference: goalDifference,
    maxGoalDifference: goalDifference,
    minGoalsFor: goalsFor,
    maxGoalsFor: goalsFor,
  };
  for (const { match, isMarginUnbounded } of scenario) {
    if (!involvesTeam(match, teamId) || match.absentSide === 'both') continue;
    const side = getSide(match, teamId);
    const margin = match[`${side}Goals`] - match[`${getOppositeSide(side)}Goals`];
    projection.points += POINTS_BY_OUTCOME[getOutcome(match, side)];
    projection.minGoalDifference += isMarginUnbounded && margin < 0 ? -Infinity : margin;
    projection.maxGoalDifference += isMarginUnbounded && margin > 0 ? Infinity : margin;
    projection.minGoalsFor += match[`${side}Goals`];
    projection.maxGoalsFor = Infinity;
  }
  return projection;
}

/** Positive if the worst record of `team` beats the best record of `rival`; zero if they are equal. */
function compareWorstToBest(team: Projection, rival: Projection): number {
  return (
    team.points - rival.points ||
    team.minGoalDifference - rival.maxGoalDifference ||
    team.minGoalsFor - rival.maxGoalsFor
  );
}

function classifyTeam(
  team: Projection,
  projections: Projection[],
  getExactIndex: () => number,
): Qualification {
  const rivals = projections.filter((rival) => rival !== team);
  const rivalsAbove = rivals.filter((rival) => compareWorstToBest(rival, team) > 0);
  const overlappingRivals = rivals.filter(
    (rival) => !rivalsAbove.includes(rival) && compareWorstToBest(team, rival) <= 0,
  );
  if (rivalsAbove.length >= QUALIFIERS_PER_GROUP) return 'eliminated';
  if (rivalsAbove.length + overlappingRivals.length < QUALIFIERS_PER_GROUP) return 'qualified';

  const areRecordsFinal = [team, ...overlappingRivals].every(({ maxGoalsFor }) =>
    Number.isFinite(maxGoalsFor),
  );
  if (!areRecordsFinal) return 'undecided';
  return getExactIndex() < QUALIFIERS_PER_GROUP ? 'qualified' : 'eliminated';
}

/** Marks a team only if every result of the group's unfinished matches, by any margin, agrees. */
export function computeQualification(
  teams: readonly TeamSummary[],
  matches: readonly Match[],
): Map<string, Qualification> {
  const finishedMatches = matches.filter(({ status }) => status === 'finished');
  if (finishedMatches.length < MIN_DECISIVE_MATCH_COUNT)
    return new Map(teams.map(({ id }) => [id, 'undecided']));

  const records = teams.map(({ id }) => computeTeamRecord(id, finishedMatches));
  const qualifications = new Map<string, Qualification>();
  for (const scenario of listScenarios(matches.filter(({ status }) => status !== 'finished'))) {
    const projections = records.map((record) => projectRecord(record, scenario));
    for (const team of projections) {
      const previous = qualifications.get(team.teamId);
      if (previous === 'undecided') continue;
      const current = classifyTeam(team, projections, () => {
        const { rows } = rankTeams(teams, [
          ...finishedMatches,
          ...scenario.map(({ match }) => match),
        ]);
        return rows.findIndex(({ teamId }) => teamId === team.teamId);
      });
      qualifications.set(team.teamId, previous && previous !== current ? 'undecided' : current);
    }
    if ([...qualifications.values()].every((qualification) => qualification === 'undecided')) break;
  }
  return qualifications;
}
