import type { ApiClient, Backend } from '@vilacopa/contract/client';
import type { Language } from '@vilacopa/contract/errors';
import type { Session } from '@vilacopa/contract/schemas';

export interface Login {
  email: string;
  displayName: string;
}

export function createClientWithToken(
  backend: Backend,
  token: string | null,
  language: Language = 'en',
): ApiClient {
  return backend.createClient({ getToken: () => token, getLanguage: () => language });
}

/** Receives sign-in codes in place of a mailbox. */
export class CodeInbox {
  private readonly codeByEmail = new Map<string, string>();

  /** `text` is a code or a message that contains one. */
  receiveMessage(email: string, text: string): void {
    this.codeByEmail.set(email, /\b\d{6}\b/.exec(text)?.[0] ?? '');
  }

  getCode(email: string): string {
    const code = this.codeByEmail.get(email);
    if (!code) throw new Error(`No sign-in code was sent to ${email}`);
    return code;
  }

  /** Completes the regular sign-in flow. */
  async signIn(
    backend: Backend,
    { email, displayName }: Login,
  ): Promise<Session & { api: ApiClient }> {
    const visitor = createClientWithToken(backend, null);
    await visitor.requestSignInCode({ body: { email } });
    const session = await visitor.createSession({
      body: { email, displayName, code: this.getCode(email) },
    });
    return { ...session, api: createClientWithToken(backend, session.token) };
  }
}
