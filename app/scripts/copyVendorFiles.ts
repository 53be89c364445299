// Copies the files of npm packages that the website serves as they are.
import { copyFile, mkdir } from 'node:fs/promises';
import { basename } from 'node:path';

const FILES = [
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2',
  '@fontsource-variable/noto-sans-georgian/files/noto-sans-georgian-georgian-wght-normal.woff2',
  'maplibre-gl/dist/maplibre-gl.mjs',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'maplibre-gl/dist/maplibre-gl.css',
];

const folder = new URL('../public/vendor/', import.meta.url);
await mkdir(folder, { recursive: true });
for (const file of FILES) await copyFile(new URL(import.meta.resolve(file)), new URL(basename(file), folder));
