import type { FastifyInstance } from 'fastify';
import { registerAccount } from './features/account/routes.ts';
import { authenticator } from './features/account/sessions.ts';
import { registerAssistant } from './features/assistant/routes.ts';
import { cancelOpenBookings } from './features/booking/cancellation.ts';
import { registerBooking } from './features/booking/routes.ts';
import { registerChat } from './features/chat/routes.ts';
import { tellGuestsOfCancellation } from './features/community/events/notices.ts';
import { registerEvents } from './features/community/events/routes.ts';
import { communityRooms, directRooms } from './features/community/rooms.ts';
import { registerCommunity } from './features/community/routes.ts';
import { revokePublicLink } from './features/dossier/publicLinks.ts';
import { registerDossier } from './features/dossier/routes.ts';
import { registerGarage } from './features/garage/routes.ts';
import { endHelpBetween } from './features/help/blocking.ts';
import { helpRooms } from './features/help/rooms.ts';
import { registerHelp } from './features/help/routes.ts';
import { registerImports } from './features/imports/routes.ts';
import { registerMap } from './features/map/routes.ts';
import { registerNotifications } from './features/notifications/routes.ts';
import { registerPins } from './features/pins/routes.ts';
import { registerPlans } from './features/plans/routes.ts';
import { registerProviders } from './features/providers/routes.ts';
import { mayViewGarage } from './features/sharing/access.ts';
import { registerSharing } from './features/sharing/routes.ts';
import { registerTransfer } from './features/transfer/routes.ts';
import { createApi } from './platform/api.ts';
import { forgetLapsedCaps } from './platform/caps.ts';
import type { Context, Ports, ServerSettings } from './platform/context.ts';
import { registerHealth } from './platform/health.ts';
import { createHttpServer } from './platform/http.ts';
import { removeOrphanedFiles } from './platform/orphanedFiles.ts';
import { closePlatform, openPlatform } from './platform/platform.ts';
import { WIND_UPS } from './windUps.ts';

export interface Server {
  /** Call `listen` to serve, and `close` to stop everything. */
  http: FastifyInstance;
  context: Context;
}

/** The one server that production, development and tests all run. They differ only in what they hand in. */
export async function createServer(settings: ServerSettings, ports: Ports): Promise<Server> {
  const context: Context = { ...ports, ...(await openPlatform(settings, ports.clock)), settings };
  const http = await createHttpServer(context);
  http.addHook('onClose', () => closePlatform(context));
  const api = createApi(http, authenticator(context));

  registerHealth(api, context);
  registerAccount(api, context, { windUps: WIND_UPS });
  registerNotifications(api, context);
  registerGarage(api, context, { mayViewGarage });
  registerSharing(api, context);
  registerTransfer(api, context, { onTransfer: [revokePublicLink, cancelOpenBookings] });
  registerDossier(api, context);
  registerImports(api, context);
  registerProviders(api, context);
  registerBooking(api, context);
  registerPins(api, context, { beforeRemoval: tellGuestsOfCancellation });
  await registerChat(api, context, { rooms: { community: communityRooms, dm: directRooms, help: helpRooms } });
  registerCommunity(api, context, { afterBlock: endHelpBetween });
  registerEvents(api, context);
  registerHelp(api, context);
  registerPlans(api, context);
  registerAssistant(api, context);
  registerMap(api, context);

  context.jobs.every('17 * * * *', 'forget-lapsed-caps', () => forgetLapsedCaps(context));
  context.jobs.every('47 * * * *', 'remove-orphaned-files', () => removeOrphanedFiles(context));
  await context.jobs.startWorking();
  return { http, context };
}
