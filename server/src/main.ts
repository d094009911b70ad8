import { logger } from './config/logger';
import { parseSettings } from './config/settings';
import { createServer } from './create-server';
import { createSmtpMailer } from './mail/smtp-mailer';
import { WEB_BUILD_DIRECTORY } from './paths';

// Lets thousands of clients reconnect at once without the kernel dropping connections.
const CONNECTION_BACKLOG = 8192;

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const app = await createServer({ settings, mailer, webDirectory: WEB_BUILD_DIRECTORY });
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen({ port: settings.PORT, host: '0.0.0.0', backlog: CONNECTION_BACKLOG });
  logger.info({ port: settings.PORT }, 'Vilacopa is listening');
}

startServer().catch((error: NodeJS.ErrnoException) => {
  // A refused connection is an AggregateError with a code and an empty message.
  console.error(
    `Vilacopa cannot start: ${error.message || `DATABASE_URL is unreachable (${error.code})`}`,
  );
  process.exit(1);
});
