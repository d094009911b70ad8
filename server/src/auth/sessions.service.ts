import { Injectable } from '@nestjs/common';
import type { ParsedRequest, Session, User } from '@vilacopa/contract/schemas';
import { and, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { defineStatement, getFirstRow } from '../database/query-helpers';
import { sessions, users } from '../database/schema';
import { computeSha256, generateToken } from './secrets';
import { SignInCodesService } from './sign-in-codes.service';

const SESSION_LIFETIME_MS = 180 * 24 * 60 * 60_000;

const getSessionUserStatement = defineStatement((runner) =>
  runner
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)),
    )
    .prepare('select_session_user'),
);

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly signInCodes: SignInCodesService,
  ) {}

  async createSession({
    email,
    code,
    displayName = '',
  }: ParsedRequest<'createSession'>['body']): Promise<Session> {
    await this.signInCodes.consumeCode(email, code);
    await this.database.runner.delete(sessions).where(lt(sessions.expiresAt, new Date()));
    return this.database.runTransaction(async (transaction) => {
      const rows = await transaction
        .insert(users)
        .values({ email, displayName })
        .onConflictDoUpdate({
          target: users.email,
          set: { displayName: sql`coalesce(nullif(${users.displayName}, ''), ${displayName})` },
        })
        .returning();
      const user = getFirstRow(rows, 'internal_error');
      const token = generateToken();
      const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
      await transaction
        .insert(sessions)
        .values({ tokenHash: computeSha256(token), userId: user.id, expiresAt });
      return { token, user };
    });
  }

  async getUser(token: string): Promise<User> {
    const rows = await getSessionUserStatement(this.database.runner).execute({
      tokenHash: computeSha256(token),
    });
    return getFirstRow(rows, 'unauthenticated');
  }

  async deleteSession(token: string): Promise<void> {
    await this.database.runner.delete(sessions).where(eq(sessions.tokenHash, computeSha256(token)));
  }
}
