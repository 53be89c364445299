import { InvalidArgumentError } from 'commander';
import { PLUS_DAYS } from '@garage/core/plans/contracts';
import type { Commands } from '../../platform/commands.ts';
import { accountNamed } from '../people/persons.ts';
import { extendPlus } from './plus.ts';

function readDays(typed: string): number {
  if (!/^[1-9]\d{0,3}$/.test(typed)) throw new InvalidArgumentError('Give a whole number from 1 to 9999.');
  return Number(typed);
}

export function addPlanCommands({ program, run }: Commands): void {
  const plus = program.command('plus').description('give or end the paid plan');

  plus
    .command('grant')
    .description('add days of Plus to an account')
    .argument('<user>', 'a username or an email address')
    .option('--days <count>', 'how many', readDays, PLUS_DAYS)
    .action((name: string, { days }: { days: number }) =>
      run(async ({ db, clock }) => {
        const { id, username } = await accountNamed(db, name);
        console.log(`${username} has Plus until ${await extendPlus(db, id, days, clock.now())}.`);
      }),
    );

  plus
    .command('end')
    .description('put an account back on the free plan, as after a refund')
    .argument('<user>', 'a username or an email address')
    .action((name: string) =>
      run(async ({ db }) => {
        const { id, username } = await accountNamed(db, name);
        await db.deleteFrom('plusPeriods').where('userId', '=', id).execute();
        console.log(`${username} is on the free plan.`);
      }),
    );
}
