// The operator's commands: `npm run admin -- --help`.
import { resolve } from 'node:path';
import { Command } from 'commander';
import { systemClock } from './adapters/systemClock.ts';
import { addAccountCommands } from './features/account/commands.ts';
import { addAssistantCommands } from './features/assistant/commands.ts';
import { addCommunityCommands } from './features/community/commands.ts';
import { addPlanCommands } from './features/plans/commands.ts';
import { addProviderCommands } from './features/providers/commands.ts';
import type { Commands } from './platform/commands.ts';
import { closePlatform, openPlatform } from './platform/platform.ts';
import { LOCAL_DATABASE_URL, LOCAL_FILES_DIR } from './settings.ts';
import { SUSPENSION_WIND_UPS, WIND_UPS } from './windUps.ts';

const { DATABASE_URL = LOCAL_DATABASE_URL, FILES_DIR = LOCAL_FILES_DIR, INIT_CWD = '' } = process.env;

const EXAMPLES = `
Examples:
  npm run admin -- import fuel-prices prices.csv
  npm run admin -- claims list
  npm run admin -- reports list
  npm run admin -- plus grant --help

The manual is docs/operations.md.`;

const program = new Command('npm run admin --')
  .description('Works on DATABASE_URL and FILES_DIR, also while the server runs.')
  .showHelpAfterError()
  .addHelpText('after', EXAMPLES);
const commands: Commands = {
  program,
  imports: program.command('import').description('load providers, fuel prices or complaints'),
  filePath: (typed) => resolve(INIT_CWD, typed),
  async run(work) {
    const platform = await openPlatform(
      { databaseUrl: DATABASE_URL, filesDir: FILES_DIR, logLevel: 'error' },
      systemClock,
    );
    await work(platform).finally(() => closePlatform(platform));
  },
};

addProviderCommands(commands);
addCommunityCommands(commands, SUSPENSION_WIND_UPS);
addAccountCommands(commands, WIND_UPS);
addPlanCommands(commands);
addAssistantCommands(commands);

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
