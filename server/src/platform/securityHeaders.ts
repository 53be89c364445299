import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { ServerSettings } from './context.ts';

const SELF = "'self'";
const NONE = "'none'";

/** The website runs only its own scripts, and talks only to this server and the map's. */
export function sendSecurityHeaders(
  fastify: FastifyInstance,
  { publicUrl, mapStyleUrl, mapTileUrls }: ServerSettings,
): void {
  const mapOrigins = [mapStyleUrl, ...mapTileUrls].filter(Boolean).map((url) => new URL(url).origin);
  // Not every browser counts a socket as 'self'.
  const socketOrigin = publicUrl.replace(/^http/, 'ws');

  // Not Fastify's plugin, which works the policy out anew for every request.
  const setHeaders = helmet({
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      // The defaults would upgrade requests to HTTPS, also at localhost.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // SQLite is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:', ...mapOrigins],
        connectSrc: [SELF, 'blob:', socketOrigin, ...mapOrigins],
        // A PDF opened from a blob: address inherits this policy, and the browser's viewer embeds it.
        objectSrc: ['blob:'],
        frameSrc: ['blob:'],
        formAction: [SELF],
        baseUri: [NONE],
        frameAncestors: [NONE],
      },
    },
  });
  fastify.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
