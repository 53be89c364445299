import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { SAMPLE_COMPLAINTS } from '../../../../../dev/samples/assistant.ts';
import { admin } from '../../../../../test/support/admin.ts';
import { asker } from '../../../../../test/support/assistant.ts';
import { serverForTests } from '../../../../../test/support/jestServer.ts';
import { importComplaints } from './import.ts';
import { jsonEntries } from './jsonFile.ts';
import { complaintsAbout } from './search.ts';

const server = serverForTests();
beforeEach(() => server.db.deleteFrom('complaints').execute());

const PRIUS = { make: 'Toyota', model: 'Prius', year: 2010 };

function row(odiNumber, summary, { make = 'TOYOTA', model = 'PRIUS', year = 2010, part = 'ENGINE', type = 'V' } = {}) {
  const cells = { 1: odiNumber, 3: make, 4: model, 5: year, 11: part, 19: summary, 45: type };
  return Object.assign(Array(49).fill(''), cells).join('\t');
}

const BOOSTER = 'THE BRAKE BOOSTER FAILED ON 17" WHEELS.\r\u2028A NEW BRAKE BOOSTER WAS FITTED.';
const FLAT_FILE = [
  row(1, 'The engine stalled, and I had to brake.'),
  row(2, BOOSTER, { part: 'SERVICE BRAKES, HYDRAULIC' }),
  row(3, 'A booster seat does not fit. The engine is loud, the paint peels, and one brake light is out.'),
  row(2, BOOSTER),
  row(2, BOOSTER, { make: 'MICHELIN', part: 'TIRES', type: 'T' }),
  '',
  `${row(4, 'The windshield cracked.', { part: 'UNKNOWN OR OTHER' })}\tGA\tA NAME`,
  row(5, 'The brake booster hisses.', { model: 'PRIUS C' }),
  row(6, 'The brake booster hisses.', { year: 9999 }),
  row(7, 'The sunroof leaks.', { make: 'MERCEDES BENZ', model: 'C300' }),
  row(8, 'The sunroof sticks.', { make: 'MERCEDES-BENZ', model: 'C 300' }),
].join('\n');

async function fileOf(content) {
  const path = join(server.context.settings.filesDir, randomUUID());
  await writeFile(path, content);
  return path;
}
const load = async (content) => importComplaints(server.context.pool, await fileOf(content));
const stored = () => server.db.selectFrom('complaints').selectAll().orderBy('odiNumber').execute();
const lookUp = (symptom, car = PRIUS) => complaintsAbout(server.db, car, symptom);
const numbersFor = async (symptom) => (await lookUp(symptom)).matches.map(({ odiNumber }) => odiNumber);

test('the command counts complaints, not rows, and running it again changes nothing', async () => {
  const { output } = await admin(server, 'import', 'complaints', await fileOf(gzipSync(FLAT_FILE)));
  expect(output).toBe('Imported 8 complaints.\n');
  const first = await stored();
  expect(first).toHaveLength(8);
  expect(first[1]).toMatchObject({ summary: BOOSTER, components: ['ENGINE', 'SERVICE BRAKES, HYDRAULIC'] });

  await load(`\uFEFF${FLAT_FILE.replaceAll('\n', '\r\n')}\r\n`);
  expect(await stored()).toEqual(first);
});

test('an import replaces the samples and its own complaints, and keeps the others', async () => {
  await importComplaints(server.context.pool, SAMPLE_COMPLAINTS, { areSamples: true });
  expect(await lookUp('stall', { ...PRIUS, year: 2015 })).toMatchObject({ total: 7, areSamples: true });
  await load(FLAT_FILE);
  await load(JSON.stringify([{ ...PRIUS, odiNumber: 1, components: 'SEATS,WHEELS', summary: 'Corrected.' }]));

  const all = await stored();
  expect(all).toHaveLength(8);
  expect(all[0]).toMatchObject({ summary: 'Corrected.', components: ['SEATS', 'WHEELS'] });
});

test.each([
  ['a short line', `${row(9, 'New')}\n10\t11`, 'Line 2 has 2 of the 49'],
  ['a bad number', `${row(9, 'New')}\n${row('x', 'New')}`, 'Line 2 has no valid odiNumber'],
  ['a cut download', gzipSync(FLAT_FILE).subarray(0, -20), 'unexpected end of file'],
  [
    'a missing field',
    '{"KIA": {"RIO": {"2015": [{"odiNumber": 9, "components": ""}]}}}',
    '(KIA RIO 2015) has no valid summary',
  ],
  ['unclosed JSON', '{"KIA": {"RIO": {"2015": [{"odiNumber": 9, "components": "", "summary": ""}]}', 'not valid JSON'],
  ['an endless line', 'x'.repeat(300_000), 'over 100000 characters'],
  ['an empty file', '', 'no complaints'],
])('%s is named, and nothing is imported', async (_name, content, message) => {
  await load(row(1, 'Old'));
  await expect(load(content)).rejects.toThrow(message);
  expect(await stored()).toMatchObject([{ summary: 'Old' }]);
});

test('JSON reads the same wherever its chunks end', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'a"\\{}[],:ზ') });
  const property = fc.asyncProperty(
    text,
    fc.array(text),
    fc.integer({ min: 1, max: 40 }),
    async (model, summaries, size) => {
      const complaints = summaries.map((summary) => ({ odiNumber: 123, components: 'ENGINE', summary }));
      const chunks = JSON.stringify({ KIA: { [model]: { 2014: [], 2015: complaints } } }, null, 1).match(
        RegExp(`[^]{1,${size}}`, 'g'),
      );
      const read = await Array.fromAsync(jsonEntries(chunks));
      expect(read).toMatchObject(
        summaries.map((summary) => ({ odiNumber: 123, make: 'KIA', model, year: 2015, summary })),
      );
    },
  );
  await fc.assert(property, { seed: 8 });
});

describe('looking up a symptom', () => {
  beforeEach(() => load(FLAT_FILE));

  test('the closest complaint comes first, and the model is shown it too', async () => {
    const owner = await asker(server, { vehicle: PRIUS });
    const { complaints } = await owner.ask({ description: 'I think my car has a problem with its brake booster' });
    expect(complaints).toMatchObject({ total: 4, matches: [{ odiNumber: 2 }, { odiNumber: 3 }] });
    expect(server.analyzer.asked[0].complaints[0]).toBe(BOOSTER);
  });

  test('British words find American ones, and search syntax is only text', async () => {
    expect(await numbersFor('Cracks in the windscreen')).toEqual([4]);
    expect(await numbersFor("!stalling & (engine:* | \\ example.com/a'b")).toEqual([1]);
  });

  test('a symptom in Georgian still shows the most reported components', async () => {
    expect(await lookUp('მუხრუჭი ჭრიალებს')).toEqual({
      total: 4,
      areSamples: false,
      matches: [],
      topComponents: [
        { name: 'ENGINE', count: 3 },
        { name: 'SERVICE BRAKES, HYDRAULIC', count: 1 },
      ],
    });
  });

  test('a hybrid also gets the complaints that are filed under its hybrid name', async () => {
    await load([row(9, 'It stalls.', { model: 'CAMRY' }), row(10, 'It stalls.', { model: 'CAMRY HYBRID' })].join('\n'));
    const camry = { ...PRIUS, model: 'Camry' };
    expect(await lookUp('stall', { ...camry, fuelType: 'hybrid' })).toMatchObject({ total: 2 });
    expect(await lookUp('stall', { ...camry, fuelType: 'petrol' })).toMatchObject({ total: 1 });
  });

  test('spellings of one car count together, and an unknown car has no data', async () => {
    expect(await lookUp('sunroof', { make: 'Mercedes', model: 'C-Class', year: 2010 })).toMatchObject({ total: 2 });
    expect(await lookUp('sunroof', { make: 'ლადა', model: 'ნივა', year: 2010 })).toMatchObject({ total: 0 });
  });
});
