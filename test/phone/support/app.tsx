import { cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import { globSync } from 'node:fs';
import { format } from 'node:util';
import { requestCode, verifyCode } from '@garage/core/account/contracts';
import { createApiClient } from '@garage/core/api/client';
import { newId } from '../../../app/src/platform/ids';
import { serverUrl } from '../../../app/src/platform/serverUrl';
import { keepSession, useSession } from '../../../app/src/platform/session';
import { clearDevice } from '../../../app/src/shell/clearDevice';
import { openGarage } from '../../../app/src/store/garage/openGarage';
import { phone } from './phone.ts';

const ROUTES_DIR = `${__dirname}/../../../app/src/app`;
export const ROUTE_FILES = globSync('**/*.tsx', { cwd: ROUTES_DIR })
  .map((file) => `./${file}`)
  .sort();

// With a cold cache Babel takes minutes. Loaded here, and not on first use, the app does not eat a test's time.
const routes = Object.fromEntries(ROUTE_FILES.map((file) => [file, jest.requireActual(`${ROUTES_DIR}/${file}`)]));
jest.requireActual('../../../app/src/platform/map/DrawnMap');
for (const lazy of ['Animated', 'FlatList', 'Image', 'Modal', 'Pressable', 'ScrollView', 'Switch', 'TextInput'])
  void jest.requireActual('react-native')[lazy];

configure({ asyncUtilTimeout: 30_000 });

/** Any that is left when a test ends fails it. */
export const loggedErrors = [];
// Real replies and real timers change the screen between a test's steps, as they do for a user.
console.error = (...parts) => /\bact\(/.test(String(parts[0])) || loggedErrors.push(format(...parts));

const asNew = { ...phone };
afterEach(async () => {
  await cleanup();
  Object.assign(phone, asNew, { handedOver: [] });
  expect(loggedErrors.splice(0)).toEqual([]);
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

const seen = jest.fn();
export const currentPath = () => seen.mock.lastCall[0];

const rootLayout = routes['./_layout.tsx'];
function WatchedLayout() {
  seen(usePathname());
  return <rootLayout.default />;
}

/** Starts the whole app on a route, signed in as the user, or signed out for null. Anyone else is signed out first. */
export async function launch(user, path = '/', moreRoutes = {}) {
  const last = useSession.getState()?.profile;
  if (last && last.id !== user?.id) await clearDevice(await openGarage(last.email));
  const modules = { ...routes, './_layout.tsx': { ...rootLayout, default: WatchedLayout }, ...moreRoutes };
  const context = Object.assign((file) => modules[file], { keys: () => Object.keys(modules) });
  if (user) keepSession({ token: user.token, profile: user });
  await render(<ExpoRoot context={context} location={path} />);
}

export const tap = async (name) =>
  fireEvent.press(await screen.findByRole(/^(button|link|tab|radio|checkbox)$/, { name }));

export async function type(values) {
  for (const [label, value] of Object.entries(values))
    await fireEvent.changeText(await screen.findByLabelText(label), value);
}
