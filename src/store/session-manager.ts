import { ApiError } from '@vilacopa/contract/errors';
import type { Session, User } from '@vilacopa/contract/schemas';
import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services/types';

const SESSION_KEY = 'vilacopa.session';

interface SessionState {
  session: Session | null;
  /** True after a 401, until the next sign-in. */
  isExpired: boolean;
}

function isUnauthenticated(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ session: null, isExpired: false }));

  constructor(private readonly services: Pick<Services, 'tokenStore' | 'sessionService'>) {}

  getToken(): string | null {
    return this.store.getState().session?.token ?? null;
  }

  getUserId(): string | null {
    return this.store.getState().session?.user.id ?? null;
  }

  async restoreSession(): Promise<void> {
    // An unreadable keychain entry means signing in again, not an app that cannot start.
    const storedSession = await this.services.tokenStore.getItem(SESSION_KEY).catch(() => null);
    if (!storedSession) return;
    const session = JSON.parse(storedSession) as Session;
    this.store.setState({ session });
    // Not awaited: the app must start without a network.
    this.services.sessionService.getUser(session.token).then(
      (user) => this.updateUser(user),
      (error: unknown) => this.handleRequestError(session.token, error),
    );
  }

  async saveSession(session: Session): Promise<void> {
    await this.services.tokenStore.setItem(SESSION_KEY, JSON.stringify(session));
    this.store.setState({ session, isExpired: false });
  }

  async updateUser(user: User): Promise<void> {
    const { session } = this.store.getState();
    if (session?.user.id === user.id) await this.saveSession({ ...session, user });
  }

  /** A late 401 for an earlier token must not end the current session. */
  handleRequestError(requestToken: string | null, error: unknown): void {
    if (isUnauthenticated(error) && requestToken !== null && requestToken === this.getToken()) {
      void this.clearSession({ isExpired: true });
    }
  }

  /** Rejects if the server could not revoke the token, so that a sign-out is never only local. */
  async signOut(): Promise<void> {
    await this.services.sessionService
      .deleteSession(this.getToken() ?? '')
      .catch((error: unknown) => {
        if (!isUnauthenticated(error)) throw error;
      });
    await this.clearSession({ isExpired: false });
  }

  clearSession({ isExpired }: { isExpired: boolean }): Promise<void> {
    this.store.setState({ session: null, isExpired });
    return this.services.tokenStore.removeItem(SESSION_KEY);
  }
}
