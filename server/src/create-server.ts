import 'reflect-metadata';
import fastifyMultipart from '@fastify/multipart';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyInstance } from 'fastify';
import { AppModule } from './app.module';
import type { ServerSettings } from './config/settings';
import { sendError } from './http/error.filter';
import { registerGracefulShutdown } from './http/graceful-shutdown';
import { buildOpenApiDocument } from './http/openapi';
import { registerSecurityHeaders } from './http/security-headers';
import type { Mailer } from './mail/mailer';
import { registerAppAssociations } from './web/app-associations';
import { registerWebApp } from './web/web-app';

const MAX_JSON_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

export interface ServerOptions {
  settings: ServerSettings;
  mailer: Mailer;
  /** The exported web build. If omitted, only the API is served. */
  webDirectory?: string;
}

/** HTTP clients often declare JSON on calls without a body, which Fastify's own parser rejects. */
function registerJsonParser(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      void parseJson(request, body || '{}', done);
    },
  );
}

/** Returns the application; its `listen` method migrates the database before accepting requests. */
export async function createServer({
  settings,
  mailer,
  webDirectory,
}: ServerOptions): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    frameworkErrors: sendError,
    forceCloseConnections: true,
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(settings, mailer),
    adapter,
    {
      logger: false,
      abortOnError: false,
      bodyParser: false,
    },
  );
  const fastify = app.getHttpAdapter().getInstance();

  registerSecurityHeaders(fastify, settings.PUBLIC_URL);
  registerGracefulShutdown(fastify);
  registerJsonParser(fastify);
  await fastify.register(fastifyMultipart);
  if (settings.CORS_ORIGINS.length > 0) {
    app.enableCors({
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],

      maxAge: 7200,
    });
  }

  const openApiJson = JSON.stringify(buildOpenApiDocument(settings.PUBLIC_URL));
  fastify.get('/openapi.json', (_, reply) => reply.type('application/json').send(openApiJson));
  registerAppAssociations(fastify, settings);
  if (webDirectory) await registerWebApp(app, webDirectory, settings.PUBLIC_URL);
  return app;
}
