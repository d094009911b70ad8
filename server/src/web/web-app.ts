import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { DomainError } from '@vilacopa/engine/errors';
import { extractChampionshipCode } from '@vilacopa/engine/lifecycle';
import type { Competition } from '@vilacopa/engine/model';
import { getRequestLanguage } from '../http/language';
import { SnapshotCache } from '../live/snapshot-cache';
import { describeLink, insertLinkPreview } from './link-preview';

const PAGE_ROUTES = ['/', '/app/*', '/i/:token', '/c/:code', '/c/:code/*', '/c/:code/m/:matchId'];
const CONTENT_HASH = /[0-9a-f]{32}/;

async function findCompetition(
  cache: SnapshotCache,
  codeParam: string,
): Promise<Competition | null> {
  const code = extractChampionshipCode(codeParam);
  try {
    return code ? (await cache.getLatestSnapshot('code', code)).competition : null;
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}

export async function registerWebApp(
  app: NestFastifyApplication,
  webDirectory: string,
  publicUrl: string,
): Promise<void> {
  const indexHtml = await readFile(path.join(webDirectory, 'index.html'), 'utf8');
  const cache = app.get(SnapshotCache);
  const fastify = app.getHttpAdapter().getInstance();

  await fastify.register(fastifyStatic, {
    root: webDirectory,
    index: false,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, filePath) {
      reply.header(
        'cache-control',
        CONTENT_HASH.test(path.basename(filePath))
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });

  for (const route of PAGE_ROUTES) {
    fastify.get<{ Params: { code?: string; matchId?: string } }>(route, async (request, reply) => {
      const competition = await findCompetition(cache, request.params.code ?? '');
      // The crawlers of chat apps often send no language, and the audience is Brazilian.
      const language = getRequestLanguage(request, 'pt-BR');
      const preview = describeLink(competition, request.params.matchId, language);
      return reply
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-cache')
        .send(insertLinkPreview(indexHtml, preview, publicUrl));
    });
  }
}
