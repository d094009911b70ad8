import type { User, WriteResult } from '@vilacopa/contract/schemas';
import { generateKnockout } from '@vilacopa/engine/bracket';
import { drawGroups } from '@vilacopa/engine/draw';
import { DomainError } from '@vilacopa/engine/errors';
import { applySchedule } from '@vilacopa/engine/kickoff';
import { closeRegistration, openRegistration } from '@vilacopa/engine/lifecycle';
import { applyMatchCommand } from '@vilacopa/engine/match';
import type { Competition, MatchCommand } from '@vilacopa/engine/model';
import type { RandomSource } from '@vilacopa/engine/random';
import type { Handlers, MemoryStore } from './memory-store';

type Transform = (competition: Competition, random: RandomSource) => Competition;

export function createTransitionHandlers(store: MemoryStore) {
  function applyTransition(user: User, championshipId: string, transform: Transform): WriteResult {
    const championship = store.getOwnedChampionship(championshipId, user);
    const { status, groups, matches } = transform(
      store.buildCompetition(championship),
      store.random,
    );
    Object.assign(championship, {
      groups,
      matches,
      settings: { ...championship.settings, status },
    });
    return store.publishChanges(championship);
  }

  function getChampionshipId(matchId: string): string {
    const match = [...store.championships.values()]
      .flatMap(({ matches }) => matches)
      .find(({ id }) => id === matchId);
    if (!match) throw new DomainError('match_not_found');
    return match.championshipId;
  }

  function createCommandHandler(kind: MatchCommand['kind']) {
    return ({ params, body }: { params: { id: string }; body: object }, { user }: { user: User }) =>
      applyTransition(user, getChampionshipId(params.id), (competition) => {
        const command = { ...body, kind, matchId: params.id } as MatchCommand;
        const { appliedClientIds } = store.getChampionship(competition.id);
        if (appliedClientIds.has(command.clientId)) return competition;
        const updated = applyMatchCommand(competition, command);
        appliedClientIds.add(command.clientId);
        return updated;
      });
  }

  return {
    openRegistration: ({ params }, { user }) => applyTransition(user, params.id, openRegistration),
    closeRegistration: ({ params }, { user }) =>
      applyTransition(user, params.id, closeRegistration),
    drawGroups: ({ params }, { user }) => applyTransition(user, params.id, drawGroups),
    generateKnockout: ({ params }, { user }) => applyTransition(user, params.id, generateKnockout),
    scheduleMatches: ({ params, body }, { user }) =>
      applyTransition(user, params.id, (competition) =>
        applySchedule(competition, body.assignments),
      ),
    scheduleMatch: ({ params, body }, { user }) =>
      applyTransition(user, getChampionshipId(params.id), (competition) =>
        applySchedule(competition, [{ ...body, matchId: params.id }]),
      ),
    startMatch: createCommandHandler('startMatch'),
    cancelStart: createCommandHandler('cancelStart'),
    startHalfTime: createCommandHandler('startHalfTime'),
    startSecondHalf: createCommandHandler('startSecondHalf'),
    addEvent: createCommandHandler('addEvent'),
    editEvent: createCommandHandler('editEvent'),
    removeEvent: createCommandHandler('removeEvent'),
    undoEvent: createCommandHandler('undoEvent'),
    finishMatch: createCommandHandler('finishMatch'),
    recordWalkover: createCommandHandler('recordWalkover'),
    reopenMatch: createCommandHandler('reopenMatch'),
  } satisfies Partial<Handlers>;
}
