import * as fc from 'fast-check';
import writeWorkbook from 'write-excel-file/node';
import { IMPORT_LIMITS, megabytes } from '@garage/core/imports/options';
import { pdf } from '../../../../../test/support/files.ts';
import { previewOf, USUAL_ANSWERS, zipOf } from '../../../../../test/support/imports.ts';
import { outcomeOf, serverForTests } from '../../../../../test/support/jestServer.ts';

const server = serverForTests();
let owner;
beforeAll(async () => void (owner = await server.signUp()));

async function preview(content, answers = {}) {
  const found = await previewOf(owner, content, { ...USUAL_ANSWERS, ...answers });
  const { read, imported, known, skipped } = found.rows;
  expect(read).toBe(imported + known + skipped);
  return { ...found, vehicle: found.vehicles[0], asked: found.questions.map(({ option }) => option) };
}
const spent = (minor, currency = 'GEL') => [{ minor, currency }];

test('a European spreadsheet is read with its dots, commas and semicolons', async () => {
  expect(
    await preview('Date;Litres;Total;Odometer\n03.02.2026;38,50;61,60;14.200\n17.02.2026;35,75;57,20;14.750'),
  ).toMatchObject({
    vehicle: { firstDate: '2026-02-03', lastDate: '2026-02-17', averageLPer100Km: 6.5 },
    asked: [],
  });
});

test('one table gives one result, however it was saved', async () => {
  const fills = [
    [3, 14_200, 38.5, 1250.5, true],
    [17, 14_450, 10, 320, false],
    [25, 14_750, 25.75, 824.25, true],
  ];
  const grouped = (mark, decimal) => (value) =>
    value.toLocaleString('en').replace(/[,.]/g, (each) => (each === ',' ? mark : decimal));
  const spelling = fc.record({
    words: fc.constantFrom(
      ['Date', 'Odometer', 'Litres', 'Total cost', 'Full tank', 'yes', 'no'],
      ['fill_date', 'odo_km', 'fuel_amount_l', 'total_gel', 'isFull', '1', '0'],
      ['Дата', 'Пробег, км', 'Объём, л', 'Сумма, лари', 'Полный бак', 'да', 'нет'],
      ['თარიღი', 'გარბენი (კმ)', 'ლიტრი', 'თანხა (₾)', 'სავსე ავზი', 'კი', 'არა'],
    ),
    separator: fc.constantFrom(',', ';', '\t', ', '),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    start: fc.constantFrom('', '\uFEFF', 'My car, 2026\n\n', 'Exported;2026-03-01\n'),
    inCase: fc.constantFrom(
      (text) => text,
      (text) => text.toUpperCase(),
    ),
    number: fc.constantFrom(String, grouped(',', '.'), grouped('.', ','), grouped('\u00a0', ',')),
    date: fc.constantFrom(
      (day) => `2026-2-${day} 23:30`,
      (day) => `${day}.02.26`,
      (day) => `2/${day}/2026`,
      (day) => `${day}/02/2026`,
      (day) => `Feb ${day}, 2026`,
      (day) => `${day} февраля 2026 г.`,
      (day) => `${day} თებერვალი 2026`,
      (day) => String(46_053 + day),
    ),
  });

  await fc.assert(
    fc.asyncProperty(spelling, async ({ words, separator, lineEnd, start, inCase, number, date }) => {
      const rows = fills.map(([day, km, litres, total, isFull]) => [
        date(day),
        number(km),
        number(litres),
        number(total),
        words[isFull ? 5 : 6],
      ]);
      const quoted = (cell) => (cell.includes(separator[0]) ? `"${cell}"` : cell);
      const file =
        start + inCase([words.slice(0, 5), ...rows].map((cells) => cells.map(quoted).join(separator)).join(lineEnd));
      expect(await preview(file)).toMatchObject({
        vehicle: {
          fills: 3,
          partialFills: 1,
          litres: 74.25,
          averageLPer100Km: 6.5,
          firstDate: '2026-02-03',
          lastDate: '2026-02-25',
          fuelSpent: spent(239_475),
        },
        problems: [],
        asked: [],
      });
    }),
    { seed: 5, numRuns: 120 },
  );
});

test.each([
  [
    'a decimal comma in a unit price',
    'Date;Litres;Price per litre\n2026-01-05;41,37;1,859',
    { fuelSpent: spent(7691) },
  ],
  [
    'a unit price in pence',
    'Date,Litres,Pence per litre,Currency\n2026-01-05,40,142.9,GBP',
    { fuelSpent: spent(5716, 'GBP') },
  ],
  [
    'a currency with no minor unit',
    'Date,Litres,Price per litre (CLP)\n2026-01-05,38.5,"1,340"',
    { fuelSpent: spent(51_590, 'CLP') },
  ],
  [
    'spaces in thousands',
    'Date;Cost\n2026-01-05;1 250,50\n2026-01-06;980,25\n2026-01-07;12\u00a0000',
    { costsSpent: spent(1_423_075) },
  ],
  ['a total settled by its column', 'Date;Cost\n2026-01-05;1.250\n2026-01-06;80,50', { costsSpent: spent(133_050) }],
  [
    'two currencies',
    'Date,Cost\n2026-01-05,120 ₾\n2026-01-06,$40',
    { costsSpent: [...spent(12_000), ...spent(4000, 'USD')] },
  ],
  ['free fuel', 'Date,Litres,Total\n2026-01-05,40,0', { fills: 1, fuelSpent: spent(0) }],
  [
    'a fill with no reading',
    'Date,Odometer,Litres\n2026-01-01,40000,40\n2026-01-08,,35\n2026-01-15,41000,37',
    { averageLPer100Km: 7.2 },
  ],
  [
    'tenths on the odometer',
    'Date,Odometer,Litres\n2026-01-01,12000.4,9\n2026-01-08,12150.9,6.02',
    { averageLPer100Km: expect.closeTo(4, 1) },
  ],
  ['ticked full tanks', 'Date,Litres,Full\n2026-01-01,40,x\n2026-01-08,10,', { partialFills: 1 }],
  [
    'units under the header',
    'Date,Odometer,Quantity\n,mi,UK gal\n2026-01-01,100,10',
    { litres: 45.461, highestOdometerKm: 161 },
  ],
  [
    'several kinds of record',
    'Date,Category,Litres,Cost\n2026-01-01,Fuel,40,120\n2026-01-02,Ремонт,,300\n2026-01-03,დაზღვევა,,50',
    { fills: 1, services: 1, costs: 1 },
  ],
])('a spreadsheet with %s needs no question', async (_, file, vehicle) => {
  expect(await preview(file)).toMatchObject({ vehicle, asked: [], problems: [] });
});

test.each([
  ['dateOrder', 'Date,Litres\n01/02/2026,40', 'mdy', { firstDate: '2026-01-02' }],
  ['dateOrder', 'Date,Litres\n13/01/2026,40\n01/14/2026,30', 'mdy', { litres: 30 }],
  ['price', 'Date,Litres,Price\n2026-01-05,40,30', 'unitPrice', { fuelSpent: spent(120_000) }],
  [
    'price',
    'Date,Category,Litres,Price\n2026-01-05,Fuel,40,3.1\n2026-01-06,Service,,100\n2026-01-07,Parking,,5',
    'unitPrice',
    { fuelSpent: spent(12_400), servicesSpent: spent(10_000), costsSpent: spent(500) },
  ],
  ['loneSeparator', 'Date;Cost\n2026-01-05;1,250', 'decimal', { costsSpent: spent(125) }],
  ['columns', 'თარიღი,აღწერა,ჯამი (ლ)\n2026-01-05,ნათურა,120', [], { fills: 0, costsSpent: spent(12_000) }],
  ['columns', 'Päivä;Määrä\n5.1.2026;40', [{ table: 0, column: 1, role: 'quantity' }], { litres: 40 }],
  ['columns', '2026-01-05,40\n2026-01-12,30', [{ table: 0, column: 1, role: 'quantity' }], { litres: 70 }],
  [
    'columns',
    'Date,Insurance,Repairs\n2026-01-05,40,300',
    [{ table: 0, column: 2, role: 'total' }],
    { costsSpent: spent(4000), servicesSpent: spent(30_000) },
  ],
])('what is ambiguous is asked, and the answer is followed: %s (%#)', async (option, file, answer, vehicle) => {
  expect((await preview(file)).asked).toEqual([option]);
  expect(await preview(file, { [option]: answer })).toMatchObject({ vehicle, asked: [] });
});

test('an answer never overrules what the file states', async () => {
  const { vehicle } = await preview('Date,Odometer (km),Litres,Total (EUR)\n2026-01-05,1000,40,60', {
    distance: 'mi',
    volume: 'us_gal',
  });
  expect(vehicle).toMatchObject({ litres: 40, highestOdometerKm: 1000, fuelSpent: spent(6000, 'EUR') });
});

test.each([
  'Date,Description,Cost (EUR)\n2026-01-05,Parking,5\n2026-01-06,Car wash,',
  'Date,Description,Cost,Currency\n2026-01-05,Parking,5,EUR\n2026-01-06,Car wash,,€',
])('a row with no cost keeps the currency that the file states (%#)', async (file) => {
  expect(await preview(file)).toMatchObject({ vehicle: { costsSpent: spent(500, 'EUR') } });
});

test('each row that is left out or doubted is named with its line and reason', async () => {
  const { rows, problems } = await preview(
    [
      'Date,Odometer,Litres,Total,Notes',
      '2026-01-01,1000,40,120,"Two\r\nlines"',
      '',
      '2026-01-08,1500,40,120,',
      '2026-01-15,200,40,120,',
      '2026-01-22,2500,abc,120,',
      '2026-02-30,3000,40,120,',
      '2026-02-05,3500,40,5,120,50',
      '2026-02-12,4000,40,-120,',
      '2026-02-19,4500,4000,120,',
      '2026-02-26,5000,40000,120,',
      '2026-03-05,5500,,120,',
      ',,200,600,',
    ].join('\r\n'),
  );
  expect(rows).toEqual({ read: 11, imported: 5, known: 0, skipped: 6 });
  expect(problems.map(({ line, skipped, message }) => [line, skipped, message])).toEqual([
    [6, false, expect.stringContaining('odometer does not fit')],
    [7, true, 'Line 7: “abc” in the column “Litres” is not a number.'],
    [8, true, expect.stringContaining('not a date')],
    [9, true, expect.stringContaining('more cells')],
    [10, true, expect.stringContaining('below zero')],
    [11, false, expect.stringContaining('price is far')],
    [12, true, expect.stringContaining('“40000”')],
    [13, false, expect.stringContaining('becomes a cost')],
    [14, true, expect.stringContaining('no date')],
  ]);
});

const describedAs = (title) => preview(`Date,Odometer,Description,Cost\n2026-01-05,90000,${title},120`);

test.each([
  'Parking brake repair',
  'Parking sensor',
  'Fuel pump',
  'Fuel filter',
  'Diesel injectors',
  'A/C refill',
  'Electrician',
  'Автоэлектрик',
  'Топливный насос',
  'Заправка кондиционера',
  'Замена датчика парковки',
  'ავტოელექტრიკოსი',
  'საწვავის ტუმბო',
  'საწვავის ფილტრი',
  'კონდიციონერის გაზი',
  'პარკინგის სენსორის შეკეთება',
])('“%s” is a service, with a reading or without', async (title) => {
  const file = `Date,Odometer,Description,Cost\n2026-01-05,90000,${title},120\n2026-02-05,,${title},80`;
  expect(await preview(file)).toMatchObject({ vehicle: { services: 2, costs: 0 }, problems: [] });
});

test.each(['Parking', 'Car wash service', 'Fine for a brake light', 'AC charging', 'Электричество', 'საწვავი'])(
  '“%s” is a cost and no service',
  async (title) => expect(await describedAs(title)).toMatchObject({ vehicle: { services: 0, costs: 1 } }),
);

test('a row that loses its reading because its description sounds like fuel is listed', async () => {
  expect((await describedAs('Fuel rail')).problems).toMatchObject([
    { line: 2, skipped: false, message: expect.stringContaining('becomes a cost') },
  ]);
});

test('stray quotation marks that swallow rows are pointed out', async () => {
  const { problems } = await preview('Date,Cost,Notes\n2026-01-01,10,"big\n2026-01-02,20,\n2026-01-03,30,rims 17"');
  expect(problems).toMatchObject([{ line: 2, message: expect.stringContaining('quotation mark') }]);
});

test("a workbook's dates and numbers are taken as they are, and each car's sheet is a vehicle", async () => {
  const sheetOf = (sheet, total) => ({
    sheet,
    data: [
      ['Fuel log'],
      [],
      ['Date', 'Litres', 'Total'],
      [{ value: new Date('2026-03-01'), format: 'mm/dd/yyyy' }, 40.125, total],
      ['soon', 1, 1],
    ],
  });
  const workbook = await writeWorkbook([sheetOf('Prius', 123.456), sheetOf('Vito', 90)]).toBuffer();
  expect(await preview(workbook)).toMatchObject({
    vehicles: [{ name: 'Prius', firstDate: '2026-03-01', litres: 40.125, fuelSpent: spent(12_346) }, { name: 'Vito' }],
    problems: [
      { sheet: 'Prius', line: 5 },
      { sheet: 'Vito', line: 5 },
    ],
  });
});

test.each([
  ['Octavia', 'Prius', ['Octavia', 'Prius']],
  ['March', 'Vito', ['March', 'Vito']],
  ['March', 'Apr 2026', ['']],
  ['2025', 'Январь', ['']],
  ['Prius fuel', 'Vito fuel', ['Prius', 'Vito']],
  ['Octavia fuel', 'Mark 2 fuel', ['Octavia', 'Mark 2']],
  ['Superb', 'Prius', ['Superb', 'Prius']],
  ['Заправки (CR-V)', 'Audi 100 - საწვავი', ['CR-V', 'Audi 100']],
  ['Fuel', 'Vito fuel', ['', 'Vito']],
  ['Car 1', 'Car 2', ['Car 1', 'Car 2']],
  ['308 fuel', '2107 fuel', ['308', '2107']],
  ['Prius 2010 fuel', 'Prius 2015 fuel', ['Prius 2010', 'Prius 2015']],
  ['Golf diesel', 'Golf petrol', ['Golf diesel', 'Golf']],
  ['Prius petrol', 'Prius LPG', ['']],
  ['Fuel log', 'Diesel', ['']],
  ['АИ-95', 'Газ', ['']],
  ['Fuel March', 'Fuel April', ['']],
])('sheets called %s and %s hold the vehicles %j', async (first, second, names) => {
  const data = [
    ['Date', 'Litres'],
    ['2026-03-01', 40],
  ];
  const { vehicles } = await preview(await writeWorkbook([first, second].map((sheet) => ({ sheet, data }))).toBuffer());
  expect(vehicles.map(({ name }) => name)).toEqual(names);
});

test.each([
  [['Prius fuel', 'Prius service history', 'Vito fuel'], { Prius: 2, Vito: 1 }],
  [['Prius fuel', 'Vito fuel', 'Service'], { Prius: 1, Vito: 1, '': 1 }],
  [['Prius service', 'Vito service'], { Prius: 1, Vito: 1 }],
  [['Prius fuel 2025', 'Prius fuel 2026', 'Vito fuel 2026'], { Prius: 2, Vito: 1 }],
  [['Prius fuel', 'Prius service', 'Insurance'], { '': 3 }],
  [['Prius fuel', 'Oil changes', 'Road tax', 'Car wash', 'Прочие расходы'], { '': 5 }],
])('the tables %j give their vehicles %j records, in a workbook or an archive', async (names, records) => {
  const sheets = names.map((sheet) => ({
    sheet,
    data: [
      ['Date', sheet.includes('fuel') ? 'Litres' : 'Cost'],
      [sheet.includes('2025') ? '2025-03-01' : '2026-03-01', 40],
    ],
  }));
  const archive = await zipOf(Object.fromEntries(sheets.map(({ sheet, data }) => [`${sheet}.csv`, data.join('\n')])));
  for (const file of [await writeWorkbook(sheets).toBuffer(), archive]) {
    const { vehicles } = await preview(file);
    expect(Object.fromEntries(vehicles.map(({ name, newRecords }) => [name, newRecords]))).toEqual(records);
  }
});

const workbookOf = (rows) =>
  zipOf({
    'xl/workbook.xml': '<workbook><sheets><sheet name="Sheet1" r:id="a"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels':
      '<Relationships><Relationship Id="a" Target="worksheets/sheet1.xml" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet"/></Relationships>',
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
  });

test("a formula's error is listed in a workbook as it is in the same table's CSV", async () => {
  const table = [
    ['Date', 'Litres', 'Сумма', 'L/100 km'],
    ['2026-01-05', '40', '120', '#DIV/0!'],
    ['2026-01-12', '30', '#VALUE!', '7'],
  ];
  const cell = (text, address) => `<c r="${address}" t="${text.startsWith('#') ? 'e' : 'str'}"><v>${text}</v></c>`;
  const rows = table.map(
    (cells, at) =>
      `<row r="${at + 1}">${cells.map((text, column) => cell(text, `${'ABCD'[column]}${at + 1}`)).join('')}</row>`,
  );
  for (const file of [table.join('\n'), await workbookOf(rows.join(''))]) {
    expect(await preview(file)).toMatchObject({
      vehicle: { litres: 40 },
      problems: [{ skipped: true, message: 'Line 3: “#VALUE!” in the column “Сумма” is not a number.' }],
    });
  }
});

test("an empty row at a sheet's very end, as LibreOffice leaves one, does not make a workbook too long", async () => {
  const row = (number, ...cells) =>
    `<row r="${number}">${cells.map((text, column) => `<c r="${'AH'[column]}${number}" t="str"><v>${text}</v></c>`).join('')}</row>`;
  const endingIn = (lastRow) => workbookOf(`${row(1, 'Date', 'Litres')}${row(2, '2026-01-05', 40)}${lastRow}`);
  expect(await preview(await endingIn('<row r="1048576" customFormat="false" ht="12.8"/>'))).toMatchObject({
    vehicle: { litres: 40 },
  });
  expect(await outcomeOf(previewOf(owner, await endingIn(row(1_048_576, 'End'))))).toBe('too_many_rows');
  expect(await outcomeOf(previewOf(owner, await endingIn('<row r="1e3"/>')))).toBe('broken_archive');
});

test.each([
  ['empty_file', () => ''],
  ['empty_file', () => 'Date,Litres\n'],
  ['not_a_table', pdf],
  ['not_a_table', () => 'Dear owner,\nyour car is ready.'],
  ['not_a_table', () => zipOf({ 'photo.txt': 'none' })],
  ['not_utf8', () => Buffer.from('Date,Währung\n2026-01-01,EUR', 'latin1')],
  ['not_utf8', () => Buffer.from('\uFEFFDate,Litres\n2026-01-01,40', 'utf16le')],
  ['unclosed_quote', () => 'Date,Litres,Notes\n2026-01-01,40,"open\n2026-01-02,40,'],
  ['broken_archive', async () => (await zipOf({ 'fuel.csv': 'Date,Litres' })).subarray(0, 60)],
  ['file_too_large', () => 'x'.repeat(megabytes(IMPORT_LIMITS.tableMb) + 1)],
  ['unpacked_too_large', () => zipOf({ 'xl/workbook.xml': Buffer.alloc(megabytes(IMPORT_LIMITS.unpackedMb) + 1) })],
  ['too_many_rows', () => `Date,Litres\n${'2026-01-01,1\n'.repeat(IMPORT_LIMITS.rows)}`],
  ['too_many_columns', () => 'a,'.repeat(5000)],
])('a file that cannot be read is refused with its cause: %s (%#)', async (code, content) => {
  expect(await outcomeOf(previewOf(owner, await content()))).toBe(code);
});
