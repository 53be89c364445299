import { cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { requestCode, verifyCode } from '@garage/core/account/contracts';
import { createApiClient } from '@garage/core/api/client';
import { newId } from '../../../app/src/platform/ids';
import { serverUrl } from '../../../app/src/platform/serverUrl';
import { keepSession, useSession } from '../../../app/src/platform/session';
import { clearDevice } from '../../../app/src/shell/clearDevice';
import { openGarage } from '../../../app/src/store/garage/openGarage';
import { phone } from './phone.ts';

export const ROUTES_DIR = `${__dirname}/../../../app/src/app`;

configure({ asyncUtilTimeout: 30_000 });

// Real replies and real timers change the screen between a test's steps, as they do for a user.
const logError = console.error;
console.error = (message, ...rest) => /\bact\(/.test(String(message)) || logError(message, ...rest);

const asNew = { ...phone };
afterEach(async () => {
  await cleanup();
  const session = useSession.getState();
  if (session) await clearDevice(await openGarage(session.profile.email));
  Object.assign(phone, asNew, { handedOver: [] });
});

const clientWith = (token) => createApiClient({ baseUrl: serverUrl, token, fetch });

export async function mailedCode(email) {
  const [mail] = await (await fetch(`${serverUrl}/dev/mail?to=${email}`)).json();
  return /\d{6}/.exec(mail.text)[0];
}

/** A new user of the server that all phone tests share. */
export async function signUp() {
  const email = `${newId()}@example.com`;
  await clientWith(null).call(requestCode, { body: { email } });
  const { token, profile } = await clientWith(null).call(verifyCode, {
    body: { email, code: await mailedCode(email) },
  });
  return { ...profile, ...clientWith(token), token };
}

/** Starts the whole app on a route, signed in as the user, or signed out for null. */
export async function launch(user, path = '/') {
  if (user) keepSession({ token: user.token, profile: user });
  await render(<ExpoRoot context={getMockContext(ROUTES_DIR)} location={path} />);
}

export const tap = async (name) =>
  fireEvent.press(await screen.findByRole(/^(button|link|tab|radio|checkbox)$/, { name }));

export async function type(values) {
  for (const [label, value] of Object.entries(values))
    await fireEvent.changeText(await screen.findByLabelText(label), value);
}
