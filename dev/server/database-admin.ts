import { Client, escapeIdentifier } from 'pg';
import { buildConnectionConfig } from '../../server/src/database/connection-config';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/vilacopa';

const MISSING_DATABASE_SQLSTATE = '3D000';

export function replaceDatabaseName(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runQuery(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new Client(buildConnectionConfig(databaseUrl));
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${cause.message || cause.code}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/vilacopa.`,
      { cause },
    );
  });
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export function runAdminQuery(text: string, values?: unknown[]) {
  return runQuery(replaceDatabaseName('postgres'), text, values);
}

export async function createDatabaseIfMissing(): Promise<void> {
  await runQuery(DATABASE_URL, 'select 1').catch(async (error: Error) => {
    if ((error.cause as NodeJS.ErrnoException | undefined)?.code !== MISSING_DATABASE_SQLSTATE)
      throw error;
    await runAdminQuery(
      `create database ${escapeIdentifier(decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1)))}`,
    );
  });
}
