import { DomainError } from '@vilacopa/engine/errors';
import { isInDraw } from '@vilacopa/engine/registration';
import type { Handlers, MemoryStore } from './memory-store';

export function createAccountHandlers(
  store: MemoryStore,
  deliverCode: (email: string, code: string) => void,
) {
  const codeByEmail = new Map<string, string>();

  function anonymizeChampionships(ownerId: string): void {
    const erasedPixDetails = { pixKey: null, pixRecipient: null };
    for (const [id, championship] of store.championships) {
      if (championship.settings.ownerId !== ownerId) continue;
      const entries = store.listEntries('championshipId', id);
      for (const entry of entries) Object.assign(entry, erasedPixDetails);
      Object.assign(championship.settings, erasedPixDetails, { ownerId: null });
      store.publishChanges(championship);
      if (entries.length === 0) store.championships.delete(id);
    }
  }

  return {
    getHealth: () => ({ status: 'ok', serverTime: new Date().toISOString() }),
    requestSignInCode({ body }) {
      const code = String(store.random.randomInt(1_000_000)).padStart(6, '0');
      codeByEmail.set(body.email, code);
      deliverCode(body.email, code);
      return {};
    },
    createSession({ body: { email, code, displayName = '' } }) {
      if (!codeByEmail.has(email)) throw new DomainError('sign_in_code_expired');
      if (codeByEmail.get(email) !== code) throw new DomainError('sign_in_code_incorrect');
      codeByEmail.delete(email);
      const user = [...store.users.values()].find((candidate) => candidate.email === email) ?? {
        id: store.random.randomUUID(),
        email,
        displayName,
        photoUrl: null,
        createdAt: new Date().toISOString(),
      };
      const token = store.random.randomUUID();
      store.users.set(user.id, user);
      store.userIdByToken.set(token, user.id);
      return { token, user };
    },
    deleteSession(_, { token }) {
      store.userIdByToken.delete(token);
      return {};
    },
    getAccount: (_, { user }) => user,
    updateAccount: ({ body }, { user }) => Object.assign(user, body),
    deleteAccount(_, { user }) {
      for (const team of store.listManagedTeams(user)) {
        const entries = store.listEntries('teamId', team.id);
        store.withdrawEntries(
          entries.filter(
            (entry) => !isInDraw(entry, store.getChampionship(entry.championshipId).settings),
          ),
        );
        team.managerId = null;
      }
      for (const player of store.players.values()) {
        if (player.userId === user.id) player.userId = null;
      }
      anonymizeChampionships(user.id);
      store.users.delete(user.id);
      return {};
    },
  } satisfies Partial<Handlers>;
}
