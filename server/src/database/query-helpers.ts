import { DomainError, type ErrorCode } from '@vilacopa/engine/errors';
import type { QueryRunner } from './database';

export function getFirstRow<Row>(rows: readonly Row[], missingCode: ErrorCode): Row {
  const [row] = rows;
  if (row === undefined) throw new DomainError(missingCode);
  return row;
}

/** Returns a getter that builds the prepared statement once per runner. */
export function defineStatement<Statement>(prepare: (runner: QueryRunner) => Statement) {
  const statementByRunner = new WeakMap<QueryRunner, Statement>();
  return (runner: QueryRunner): Statement => {
    const statement = statementByRunner.get(runner) ?? prepare(runner);
    statementByRunner.set(runner, statement);
    return statement;
  };
}
