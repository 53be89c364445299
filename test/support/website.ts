import { execSync } from 'node:child_process';
import { globSync, statSync } from 'node:fs';
import { join } from 'node:path';

const root = join(import.meta.dirname, '../..');
const SOURCES = ['{app,core}/src/**', 'app/{public,scripts}/*.*', 'app/*.{js,ts}', 'package-lock.json'];

const changedAt = (path: string) => statSync(join(root, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Builds the website, unless the last build is newer than all its sources. */
export default function buildWebsiteIfStale() {
  const builtAt = changedAt('app/dist/sw.js.gz');
  const isStale = globSync(SOURCES, { cwd: root }).some(
    (path) => !path.includes('.test.') && changedAt(path) > builtAt,
  );
  if (isStale) execSync('npm run build', { cwd: root, stdio: ['ignore', 'ignore', 'inherit'] });
}
