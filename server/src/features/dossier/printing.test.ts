import { downloadDossier, downloadSaleSheet, publishDossier } from '@garage/core/dossier/contracts';
import { LANGUAGES } from '@garage/core/measures/languages';
import { addVehicle } from '../../../../dev/records.ts';
import { outcomeOf, serverForTests } from '../../../../test/support/jestServer.ts';
import { pagesOf } from '../../../../test/support/pdfText.ts';

const server = serverForTests();
const WORDS = Array.from({ length: 500 }, (_, index) => `n${1000 + index}`);
const LONG_NOTE = `${WORDS.join(' ')}.`;
const wordsOn = (page) => page.match(/n1\d{3}/g) ?? [];

async function carWith(children, fields = {}) {
  const owner = await server.signUp();
  const params = { vehicleId: await addVehicle(owner, fields, children) };
  return {
    print: async (contract, query = {}) => pagesOf(await owner.download(contract, { params, query })),
    publish: () => owner.call(publishDossier, { params, body: {} }),
  };
}

test('a note of 3,000 characters is printed whole, across numbered pages', async () => {
  const { print } = await carWith({ serviceRecords: [{ notes: LONG_NOTE }] });
  const pages = await print(downloadDossier);

  expect(LONG_NOTE).toHaveLength(3000);
  expect(pages.flatMap(wordsOn)).toEqual(WORDS);
  expect(pages.filter((page) => wordsOn(page).length > 0).length).toBeGreaterThan(1);
  pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1}`));
  expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
});

test.each(LANGUAGES)('Georgian, Russian and the lari sign are intact in a dossier in %s', async (language) => {
  const serviceRecords = [
    { title: 'ზეთის შეცვლა', notes: 'Замена масла', costMinor: 12_000, workshop: 'სერვისი'.toUpperCase() },
    { title: 'Filter, 120 ₾' },
  ];
  const text = (await (await carWith({ serviceRecords })).print(downloadDossier, { language })).join(' ');
  for (const part of ['ზეთის შეცვლა', 'Замена масла', 'Filter, 120 ₾', 'სერვისი']) expect(text).toContain(part);
  expect(text).toMatch(/120[.,]00 ₾/);
});

test("the dossier warns of a fall in the vehicle's own unit, and can leave out notes and costs", async () => {
  const serviceRecords = [
    { date: '2025-03-01', odometerKm: 160_934, notes: 'A private note', costMinor: 76_500 },
    { date: '2025-06-01', odometerKm: 80_467 },
  ];
  const { print } = await carWith({ serviceRecords }, { distanceUnit: 'mi' });
  const text = (await print(downloadDossier, { notes: 'hide', costs: 'hide' })).join(' ');

  expect(text).toContain('The odometer falls from 100,000 mi to 50,000 mi on 1 Jun 2025.');
  expect(text).toContain('Entered by the owner · received');
  expect(text).not.toMatch(/private note|₾/);
});

test('the for-sale sheet needs the public link, and has the newest resale details on one page', async () => {
  const resaleEntries = [
    { date: '2026-01-01', askingPriceMinor: 990_000, currency: 'USD' },
    { date: '2026-02-01', askingPriceMinor: 890_000, currency: 'USD', condition: 'excellent', notes: 'Two keys' },
  ];
  const { print, publish } = await carWith({ resaleEntries });
  expect(await outcomeOf(print(downloadSaleSheet))).toBe('no_public_link');

  const { url } = await publish();
  const pages = await print(downloadSaleSheet);
  expect(pages).toHaveLength(1);
  for (const part of ['2015 Toyota Camry', '$8,900', 'Excellent', 'Two keys', url]) expect(pages[0]).toContain(part);
});

test('resale notes that are too long for the sheet follow it whole', async () => {
  const { print, publish } = await carWith({ resaleEntries: [{ notes: LONG_NOTE }] });
  await publish();
  expect((await print(downloadSaleSheet)).flatMap(wordsOn)).toEqual(WORDS);
});

test('a note with no space in it is printed whole', async () => {
  const { print } = await carWith({ serviceRecords: [{ notes: 'ж'.repeat(10_000) }] });
  expect((await print(downloadDossier)).join('').match(/ж/g)).toHaveLength(10_000);
});

test('more than a million characters of notes are refused, and the dossier still prints without them', async () => {
  const { print } = await carWith({ serviceRecords: Array(101).fill({ notes: 'x'.repeat(10_000) }) });
  expect(await outcomeOf(print(downloadDossier))).toBe('dossier_too_long');
  expect(await outcomeOf(print(downloadDossier, { notes: 'hide' }))).toBe('ok');
});
