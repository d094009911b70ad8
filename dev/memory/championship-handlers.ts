import { SEARCH_PAGE_SIZE } from '@vilacopa/contract/endpoints';
import type { ChampionshipListItem } from '@vilacopa/contract/schemas';
import { DomainError } from '@vilacopa/engine/errors';
import {
  assertDeletable,
  createChampionship,
  extractChampionshipCode,
  updateChampionship,
} from '@vilacopa/engine/lifecycle';
import { foldText, splitSearchTerms } from '@vilacopa/engine/text';
import { buildView, groupByMembership, summarizeMatches } from '@vilacopa/engine/view';
import type { Handlers, MemoryStore, StoredChampionship } from './memory-store';
import { listLinkedPlayers } from './player-handlers';

function listItems(store: MemoryStore): ChampionshipListItem[] {
  return [...store.championships.values()].reverse().map((stored) => {
    const { teams, groups, matches, ...championship } = store.buildCompetition(stored);
    const matchSummaries = matches.map(({ events, ...match }) => match);
    const teamSummaries = teams.map(({ players, ...team }) => team);
    return {
      ...championship,
      approvedCount: teams.length,
      ...summarizeMatches(matchSummaries, teamSummaries),
    };
  });
}

export function createChampionshipHandlers(store: MemoryStore) {
  return {
    searchChampionships({ query: { q = '', cursor = '0' } }) {
      const results = listItems(store).filter(
        ({ status, name, code }) =>
          status !== 'draft' &&
          (code === extractChampionshipCode(q) ||
            splitSearchTerms(q).every((term) => foldText(name).includes(term))),
      );
      const endIndex = Number(cursor) + SEARCH_PAGE_SIZE;
      return {
        items: results.slice(Number(cursor), endIndex),
        nextCursor: results.length > endIndex ? String(endIndex) : null,
      };
    },
    listMyChampionships: (_, { user }) =>
      groupByMembership(listItems(store), {
        userId: user.id,
        followedIds: [...store.championships.values()]
          .filter(({ followerIds }) => followerIds.has(user.id))
          .map(({ settings }) => settings.id),
        managedTeamIds: store.listManagedTeams(user).map(({ id }) => id),
        entries: [...store.entries.values()].map((entry) => store.attachTeam(entry)),
        linkedPlayers: listLinkedPlayers(store, user),
      }),
    createChampionship({ body }, { user }) {
      const settings = createChampionship(body, {
        ownerId: user.id,
        now: new Date(),
        random: store.random,
      });
      const championship: StoredChampionship = {
        settings,
        groups: [],
        matches: [],
        appliedClientIds: new Set(),
        followerIds: new Set(),
        listeners: new Set(),
        version: 1,
        published: null,
      };
      store.championships.set(settings.id, championship);
      store.publishChanges(championship);
      return settings;
    },
    getChampionshipView({ params }) {
      const championship = [...store.championships.values()].find(
        ({ settings }) => settings.code === params.code,
      );
      if (!championship) throw new DomainError('championship_not_found');
      return buildView(store.buildCompetition(championship), championship.version);
    },
    getChampionshipSettings: ({ params }, { user }) =>
      store.getOwnedChampionship(params.id, user).settings,
    updateChampionship({ params, body }, { user }) {
      const championship = store.getOwnedChampionship(params.id, user);
      championship.settings = updateChampionship(
        championship.settings,
        body,
        store.buildCompetition(championship).teams.length,
      );
      store.publishChanges(championship);
      return championship.settings;
    },
    deleteChampionship({ params }, { user }) {
      assertDeletable(store.getOwnedChampionship(params.id, user).settings);
      store.championships.delete(params.id);
      return {};
    },
    followChampionship({ params }, { user }) {
      store.getChampionship(params.id).followerIds.add(user.id);
      return {};
    },
    unfollowChampionship({ params }, { user }) {
      store.getChampionship(params.id).followerIds.delete(user.id);
      return {};
    },
  } satisfies Partial<Handlers>;
}
