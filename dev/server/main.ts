import { createHttpBackend } from '@vilacopa/contract/client';
import { lanNetwork } from 'lan-network';
import { parseSettings } from '../../server/src/config/settings';
import { createServer } from '../../server/src/create-server';
import type { Mailer } from '../../server/src/mail/mailer';
import { CodeInbox } from '../code-inbox';
import { createSampleChampionships } from '../samples/sample-championships';
import { TEST_LOGIN_PATH, TEST_LOGINS, type TestRole } from '../test-logins';
import { createDatabaseIfMissing, DATABASE_URL } from './database-admin';
import { EXPO_PORT, startExpo } from './start-expo';

const API_PORT = process.env.PORT ?? '3000';

const inbox = new CodeInbox();
const backend = createHttpBackend(`http://127.0.0.1:${API_PORT}`);
const consoleMailer: Mailer = {
  async sendMail({ to, text }) {
    inbox.receiveMessage(to, text);
    console.log(`Sign-in code for ${to}: ${inbox.getCode(to)}`);
  },
};

async function startDevelopment(): Promise<void> {
  await createDatabaseIfMissing();
  const { address: lanAddress } = await lanNetwork();
  const settings = parseSettings({
    PUBLIC_URL: `http://${lanAddress}:${API_PORT}`,
    CORS_ORIGINS: ['localhost', '127.0.0.1', lanAddress]
      .map((host) => `http://${host}:${EXPO_PORT}`)
      .join(),
    SMTP_URL: 'smtp://unused',
    MAIL_FROM: 'unused@vilacopa.test',
    ...process.env,
    DATABASE_URL,
  });

  const app = await createServer({ settings, mailer: consoleMailer });
  const fastify = app.getHttpAdapter().getInstance();
  fastify.post<{ Params: { role: TestRole } }>(`${TEST_LOGIN_PATH}/:role`, async ({ params }) => {
    const { token, user } = await inbox.signIn(backend, TEST_LOGINS[params.role]);
    return { token, user };
  });
  // Shared links point at the API's port, while the bundler serves the pages.
  for (const route of ['/', '/c/*', '/i/*']) {
    fastify.get(route, (request, reply) =>
      reply.redirect(`http://${request.hostname}:${EXPO_PORT}${request.url}`),
    );
  }
  await app.listen(API_PORT, '0.0.0.0');
  await createSampleChampionships(async (login) => (await inbox.signIn(backend, login)).api);

  console.log(
    `\nVilacopa: http://localhost:${EXPO_PORT} in a browser, exp://${lanAddress}:${EXPO_PORT} in Expo Go. API on port ${API_PORT}.\n`,
  );
  const expo = startExpo({ EXPO_PUBLIC_DEV_API_PORT: API_PORT });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (exitCode) => void app.close().then(() => process.exit(exitCode ?? 0)));
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
