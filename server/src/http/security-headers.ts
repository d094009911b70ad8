import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

export function registerSecurityHeaders(fastify: FastifyInstance, publicUrl: string): void {
  const isHttps = publicUrl.startsWith('https:');
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native Web injects its styles; picked and rendered images are blob: and data: URLs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", publicUrl, 'blob:', 'data:'],
        connectSrc: ["'self'", publicUrl, 'blob:', 'data:'],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
        objectSrc: ["'none'"],
      },
    },
    // Crests are public images that other origins may embed.
    crossOriginResourcePolicy: false,
    crossOriginOpenerPolicy: isHttps,
    strictTransportSecurity: isHttps,
  });
  fastify.addHook('onRequest', (request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, () => done());
  });
}
