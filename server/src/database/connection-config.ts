import { userInfo } from 'node:os';
import { defaults, type ClientConfig } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
// Releases the row locks of a server whose host disappeared in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// pg reads only $USER, which containers and service managers leave unset; psql asks the system.
defaults.user ??= userInfo().username;

export function buildConnectionConfig(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  };
}
