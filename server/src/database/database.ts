import { Inject, Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool, type PoolClient } from 'pg';
import { logger } from '../config/logger';
import { SETTINGS, type ServerSettings } from '../config/settings';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { buildConnectionConfig } from './connection-config';
import * as relations from './relations';
import * as tables from './schema';

const MIGRATION_LOCK_KEY = 1958;
const DRIZZLE_CONFIG = { schema: { ...tables, ...relations }, casing: 'snake_case' } as const;

/** Drizzle bound to the pool, or to the connection of a transaction. */
export type QueryRunner = NodePgDatabase<typeof DRIZZLE_CONFIG.schema>;

@Injectable()
export class Database implements OnModuleInit, OnApplicationShutdown {
  readonly runner: QueryRunner;
  private readonly pool: Pool;
  private readonly runnerByConnection = new WeakMap<PoolClient, QueryRunner>();

  constructor(@Inject(SETTINGS) settings: ServerSettings) {
    this.pool = new Pool(buildConnectionConfig(settings.DATABASE_URL));
    // Without listeners, a dropped connection would terminate the process.
    const logConnectionError = (error: Error) => logger.warn({ error }, 'Database connection lost');
    this.pool.on('error', logConnectionError);
    this.pool.on('connect', (connection) => connection.on('error', logConnectionError));
    this.runner = drizzle(this.pool, DRIZZLE_CONFIG);
  }

  async onModuleInit(): Promise<void> {
    const connection = await this.pool.connect();
    try {
      // Serializes processes that start together. Closing the connection releases the lock.
      await connection.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
      await migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_DIRECTORY });
    } finally {
      connection.release(true);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  /** Unlike Drizzle's `transaction`, reuses one runner per connection, so prepared statements can be cached. */
  async runTransaction<Result>(
    callback: (transaction: QueryRunner) => Promise<Result>,
  ): Promise<Result> {
    const connection = await this.pool.connect();
    const transaction =
      this.runnerByConnection.get(connection) ?? drizzle(connection, DRIZZLE_CONFIG);
    this.runnerByConnection.set(connection, transaction);
    try {
      await connection.query('begin');
      const result = await callback(transaction);
      await connection.query('commit');
      return result;
    } catch (error) {
      await connection.query('rollback');
      throw error;
    } finally {
      connection.release();
    }
  }
}
