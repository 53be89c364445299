import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

const require = createRequire(import.meta.url);
const fromRoot = (path) => join(import.meta.dirname, path);

const ESM_ONLY =
  'ky/|uuid|d3-|internmap|@lingui|@messageformat|@formatjs|lucide-react-native|@shopify|@gorhom|@maplibre|@rapideditor';

/** The app's screens with a phone's modules, against one real server. */
function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  const babel = [
    transformer,
    {
      caller: options.caller,
      configFile: fromRoot('app/babel.config.js'),
      overrides: [{ test: fromRoot('app/src'), plugins: ['@babel/plugin-transform-dynamic-import'] }],
    },
  ];
  const [ignoredPackages, ...alsoIgnored] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: fromRoot('app'),
    roots: ['src', fromRoot('test/phone')],
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      ignoredPackages.replace('(.pnpm|', `(.pnpm|${ESM_ONLY}|`),
      ...alsoIgnored,
      fromRoot('server/'),
    ],
    globalSetup: fromRoot('test/phone/support/startServer.js'),
    globalTeardown: fromRoot('test/phone/support/stopServer.js'),
    setupFilesAfterEnv: ['runtime', 'nativeModules', 'mapModules', 'widgetModules'].map((name) =>
      fromRoot(`test/phone/support/${name}.ts`),
    ),
  };
}

const node = {
  displayName: 'node',
  roots: ['core', 'server', 'app/src', 'dev', 'test'],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'esnext', experimental: { keepImportAttributes: true } } }] },
};

export default {
  projects: [node, phone('ios'), phone('android')],
  // By default, two cores would get one worker.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  workerGracefulExitTimeout: 5000,
};
