import { InvalidArgumentError } from 'commander';
import { id } from '@garage/core/api/fields';
import type { Commands } from '../../platform/commands.ts';
import type { Platform } from '../../platform/platform.ts';
import { quoted } from '../../platform/terminal.ts';
import { accountNamed } from '../people/persons.ts';
import { approveClaim, rejectClaim, subjectOf } from './claims.ts';
import { addImportCommands } from './importing/commands.ts';
import { removeListing } from './listings.ts';
import { membersOf, removeMember } from './members.ts';

const LISTING_ID = "the id in the address of the listing's page";

function anId(typed: string): string {
  if (!id.safeParse(typed).success) throw new InvalidArgumentError('That is not an id.');
  return typed;
}

async function printWaitingClaims({ db }: Platform): Promise<void> {
  const claims = await db
    .selectFrom('listingClaims')
    .innerJoin('profiles', 'profiles.id', 'userId')
    .selectAll('listingClaims')
    .select(['username', 'email'])
    .where('status', '=', 'pending')
    .orderBy('listingClaims.createdAt')
    .execute();
  if (claims.length === 0) console.log('No claims are waiting.');
  for (const claim of claims) {
    const { providerId } = claim;
    const { kind, name, nameKa, address, phone, lat, lng } = await subjectOf(db, claim);
    const wanted = providerId ? `${providerId}, members: ${(await membersOf(db, providerId)).length}` : 'a new one';
    console.log(`${claim.id}
  From:     ${claim.username} <${claim.email}>, ${claim.createdAt}
  Listing:  ${wanted}
  Place:    ${kind} ${[name, nameKa, address, phone].filter(Boolean).map(quoted).join(' ')} at ${lat}, ${lng}
  Evidence: ${quoted(claim.evidence)}`);
  }
}

export function addProviderCommands(commands: Commands): void {
  const { program, run } = commands;
  addImportCommands(commands);

  const claims = program.command('claims').description('decide who runs a listing');
  claims
    .command('list', { isDefault: true })
    .description('show the claims that are waiting')
    .action(() => run(printWaitingClaims));
  claims
    .command('approve')
    .description('make the claimant a member, and publish the listing if it is new')
    .argument('<claim>', "the claim's id", anId)
    .action((claimId: string) =>
      run(async (platform) => console.log(`Approved. The listing is ${await approveClaim(platform, claimId)}.`)),
    );
  claims
    .command('reject')
    .description('turn a claim down')
    .argument('<claim>', "the claim's id", anId)
    .argument('<reason>', 'shown to the claimant')
    .action(async (claimId: string, reason: string) => {
      await run((platform) => rejectClaim(platform, claimId, reason));
      console.log('Rejected.');
    });

  const listings = program.command('listings').description('tend the published listings');
  listings
    .command('remove')
    .description('take a listing that has no members off the map, for good')
    .argument('<listing>', LISTING_ID, anId)
    .action(async (providerId: string) => {
      await run(({ db }) => removeListing(db, providerId));
      console.log('Removed.');
    });
  listings
    .command('revoke')
    .description('remove a member from a listing')
    .argument('<listing>', LISTING_ID, anId)
    .argument('<username>')
    .action((providerId: string, username: string) =>
      run(async ({ db }) => {
        const member = await accountNamed(db, username);
        if (!(await removeMember(db, member.id, providerId))) throw new Error(`${username} does not run that listing.`);
        console.log('Revoked.');
      }),
    );
}
