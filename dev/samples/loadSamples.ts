import { signInAs, type RunningServer, type User } from '../users.ts';
import { DEMO_ACCOUNTS } from './accounts.ts';
import type { Demo } from './demo.ts';
import { loadAssistantSamples } from './assistant.ts';
import { loadCommunitySamples } from './community.ts';
import { loadGarageSamples } from './garage.ts';
import { loadHelpSamples } from './help.ts';
import { loadPinSamples } from './pins.ts';
import { loadProviderSamples } from './providers.ts';
import { loadSharingSamples } from './sharing.ts';

/** Fills a new development database, through the same API and importers that users and operators call. */
export async function loadSamples(server: RunningServer): Promise<void> {
  const { context } = server;
  if (await context.db.selectFrom('profiles').select('id').limit(1).executeTakeFirst()) return;

  const enter = (role: keyof typeof DEMO_ACCOUNTS): Promise<User> =>
    signInAs(server, DEMO_ACCOUNTS[role].username, DEMO_ACCOUNTS[role].email);
  const demo: Demo = {
    context,
    owner: await enter('owner'),
    friend: await enter('friend'),
    provider: await enter('provider'),
  };

  await loadGarageSamples(demo);
  await loadSharingSamples(demo);
  await loadProviderSamples(demo);
  await loadPinSamples(demo);
  await loadCommunitySamples(demo);
  await loadHelpSamples(demo);
  await loadAssistantSamples(demo);
}
