import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { createHttpBackend } from '@vilacopa/contract/client';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { CodeInbox } from '../../dev/code-inbox';
import { createScenarios } from './scenarios';
import { createTestDatabase } from './test-database';

export const SERVER_BUNDLE_PATH = path.join(__dirname, '../../server/dist/main.js');

export async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function startSmtpServer(inbox) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      inbox.receiveMessage(envelope.rcptTo[0].address, (await simpleParser(stream)).text);
      done();
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    url: `smtp://127.0.0.1:${socketServer.address().port}`,
    close: () => socketServer.close(),
  };
}

/** Runs the production build as a child process, with a local SMTP server. */
export async function startServerProcess(
  databaseUrl,
  { environment = {}, nodeArguments = [], seed = 1 } = {},
) {
  if (!existsSync(SERVER_BUNDLE_PATH))
    throw new Error(`${SERVER_BUNDLE_PATH} is missing. Run "npm run build" first.`);
  const inbox = new CodeInbox();
  const smtpServer = await startSmtpServer(inbox);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: port,
    PUBLIC_URL: url,
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'test@example.com',
    ...environment,
  };

  const server = {
    ...createScenarios(createHttpBackend(url), inbox, seed),
    url,
    output: '',
    child: null,
    spawnProcess: () =>
      new Promise((resolve, reject) => {
        server.child = spawn(process.execPath, [...nodeArguments, SERVER_BUNDLE_PATH], { env });
        server.child.once('exit', (code) =>
          reject(new Error(`Server exited with code ${code}: ${server.output}`)),
        );
        server.child.stderr.on('data', (chunk) => (server.output += chunk));
        server.child.stdout.on('data', (chunk) => {
          server.output += chunk;
          if (chunk.includes('is listening')) resolve();
        });
      }),
    async killProcess(signal = 'SIGTERM') {
      if (server.child.kill(signal)) await once(server.child, 'exit');
    },
    async stop() {
      await server.killProcess();
      smtpServer.close();
    },
  };
  await server.spawnProcess();
  return server;
}

/** Like `startServerProcess`, on a new database that `stop` drops. */
export async function startIsolatedServerProcess(options?) {
  const database = await createTestDatabase();
  const server = await startServerProcess(database.url, options);
  const stopProcess = server.stop;
  return Object.assign(server, { database, stop: () => stopProcess().then(database.drop) });
}
