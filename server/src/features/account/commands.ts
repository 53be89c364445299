import { id } from '@garage/core/api/fields';
import type { Commands } from '../../platform/commands.ts';
import { deleteAccount, type WindUp } from './deletion.ts';

export function addAccountCommands({ program, run }: Commands, windUps: WindUp[]): void {
  program
    .command('delete-account')
    .description('delete an account and all its data')
    .argument('<account>', 'its email address or id')
    .option('--yes', 'really delete it; without this, only say whose it is')
    .action((account: string, { yes }: { yes?: true }) =>
      run(async (platform) => {
        const profile = await platform.db
          .selectFrom('profiles')
          .select(['id', 'username'])
          .where(id.safeParse(account).success ? 'id' : 'email', '=', account)
          .executeTakeFirstOrThrow(() => new Error(`No account has the address or id ${account}.`));
        if (!yes) throw new Error(`This is @${profile.username}. Add --yes to delete the account for good.`);
        await deleteAccount(platform, profile.id, windUps);
        console.log(`Deleted @${profile.username} (${profile.id}).`);
      }),
    );
}
