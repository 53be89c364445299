import { Piscina } from 'piscina';
import type { Commands } from '../../platform/commands.ts';

// Given room, V8 lets 200 MiB of a long file's dead strings pile up. A thread of its own can be given a small heap.
const IMPORT_THREAD = {
  filename: new URL('complaints/importWorker.ts', import.meta.url).href,
  maxThreads: 1,
  resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 96 },
};

export function addAssistantCommands({ imports, run, filePath }: Commands): void {
  imports
    .command('complaints')
    .description('add or refresh safety complaints')
    .argument('<file>', "NHTSA's flat file or JSON, plain or gzipped (see docs/ai.md)", filePath)
    .action((path: string) =>
      run(async ({ pool }) => {
        const thread = new Piscina<object, number>(IMPORT_THREAD);
        const count = await thread
          .run({ databaseUrl: pool.options.connectionString, path })
          .finally(() => thread.destroy());
        console.log(`Imported ${count} ${count === 1 ? 'complaint' : 'complaints'}.`);
      }),
    );
}
