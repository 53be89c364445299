import * as contracts from '@garage/core/account/contracts';
import { MAX_FILE_BYTES } from '@garage/core/api/uploads';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { clientOf } from '../../platform/requestLimits.ts';
import { preparePhoto, uploadedBytes } from '../../platform/uploads.ts';
import { mailCode, redeemCode } from './codes.ts';
import { deleteAccount, type WindUp } from './deletion.ts';
import { assertIsAvatar, changeProfile, profileOf, replaceAvatar } from './profiles.ts';
import { endSession, forgetExpiredSignIns, signIn } from './sessions.ts';

const AVATAR_PX = 320;

export function registerAccount(api: Api, context: Context, { windUps }: { windUps: WindUp[] }): void {
  const { db, files, jobs } = context;

  api.handle(contracts.requestCode, ({ body: { email, language }, request }) =>
    mailCode(context, { email, client: clientOf(request) }, language),
  );
  api.handle(contracts.verifyCode, async ({ body: { email, code, language }, request }) => {
    await redeemCode(context, { email, client: clientOf(request) }, code);
    return signIn(context, email, language);
  });
  api.handle(contracts.signOut, ({ sessionId }) => endSession(context, sessionId));

  api.handle(contracts.getProfile, ({ userId }) => profileOf(db, userId));
  api.handle(contracts.updateProfile, ({ userId, body }) => changeProfile(db, userId, body));
  api.handle(contracts.deleteAccount, async ({ userId, body: { code }, request }) => {
    const { email } = await profileOf(db, userId);
    await redeemCode(context, { email, client: clientOf(request) }, code);
    await deleteAccount(context, userId, windUps);
  });

  api.handle(
    contracts.uploadAvatar,
    async ({ userId, request }) =>
      replaceAvatar(context, userId, await preparePhoto(uploadedBytes(request), AVATAR_PX)),
    { bodyLimit: MAX_FILE_BYTES },
  );
  api.handle(contracts.removeAvatar, ({ userId }) => replaceAvatar(context, userId, null));
  api.handle(contracts.downloadAvatar, async ({ params: { avatarId }, reply }) => {
    await assertIsAvatar(db, avatarId);
    await files.send(db, reply, avatarId, 'full');
  });

  jobs.every('7 * * * *', 'forget-expired-sign-ins', () => forgetExpiredSignIns(context));
}
