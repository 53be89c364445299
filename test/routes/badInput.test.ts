import sharp from 'sharp';
import writeWorkbook from 'write-excel-file/node';
import { inChunksOf } from '@garage/core/api/chunks';
import { exportArchive, exportTable } from '@garage/core/imports/export/contracts';
import { zipOf } from '../support/imports.ts';
import { serverForTests } from '../support/jestServer.ts';
import { FUEL_LOG, sceneWithEverything } from '../support/scene.ts';
import { badBodies, badValuesFor, damagedCopies } from './support/badValues.ts';
import { fieldsIn, send, withField } from './support/requests.ts';
import { exampleOf, liftCaps, routesOf, startAfresh } from './support/routes.ts';

const server = serverForTests();
let scene, routes;
beforeAll(async () => {
  scene = await sceneWithEverything(server);
  routes = await routesOf(scene);
});

function isProper({ status, text }) {
  if (status < 300) return true;
  const { code, message } = text.startsWith('{') ? JSON.parse(text) : {};
  return status < 500 && /^[a-z_0-9]+$/.test(code ?? '') && typeof message === 'string' && message !== '';
}

/** Sends each route the requests made for it. Returns the answers that are neither a success nor one of our refusals. */
async function faultsOf(requestsFor) {
  const faults = [];
  for (const [seed, route] of routes.entries()) {
    const requests = await requestsFor(route, seed);
    const token = requests.length > 0 ? await startAfresh(scene) : null;
    async function check({ label, ...request }) {
      const answer = await send(server, token, route, request);
      if (answer.status === 429) await liftCaps(server);
      if (!isProper(answer))
        faults.push(`${route.name} ${label.slice(0, 80)}: ${answer.status} ${answer.text.slice(0, 80)}`);
    }
    for (const few of inChunksOf(8, requests)) await Promise.all(few.map(check));
  }
  return faults;
}

// A batch's changes stand or fall alone, and sending all of them with each bad field would be slow.
function withoutOtherChanges(request, path) {
  const [, index] = /^body\.changes\.(\d+)/.exec(path) ?? [];
  return index ? withField(request, 'body.changes', [request.body.changes[index]]) : request;
}

test('one bad field in a valid request is never a server error, then or in a later read', async () => {
  const faults = await faultsOf(async (route, seed) => {
    // A field that several items of a list have is spoilt in the first of them.
    const alike = Map.groupBy(fieldsIn(exampleOf(route, scene)), ({ path }) => path.replace(/\.\d+/g, '.n'));
    const requests = [];
    for (const [{ path, value }] of alike.values()) {
      for (const bad of await badValuesFor(value, 1000 * seed + requests.length)) {
        const request = withoutOtherChanges(withField(exampleOf(route, scene), path, bad), path);
        requests.push({ ...request, label: `${path} = ${JSON.stringify(bad)}` });
      }
    }
    return requests;
  });
  const later = await faultsOf((route) =>
    route.method === 'GET' ? [{ ...exampleOf(route, scene), label: 'later' }] : [],
  );
  expect([...faults, ...later]).toEqual([]);
});

test('a body or a file that is broken, or of the wrong type, is never a server error', async () => {
  const [images, tables] = [await brokenImages(scene), await brokenTables(scene)];
  const faults = await faultsOf(async (route, seed) => {
    if (route.method === 'GET') return [];
    const example = exampleOf(route, scene);
    const contents = [
      ...(await badBodies(seed)).map((body) => ({ ...body, file: undefined })),
      ...(example.bytes ? images.map((bytes) => ({ bytes })) : []),
      ...(example.file ? tables.map((file) => ({ file })) : []),
    ];
    return contents.map((content, index) => ({ ...exampleOf(route, scene), ...content, label: `content ${index}` }));
  });
  expect(faults).toEqual([]);
});

async function brokenImages({ picture }) {
  const images = await Promise.all(['jpeg', 'png', 'webp'].map((type) => sharp(picture).toFormat(type).toBuffer()));
  return ['', FUEL_LOG, ...(await damagedCopies(images, 6))];
}

async function brokenTables({ user, picture }) {
  const rows = FUEL_LOG.split('\n').map((line) => line.split(','));
  const files = [
    Buffer.from(FUEL_LOG),
    await writeWorkbook(rows).toBuffer(),
    await user.download(exportTable, { params: { table: 'vehicles' }, query: {} }),
    await user.download(exportArchive, { query: {} }),
  ];
  return [
    '',
    picture,
    FUEL_LOG.replace('Total', 'Vehicle').replace('120', 'a\0b'),
    await zipOf({}),
    await zipOf({ 'xl/workbook.xml': '<workbook><sheets><sheet' }),
    await zipOf({ 'log.csv': picture }),
    ...(await damagedCopies(files, 10)),
  ];
}
