import { randomBytes } from 'node:crypto';
import { replaceDatabaseName, runAdminQuery, runQuery } from '../../dev/server/database-admin';

export async function createTestDatabase() {
  const name = `vilacopa_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(name);
  await runAdminQuery(`create database ${name}`);
  return {
    name,
    url,
    runQuery: (text, values?) => runQuery(url, text, values),
    /** The contents of every table as one string. */
    dumpTables: async () =>
      (await runQuery(url, `select schema_to_xml('public', true, false, '')::text as dump`))[0]
        .dump,
    terminateConnections: () =>
      runAdminQuery('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
        name,
      ]),
    drop: () => runAdminQuery(`drop database ${name} with (force)`),
  };
}
