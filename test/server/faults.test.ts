import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { sendMatchCommand } from '@vilacopa/contract/client';
import { Client } from 'pg';
import waitForExpect from 'wait-for-expect';
import { expectErrorCode } from '../support/describe-backends';
import { buildCommand } from '../support/match-fixture';
import { PAID_CHAMPIONSHIP } from '../support/scenarios';
import { findFreePort, SERVER_BUNDLE_PATH, startServerProcess } from '../support/server-process';
import { createTestDatabase } from '../support/test-database';

const RECOVERY_TIMEOUT_MS = 30_000;

let database;
let first;
let second;

beforeAll(async () => {
  database = await createTestDatabase();
  [first, second] = await Promise.all([
    startServerProcess(database.url),
    startServerProcess(database.url),
  ]);
});

afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await database.drop();
});

/** Sends 80 goals from four retrying clients and calls `injectFault` in the middle. Returns the event ids. */
async function writeDuringFault({ driver, match, home }, injectFault) {
  const acknowledgedIds = [];
  let fault;
  async function runClient() {
    for (let index = 0; index < 20; index += 1) {
      const command = buildCommand(match.id, {
        kind: 'addEvent',
        type: 'goal',
        teamId: home.id,
        minute: 1,
      });
      await waitForExpect(() => sendMatchCommand(driver.api, command), RECOVERY_TIMEOUT_MS);
      if (acknowledgedIds.push(command.clientId) === 40) fault = injectFault();
    }
  }
  await Promise.all([runClient(), runClient(), runClient(), runClient()]);
  await fault;
  return acknowledgedIds;
}

describe('two processes on one database', () => {
  test('starting together applies each migration once', async () => {
    const rows = await database.runQuery(
      'select count(*)::int from drizzle.__drizzle_migrations group by hash',
    );
    expect(new Set(rows.map(({ count }) => count))).toEqual(new Set([1]));
  });

  test("a write to one reaches the other's viewers", async () => {
    const { driver, addEvent } = await first.createLiveMatch();
    const stream = await second.openStream(driver.params.id);
    const { change } = await addEvent();
    await waitForExpect(() => expect(stream.frames.at(-1)).toEqual({ type: 'change', ...change }));
    stream.close();
  });

  test('a read from one sees the preceding write to the other', async () => {
    const { driver, addEvent } = await first.createLiveMatch();
    for (let index = 0; index < 20; index += 1) {
      const { version } = await addEvent();
      expect((await second.visitor.getChampionshipView({ params: driver.settings })).version).toBe(
        version,
      );
    }
  });

  test('the sign-in attempt limit holds across both', async () => {
    const email = 'limit@example.com';
    await first.visitor.requestSignInCode({ body: { email } });
    const code = first.inbox.getCode(email);
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.allSettled(
      [first, second, first, second, first].map(({ visitor }) =>
        visitor.createSession({ body: { email, code: wrongCode } }),
      ),
    );
    await expectErrorCode(
      second.visitor.createSession({ body: { email, code } }),
      'sign_in_code_expired',
    );
  });
});

describe.each([
  ['a server is killed', () => first.killProcess('SIGKILL').then(first.spawnProcess)],
  ['every database connection is cut', () => database.terminateConnections()],
])('when %s during writes', (_, injectFault) => {
  let scenario;
  let stream;
  let acknowledgedIds;

  beforeAll(async () => {
    scenario = await first.createLiveMatch();
    stream = await second.openStream(scenario.driver.params.id);
    acknowledgedIds = await writeDuringFault(scenario, injectFault);
  });
  afterAll(() => stream.close());

  test('no acknowledged event is lost or duplicated', async () => {
    expect((await scenario.getMatch()).events.map(({ id }) => id).sort()).toEqual(
      acknowledgedIds.sort(),
    );
  });

  test('a viewer ends on the latest version', async () => {
    const { version } = await scenario.driver.getView();
    await waitForExpect(() => expect(stream.frames.at(-1).version).toBe(version));
  });
});

test('restoring an older database disconnects the viewers, so that they refetch', async () => {
  const { params } = await first.createDrawnChampionship();
  const stream = await first.openStream(params.id);
  await database.runQuery('update championships set version = 1 where id = $1', [params.id]);
  await database.terminateConnections();
  await waitForExpect(() => expect(stream.isOpen).toBe(false));
});

test('SIGTERM closes streams and finishes the write in progress', async () => {
  const server = await startServerProcess(database.url);
  const { driver, addEvent } = await server.createLiveMatch();
  const stream = await server.openStream(driver.params.id);
  const lockHolder = new Client(database.url);
  await lockHolder.connect();
  await lockHolder.query('begin; lock table applied_commands');
  const write = addEvent();
  await waitForExpect(async () =>
    expect(
      await database.runQuery(
        `select 1 from pg_locks where not granted and relation = 'applied_commands'::regclass`,
      ),
    ).toHaveLength(1),
  );

  const shutdown = server.stop();
  await waitForExpect(() => expect(stream.isOpen).toBe(false));
  await sleep(100);
  await lockHolder.end();
  await expect(write).resolves.toHaveProperty('change');
  await shutdown;
  expect(server.child.exitCode).toBe(0);
});

test('an SMTP outage gives a clear message', async () => {
  const server = await startServerProcess(database.url, {
    environment: { SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}` },
  });
  const error = await server.signUp().catch((reason) => reason);
  await server.stop();
  expect(error).toMatchObject({
    status: 503,
    message: 'We could not send the e-mail. Try again in a few minutes',
  });
});

test('the logs of failed queries hold no token, code, e-mail address or PIX key', async () => {
  const owner = await first.signUp();
  const email = 'logged@example.com';
  await database.runQuery(
    `alter table championships add check (name <> 'Rejected'); alter table users add check (email <> '${email}')`,
  );
  await expectErrorCode(
    first.createDraft({ ...PAID_CHAMPIONSHIP, name: 'Rejected', owner }),
    'internal_error',
  );
  await expectErrorCode(
    first.inbox.signIn(first.backend, { email, displayName: 'Marta' }),
    'internal_error',
  );
  await waitForExpect(() => expect(first.output).toContain('"route":"/auth/session"'));
  expect(first.output).not.toMatch(
    new RegExp(`${owner.token}|\\b${first.inbox.getCode(email)}\\b|@example.com|52998224725`),
  );
});

test('missing settings stop the start with one line that names them', () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_BUNDLE_PATH], {
    env: {},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(
    /^Vilacopa cannot start: DATABASE_URL is missing .*PUBLIC_URL.*SMTP_URL.*MAIL_FROM.*\n$/,
  );
});
