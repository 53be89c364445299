import { readFile, stat } from 'node:fs/promises';
import type { Commands } from '../../../platform/commands.ts';
import type { Platform } from '../../../platform/platform.ts';
import { importFuelPrices } from './importFuelPrices.ts';
import { importProviders } from './importProviders.ts';
import { describeReport, type ImportOptions, type ImportReport } from './report.ts';

const MAX_FILE_MB = 200;

type Importer = (platform: Platform, content: string, options: ImportOptions) => Promise<ImportReport>;

async function textOf(path: string): Promise<string> {
  if ((await stat(path)).size > MAX_FILE_MB * 1e6) throw new Error(`The file is over ${MAX_FILE_MB} MB. Split it.`);
  const bytes = await readFile(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error('The file is not UTF-8 text. Save it as UTF-8 and try again.', { cause });
  }
}

export function addImportCommands({ imports, filePath, run }: Commands): void {
  const add = (name: string, description: string, importer: Importer): unknown =>
    imports
      .command(name)
      .description(description)
      .argument('<file>', 'see docs/provider-data.md', filePath)
      .option('--dry-run', 'report what would happen, and change nothing')
      .action(async (path: string, options: ImportOptions) => {
        const content = await textOf(path);
        await run(async (platform) => console.log(describeReport(await importer(platform, content, options), options)));
      });

  add('providers', "add and refresh listings from our JSON or OpenStreetMap's Overpass JSON", ({ db }, ...rest) =>
    importProviders(db, ...rest),
  );
  add('fuel-prices', 'set the prices of brands and stations from a CSV file', importFuelPrices);
}
