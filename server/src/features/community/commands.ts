import { InvalidArgumentError } from 'commander';
import type { Commands } from '../../platform/commands.ts';
import type { Platform } from '../../platform/platform.ts';
import { quoted } from '../../platform/terminal.ts';
import type { WindUp } from '../account/deletion.ts';
import { reinstateAccount, suspendAccount } from '../account/suspension.ts';
import { accountNamed } from '../people/persons.ts';
import { listReports, settleReport, type Outcome, type Report } from './moderation.ts';

export function addCommunityCommands({ program, run }: Commands, suspensionWindUps: WindUp[]): void {
  const reports = program.command('reports').description('work the reports of messages, pins and profiles');
  reports
    .command('list', { isDefault: true })
    .description('list the open reports, oldest first')
    .option('--settled', 'list the settled ones instead', false)
    .action((options: { settled: boolean }) =>
      run(async (platform) => {
        const found = await listReports(platform, options);
        console.log(found.map((report) => describe(platform, report)).join('\n\n') || 'There are no such reports.');
      }),
    );

  const settle = (outcome: Outcome) => (number: number) =>
    run(async (platform) =>
      console.log(`Reports settled as ${outcome}: ${await settleReport(platform, number, outcome)}`),
    );
  reports
    .command('dismiss')
    .description('close a report and change nothing')
    .argument('<number>', "the report's number", reportNumber)
    .action(settle('dismissed'));
  reports
    .command('remove')
    .description("remove the reported message or pin, or reset the reported profile's name and photo")
    .argument('<number>', "the report's number", reportNumber)
    .action(settle('removed'));

  const changeAccount = (change: typeof reinstateAccount, result: string) => (typed: string) =>
    run(async (platform) => {
      const { id, username } = await accountNamed(platform.db, typed);
      await change(platform, id);
      console.log(`@${username} ${result}`);
    });
  program
    .command('suspend <username>')
    .description('end all sessions of an account and keep it from signing in')
    .action(changeAccount((platform, id) => suspendAccount(platform, id, suspensionWindUps), 'is suspended.'));
  program
    .command('reinstate <username>')
    .description('let a suspended account sign in again')
    .action(changeAccount(reinstateAccount, 'can sign in again.'));
}

function reportNumber(typed: string): number {
  if (!/^\d{1,9}$/.test(typed)) throw new InvalidArgumentError('Give the number that `reports list` shows.');
  return Number(typed);
}

function describe({ files }: Platform, report: Report): string {
  const { number, kind, author, reporter, reason, createdAt, excerpt, note, avatarId, outcome } = report;
  return [
    `Report ${number}: ${kind} of @${author}, for ${reason}, from @${reporter} at ${createdAt}`,
    `  Content: ${excerpt ? quoted(excerpt) : 'a location'}`,
    kind === 'profile' && avatarId && `  Photo: ${files.pathOf(avatarId)}`,
    note && `  Note: ${quoted(note)}`,
    outcome && `  Outcome: ${outcome}`,
  ]
    .filter(Boolean)
    .join('\n');
}
