import type { ManagedTeam, User } from '@vilacopa/contract/schemas';
import { createEntry, updateEntry } from '@vilacopa/engine/registration';
import { compareNames } from '@vilacopa/engine/text';
import { getRecord, type Handlers, type MemoryStore, type StoredTeam } from './memory-store';

export function createTeamHandlers(store: MemoryStore) {
  const toManagedTeam = (team: StoredTeam, user: User): ManagedTeam => ({
    ...team,
    managerId: user.id,
    players: store.listSquad(team.id),
  });
  const getManagerId = (teamId: string) =>
    getRecord(store.teams, teamId, 'team_not_found').managerId;

  return {
    listMyTeams: (_, { user }) => ({
      items: store
        .listManagedTeams(user)
        .map((team) => toManagedTeam(team, user))
        .sort((left, right) => compareNames(left.name, right.name)),
    }),
    createTeam({ body }, { user }) {
      const team = { ...body, id: store.random.randomUUID(), managerId: user.id, crestUrl: null };
      store.teams.set(team.id, team);
      return toManagedTeam(team, user);
    },
    updateTeam({ params, body }, { user }) {
      const team = Object.assign(store.getManagedTeam(params.id, user), body);
      store.publishTeamChanges(team.id);
      return toManagedTeam(team, user);
    },
    deleteTeam({ params }, { user }) {
      const team = store.getManagedTeam(params.id, user);
      store.withdrawEntries(store.listEntries('teamId', team.id));
      team.managerId = null;
      return {};
    },
    deleteCrest({ params }, { user }) {
      store.getManagedTeam(params.id, user).crestUrl = null;
      store.publishTeamChanges(params.id);
      return {};
    },
    listEntries({ params }, { user }) {
      const isOwner = store.getChampionship(params.id).settings.ownerId === user.id;
      const entries = store
        .listEntries('championshipId', params.id)
        .filter(({ teamId }) => isOwner || getManagerId(teamId) === user.id);
      return { items: entries.map((entry) => store.attachTeam(entry)) };
    },
    createEntry({ body }, { user }) {
      store.getManagedTeam(body.teamId, user);
      const championship = store.getChampionship(body.championshipId).settings;
      const entry = createEntry(
        { ...body, id: store.random.randomUUID() },
        {
          championship,
          existingEntries: store.listEntries('championshipId', championship.id),
          ownerName: store.users.get(championship.ownerId ?? '')?.displayName,
          now: new Date(),
        },
      );
      store.entries.set(entry.id, entry);
      return store.attachTeam(entry);
    },
    updateEntry({ params, body }, { user }) {
      const entry = getRecord(store.entries, params.id, 'entry_not_found');
      const championship = store.getChampionship(entry.championshipId);
      const context = {
        championship: championship.settings,
        managerId: getManagerId(entry.teamId),
        userId: user.id,
        now: new Date(),
      };
      Object.assign(entry, updateEntry(entry, body, context));
      store.publishChanges(championship);
      return store.attachTeam(entry);
    },
    deleteEntry({ params }, { user }) {
      const entry = getRecord(store.entries, params.id, 'entry_not_found');
      store.getManagedTeam(entry.teamId, user);
      store.withdrawEntries([entry]);
      return {};
    },
  } satisfies Partial<Handlers>;
}
