import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';

// English stands in the source, so it has no catalog.
export default defineConfig({
  locales: ['ka', 'ru'],
  catalogs: ['app', 'server'].map((workspace) => ({
    path: `<rootDir>/${workspace}/src/locales/{locale}`,
    include: [`<rootDir>/${workspace}/src`],
    exclude: ['**/*.test.*', '**/*.d.ts', '**/locales/**'],
  })),
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  compileNamespace: 'ts',
});
