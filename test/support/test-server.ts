import { createHttpBackend } from '@vilacopa/contract/client';
import { CodeInbox } from '../../dev/code-inbox';
import { parseSettings } from '../../server/src/config/settings';
import { createServer } from '../../server/src/create-server';
import { createScenarios } from './scenarios';
import { findFreePort } from './server-process';
import { createTestDatabase } from './test-database';

/** Starts the server in this process, on its own database, with mail delivered to `inbox`. */
async function startTestServer(environment = {}) {
  const database = await createTestDatabase();
  const inbox = new CodeInbox();
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const app = await createServer({
    settings: parseSettings({
      DATABASE_URL: database.url,
      PUBLIC_URL: url,
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'test@example.com',
      ...environment,
    }),
    mailer: { sendMail: async ({ to, text }) => inbox.receiveMessage(to, text) },
  });
  await app.listen(port, '127.0.0.1');

  async function stop() {
    await app.close();
    await database.drop();
  }
  return { ...createScenarios(createHttpBackend(url), inbox), app, url, database, stop };
}

/** Registers the suite's hooks; the returned object is populated before the first test. */
export function setUpTestServer(environment = {}) {
  const server = {};
  beforeAll(async () => Object.assign(server, await startTestServer(environment)));
  afterAll(() => server.stop());
  return server;
}
