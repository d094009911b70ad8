import { Inject, Injectable } from '@nestjs/common';
import type { Language } from '@vilacopa/contract/errors';
import { DomainError, type ErrorCode } from '@vilacopa/engine/errors';
import { eq, lt, sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { signInCodes } from '../database/schema';
import { MAILER, type Mailer } from '../mail/mailer';
import { buildSignInMail } from '../mail/sign-in-mail';
import { computeSha256, generateSignInCode, hashSignInCode } from './secrets';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
/** The count resets when a code is used or the latest code expires. */
const MAX_CODES_PER_ADDRESS = 5;

/** The counters live in PostgreSQL, so the limits hold across server processes. */
@Injectable()
export class SignInCodesService {
  constructor(
    private readonly database: Database,
    @Inject(MAILER) private readonly mailer: Mailer,
  ) {}

  async sendCode(email: string, language: Language): Promise<void> {
    const { runner } = this.database;
    const emailHash = computeSha256(email);
    const isAddressRow = eq(signInCodes.emailHash, emailHash);
    const expiresAt = new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000);

    await runner.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
    const { rowCount } = await runner
      .insert(signInCodes)
      .values({ emailHash, codeHash: '', attemptCount: 0, requestCount: 1, expiresAt })
      .onConflictDoUpdate({
        target: signInCodes.emailHash,
        set: { requestCount: sql`${signInCodes.requestCount} + 1` },
        setWhere: lt(signInCodes.requestCount, MAX_CODES_PER_ADDRESS),
      });
    if (rowCount === 0)
      throw new DomainError('too_many_sign_in_codes', { minutes: CODE_LIFETIME_MINUTES });

    const code = generateSignInCode();
    const codeHash = await hashSignInCode(code, email);
    try {
      await this.mailer.sendMail(buildSignInMail(email, code, CODE_LIFETIME_MINUTES, language));
    } catch (error) {
      // An undelivered code neither counts towards the limit nor replaces the previous code.
      await runner
        .update(signInCodes)
        .set({ requestCount: sql`${signInCodes.requestCount} - 1` })
        .where(isAddressRow);
      throw error;
    }
    await runner
      .update(signInCodes)
      .set({ codeHash, attemptCount: 0, expiresAt })
      .where(isAddressRow);
  }

  async consumeCode(email: string, code: string): Promise<void> {
    const codeHash = await hashSignInCode(code, email);
    const isAddressRow = eq(signInCodes.emailHash, computeSha256(email));
    // The error is thrown after the commit, because a rollback would discard the failed attempt.
    const errorCode = await this.database.runTransaction(
      async (transaction): Promise<ErrorCode | null> => {
        const [stored] = await transaction
          .select()
          .from(signInCodes)
          .where(isAddressRow)
          .for('update');
        if (
          !stored ||
          stored.expiresAt <= new Date() ||
          stored.attemptCount >= MAX_ATTEMPTS_PER_CODE
        ) {
          return 'sign_in_code_expired';
        }
        if (stored.codeHash !== codeHash) {
          await transaction
            .update(signInCodes)
            .set({ attemptCount: stored.attemptCount + 1 })
            .where(isAddressRow);
          return 'sign_in_code_incorrect';
        }
        await transaction.delete(signInCodes).where(isAddressRow);
        return null;
      },
    );
    if (errorCode) throw new DomainError(errorCode);
  }
}
