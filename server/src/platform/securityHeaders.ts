import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { ServerSettings } from './context.ts';

const SELF = "'self'";
const NONE = "'none'";

/** The website runs only its own scripts, and talks only to this server and the map's. */
export async function sendSecurityHeaders(
  fastify: FastifyInstance,
  { publicUrl, mapStyleUrl, mapTileUrls }: ServerSettings,
): Promise<void> {
  const mapOrigins = [mapStyleUrl, ...mapTileUrls].filter(Boolean).map((url) => new URL(url).origin);
  // Not every browser counts a socket as 'self'.
  const socketOrigin = publicUrl.replace(/^http/, 'ws');

  await fastify.register(helmet, {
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
}
