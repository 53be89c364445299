import { screen, waitFor } from '@testing-library/react-native';
import { NO_DETAILS } from '@garage/core/parking/pin';
import { KINDS } from '../../app/src/features/garage/kinds';
import { newId } from '../../app/src/platform/ids';
import { queryClient } from '../../app/src/platform/queries';
import { changePin, removePin } from '../../app/src/store/parking/savedPin';
import { currentPath, launch, ROUTE_FILES } from './support/app.tsx';

const { owner, friend, provider, values } = JSON.parse(process.env.PHONE_SAMPLES);
const SLUGS = Object.values(KINDS).map(({ slug }) => slug);

/** For routes that need more than their path, or that show several screens. */
const ADDRESSES = {
  '/vehicles/[vehicleId]': SLUGS.map((slug) => `/vehicles/[vehicleId]?tab=${slug}`),
  '/vehicles/[vehicleId]/[kind]/[recordId]': SLUGS.map((slug) => `/vehicles/[vehicleId]/${slug}/new`),
  '/shared/[vehicleId]': ['/shared/[sharedVehicleId]'],
  '/shared/[vehicleId]/dossier': ['/shared/[sharedVehicleId]/dossier'],
  '/community': ['chats', 'communities', 'friends', 'events'].map((tab) => `/community?tab=${tab}`),
  '/assistant/[checkId]/apply': ['/assistant/[checkId]/apply?suggestion=0&vehicleId=[vehicleId]'],
  '/business/[providerId]/complete': ['/business/[providerId]/complete?day=[day]&appointmentId=[appointmentId]'],
  '/pins/new': ['/pins/new?kind=event&lat=41.7&lng=44.8'],
  '/report': ['/report?kind=pin&id=[pinId]'],
};

const addresses = ROUTE_FILES.filter((file) => !/_layout|\+not-found/.test(file))
  .map((file) => file.replace(/^\.|\/\([^)]+\)|(\/index)?\.tsx$/g, '') || '/')
  .flatMap((route) => ADDRESSES[route] ?? route);

const TROUBLE =
  /could not be loaded|needs a connection|^Nothing here$|leads nowhere|not in your garage|went wrong|Storage is not/;

function userAt(address) {
  if (/^\/(parking|d)\//.test(address)) return null;
  if (address.startsWith('/business')) return provider;
  return address === '/help/[requestId]' ? friend : owner;
}

function fill(_, name) {
  if (!values[name]) throw new Error(`support/samples.ts has no value for [${name}].`);
  return values[name];
}

const PARKED = { ...NO_DETAILS, id: newId(), lat: 41.7, lng: 44.8, accuracyM: 5, savedAt: new Date().toISOString() };
afterEach(removePin);

test.each(addresses)('a link to %s starts the app on a whole screen, with a way on', async (address) => {
  const path = address.replace(/\[(\w+)\]/g, fill);
  if (address === '/parking/edit') await changePin(() => PARKED);
  await launch(userAt(address), path);

  await waitFor(() => {
    expect(screen.queryAllByLabelText('Back').length + screen.queryAllByText('Profile').length).toBeGreaterThan(0);
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  });
  expect(screen.queryByText(TROUBLE)).toBeNull();
  expect(decodeURIComponent(currentPath())).toBe(path.replace(/\?.*/, ''));
});
