import { buildInvitePath, INVITE_LIFETIME_MS } from '@vilacopa/contract/links';
import type {
  ManagedPlayer,
  ParsedRequest,
  PlayerWithTeam,
  User,
} from '@vilacopa/contract/schemas';
import { DomainError } from '@vilacopa/engine/errors';
import { involvesPlayer } from '@vilacopa/engine/match';
import { assertNotInSquad, assertUnlinked, assertValidSquad } from '@vilacopa/engine/squad';
import { toPublicPlayer, type Handlers, type MemoryStore } from './memory-store';

type PlayerInput = ParsedRequest<'createPlayer'>['body'];

export function listLinkedPlayers(store: MemoryStore, user: User): PlayerWithTeam[] {
  return [...store.players.values()]
    .filter(({ userId }) => userId === user.id)
    .map((player) => store.attachTeam(toPublicPlayer(player)));
}

export function createPlayerHandlers(store: MemoryStore) {
  function getActivePlayer(id: string): ManagedPlayer {
    const player = store.players.get(id);
    if (!player || player.archived) throw new DomainError('player_not_found');
    return player;
  }

  function getManagedPlayer(id: string, user: User): ManagedPlayer {
    const player = getActivePlayer(id);
    store.getManagedTeam(player.teamId, user);
    return player;
  }

  function getInvitedPlayer(token: string): ManagedPlayer {
    for (const [playerId, invite] of store.invitesByPlayerId) {
      if (invite.token === token && Date.parse(invite.expiresAt) > Date.now())
        return getActivePlayer(playerId);
    }
    throw new DomainError('invite_not_found');
  }

  function buildPlayer(teamId: string, input: PlayerInput): ManagedPlayer {
    return { ...input, id: store.random.randomUUID(), teamId, archived: false, userId: null };
  }

  function savePlayers(teamId: string, user: User, players: ManagedPlayer[]): void {
    store.getManagedTeam(teamId, user);
    const teammates = store
      .listSquad(teamId)
      .filter(({ id }) => !players.some((player) => player.id === id));
    assertValidSquad([...teammates, ...players]);
    for (const player of players) store.players.set(player.id, player);
    store.publishTeamChanges(teamId);
  }

  return {
    listMyPlayers: (_, { user }) => ({ items: listLinkedPlayers(store, user) }),
    createPlayer({ params, body }, { user }) {
      const player = buildPlayer(params.id, body);
      savePlayers(params.id, user, [player]);
      return player;
    },
    importPlayers({ params, body }, { user }) {
      const players = body.players.map((input) => buildPlayer(params.id, input));
      savePlayers(params.id, user, players);
      return { items: players };
    },
    updatePlayer({ params, body }, { user }) {
      const player = { ...getActivePlayer(params.id), ...body };
      savePlayers(player.teamId, user, [player]);
      return player;
    },
    deletePlayer({ params }, { user }) {
      const player = getManagedPlayer(params.id, user);
      const events = [...store.championships.values()]
        .flatMap(({ matches }) => matches)
        .flatMap((match) => match.events);
      if (events.some((event) => involvesPlayer(event, player.id)))
        Object.assign(player, { archived: true, userId: null });
      else store.players.delete(player.id);
      store.invitesByPlayerId.delete(player.id);
      store.publishTeamChanges(player.teamId);
      return {};
    },
    createInvite({ params }, { user }) {
      assertUnlinked(getManagedPlayer(params.id, user));
      const invite = {
        token: store.random.randomUUID(),
        expiresAt: new Date(Date.now() + INVITE_LIFETIME_MS).toISOString(),
      };
      store.invitesByPlayerId.set(params.id, invite);
      return { ...invite, url: store.publicUrl + buildInvitePath(invite.token) };
    },
    getInvite: ({ params }) => store.attachTeam(toPublicPlayer(getInvitedPlayer(params.token))),
    acceptInvite({ params }, { user }) {
      const player = getInvitedPlayer(params.token);
      assertNotInSquad(store.listSquad(player.teamId), user.id);
      player.userId = user.id;
      store.invitesByPlayerId.delete(player.id);
      return store.attachTeam(toPublicPlayer(player));
    },
    unlinkPlayer({ params }, { user }) {
      const player = getActivePlayer(params.id);
      if (player.userId !== user.id) store.getManagedTeam(player.teamId, user);
      player.userId = null;
      return {};
    },
  } satisfies Partial<Handlers>;
}
