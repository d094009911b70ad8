import { sendMatchCommand, type ApiClient } from '@vilacopa/contract/client';
import type { EndpointRequest } from '@vilacopa/contract/schemas';
import type { ChampionshipSettings, MatchAction } from '@vilacopa/engine/model';
import { generateTxid } from '@vilacopa/engine/pix';
import type { RandomSource } from '@vilacopa/engine/random';
import { addDays, getLocalDate } from '@vilacopa/engine/time';
import { buildSampleSquad, buildSampleTeam } from './teams';

export type ChampionshipInput = Partial<EndpointRequest<'createChampionship'>['body']>;

const DEFAULT_SQUAD_SIZE = 16;

export function getDateFromToday(dayCount: number): string {
  return addDays(getLocalDate(Date.now(), 'America/Sao_Paulo'), dayCount);
}

/** Drives one championship through the public API, for sample data, tests and benchmarks. */
export class ChampionshipDriver {
  readonly params: { id: string };
  private createdTeamCount = 0;

  private constructor(
    readonly api: ApiClient,
    readonly settings: ChampionshipSettings,
    readonly random: RandomSource,
  ) {
    this.params = { id: settings.id };
  }

  static async createDraft(
    api: ApiClient,
    random: RandomSource,
    input: ChampionshipInput = {},
  ): Promise<ChampionshipDriver> {
    const settings = await api.createChampionship({
      body: {
        name: 'Copa da Vila',
        city: 'São Paulo',
        startDate: getDateFromToday(21),
        regDeadline: getDateFromToday(14),
        teamCount: 8,
        format: 'groups_knockout',
        feeCents: 0,
        ...input,
      },
    });
    return new ChampionshipDriver(api, settings, random);
  }

  getView() {
    return this.api.getChampionshipView({ params: { code: this.settings.code } });
  }

  openRegistration() {
    return this.api.openRegistration({ params: this.params });
  }

  async registerTeam({ manager = this.api, squadSize = DEFAULT_SQUAD_SIZE, nameOffset = 0 } = {}) {
    const teamIndex = nameOffset + this.createdTeamCount++;
    const team = await manager.createTeam({ body: buildSampleTeam(teamIndex) });
    if (squadSize > 0)
      await manager.importPlayers({
        params: { id: team.id },
        body: { players: buildSampleSquad(teamIndex, squadSize) },
      });
    return manager.createEntry({
      body: { championshipId: this.settings.id, teamId: team.id, txid: generateTxid(this.random) },
    });
  }

  approveEntry({ id }: { id: string }) {
    const payment = this.settings.feeCents > 0 ? ({ paymentStatus: 'paid' } as const) : {};
    return this.api.updateEntry({ params: { id }, body: { ...payment, approval: 'approved' } });
  }

  async addApprovedTeams(
    teamCount: number,
    options?: Parameters<ChampionshipDriver['registerTeam']>[0],
  ): Promise<void> {
    for (let index = 0; index < teamCount; index += 1)
      await this.approveEntry(await this.registerTeam(options));
  }

  /** Draws the groups or, in a knockout-only championship, the bracket. */
  drawFixtures() {
    const request = { params: this.params };
    return this.settings.format === 'knockout'
      ? this.api.generateKnockout(request)
      : this.api.drawGroups(request);
  }

  async sendCommand(matchId: string, action: MatchAction, createdAt = new Date().toISOString()) {
    const command = { ...action, matchId, clientId: this.random.randomUUID(), createdAt };
    return { ...(await sendMatchCommand(this.api, command)), command };
  }
}
