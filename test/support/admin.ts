import { execFile } from 'node:child_process';
import { join } from 'node:path';
import type { TestServer } from './server.ts';

const ENTRY = join(import.meta.dirname, '../../server/src/admin.ts');

/** Runs an operator's command against a test server. */
export function admin({ context: { settings } }: TestServer, ...words: string[]) {
  const env = { DATABASE_URL: settings.databaseUrl, FILES_DIR: settings.filesDir };
  return new Promise<{ failed: boolean; output: string }>((resolve) => {
    execFile(process.execPath, [ENTRY, ...words], { env }, (error, stdout, stderr) =>
      resolve({ failed: error !== null, output: stdout + stderr }),
    );
  });
}
