import type { ApiClient } from '@vilacopa/contract/client';
import { STAGES } from '@vilacopa/engine/model';
import { involvesTeam } from '@vilacopa/engine/result';
import { planSchedule } from '@vilacopa/engine/schedule';
import { getWeekday } from '@vilacopa/engine/time';
import { TEST_LOGINS } from '../test-logins';
import {
  ChampionshipDriver,
  getDateFromToday,
  type ChampionshipInput,
} from './championship-driver';
import { simulateEvents, simulateMatches, simulateStages } from './match-simulation';
import { createSeededRandom } from './seeded-random';

type SignIn = (login: { email: string; displayName: string }) => Promise<ApiClient>;
type Accounts = Record<'organiser' | 'manager' | 'player' | 'league', ApiClient>;

const LEAGUE_LOGIN = { email: 'league@vilacopa.test', displayName: 'Liga do ABC' };
const random = createSeededRandom(2027);

function getInstantMinutesAgo(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

async function createOpenChampionship(
  owner: ApiClient,
  input: ChampionshipInput,
): Promise<ChampionshipDriver> {
  const driver = await ChampionshipDriver.createDraft(owner, random, input);
  await driver.openRegistration();
  return driver;
}

async function scheduleWeekly(driver: ChampionshipDriver, firstDayOffset: number): Promise<void> {
  const firstDate = getDateFromToday(firstDayOffset);
  const plannedMatches = planSchedule(await driver.getView(), {
    firstRoundNumber: 1,
    firstDate,
    weekdays: [getWeekday(firstDate)],
    times: ['09:30', '11:30', '15:00', '17:00'],
    venues: ['Campo do Bosque', 'Arena da Ponte'],
  });
  const assignments = plannedMatches.map(({ id, localKickoff, venue }) => ({
    matchId: id,
    kickoff: localKickoff,
    venue,
  }));
  await driver.api.scheduleMatches({ params: driver.params, body: { assignments } });
}

async function createFinishedSample({ league, organiser }: Accounts): Promise<void> {
  const driver = await createOpenChampionship(league, {
    name: 'Taça São João',
    city: 'Caruaru',
    startDate: getDateFromToday(-42),
  });
  await driver.addApprovedTeams(8, { nameOffset: 8 });
  await driver.drawFixtures();
  await scheduleWeekly(driver, -42);
  await simulateStages(driver, ['group']);
  await league.generateKnockout({ params: driver.params });
  await scheduleWeekly(driver, -21);
  await simulateStages(driver, STAGES);
  await organiser.followChampionship({ params: driver.params });
}

async function createKnockoutSample({ league, organiser }: Accounts): Promise<void> {
  const driver = await createOpenChampionship(organiser, {
    name: 'Liga dos Veteranos',
    city: 'Santo André',
    teamCount: 16,
    format: 'knockout',
    startDate: getDateFromToday(-6),
  });
  await driver.addApprovedTeams(16, { manager: league, nameOffset: 16 });
  await driver.drawFixtures();
  await scheduleWeekly(driver, -6);
  await simulateStages(driver, ['r16']);
}

async function createRegistrationSample({ organiser, manager, league }: Accounts): Promise<void> {
  const driver = await createOpenChampionship(organiser, {
    name: 'Taça de Verão',
    city: 'Osasco',
    teamCount: 16,
    feeCents: 35_000,
    pixKey: 'pix@vilacopa.test',
    pixRecipient: 'Liga Osasquense',
  });
  await driver.addApprovedTeams(11, { manager: league, nameOffset: 10 });
  for (const hasPaid of [true, true, false]) {
    const { id } = await driver.registerTeam({
      manager: hasPaid ? league : manager,
      nameOffset: 10,
    });
    if (hasPaid)
      await league.updateEntry({
        params: { id },
        body: { paymentStatus: 'awaiting_confirmation' },
      });
  }
}

async function createLiveSample({ organiser, manager, player }: Accounts): Promise<void> {
  const driver = await createOpenChampionship(organiser, {
    name: 'Copa da Vila',
    startDate: getDateFromToday(-14),
  });
  const { teamId } = await driver.approveEntry(await driver.registerTeam({ manager }));
  await driver.addApprovedTeams(7);
  await driver.drawFixtures();
  await scheduleWeekly(driver, -14);
  await simulateMatches(driver, ({ round }) => round !== 3);

  const { matches, teams } = await driver.getView();
  for (const match of matches.filter(
    (candidate) => candidate.round === 3 && involvesTeam(candidate, teamId),
  )) {
    await driver.sendCommand(match.id, { kind: 'startMatch' }, getInstantMinutesAgo(72));
    await driver.sendCommand(match.id, { kind: 'startHalfTime' }, getInstantMinutesAgo(25));
    await driver.sendCommand(match.id, { kind: 'startSecondHalf' }, getInstantMinutesAgo(12));
    await simulateEvents(driver, match, teams, { eventCount: 6, lastMinute: 55 });
  }
  for (const { id } of teams
    .flatMap((team) => team.players)
    .filter((member) => member.teamId === teamId && member.number === 9)) {
    const { token } = await manager.createInvite({ params: { id } });
    await player.acceptInvite({ params: { token } });
  }
}

/** Creates one championship per status, unless the organiser's test login already has any. */
export async function createSampleChampionships(signIn: SignIn): Promise<void> {
  const organiser = await signIn(TEST_LOGINS.organiser);
  if ((await organiser.listMyChampionships()).organised.length > 0) return;
  const accounts = {
    organiser,
    manager: await signIn(TEST_LOGINS.manager),
    player: await signIn(TEST_LOGINS.player),
    league: await signIn(LEAGUE_LOGIN),
  };

  await createFinishedSample(accounts);
  await ChampionshipDriver.createDraft(organiser, random, {
    name: 'Copa de Inverno',
    city: 'Guarulhos',
    teamCount: 32,
  });
  const readyDriver = await createOpenChampionship(organiser, {
    name: 'Torneio do Trabalhador',
    city: 'Diadema',
  });
  await readyDriver.addApprovedTeams(8, { manager: accounts.league, nameOffset: 24 });
  await createKnockoutSample(accounts);
  await createRegistrationSample(accounts);
  await createLiveSample(accounts);
}
