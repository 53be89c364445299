// Gives the exported website its service worker, so that it reopens offline, and compresses it ahead of time.
import { glob, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const dist = join(import.meta.dirname, '../dist');

await generateSW({
  swDest: join(dist, 'sw.js'),
  globDirectory: dist,
  globPatterns: ['**/*.{html,js,mjs,css,wasm,woff2,ico}'],
  // Expo exports libraries' assets under `node_modules`, which Workbox would skip.
  globIgnores: [],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|dev)(\/|$)/],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

const files = await Array.fromAsync(glob('**/*.{html,js,mjs,css,wasm}', { cwd: dist }));
await Promise.all(
  files.map(async (name) => {
    const content = await readFile(join(dist, name));
    await writeFile(join(dist, `${name}.br`), await promisify(brotliCompress)(content));
    await writeFile(join(dist, `${name}.gz`), await promisify(gzip)(content));
  }),
);
