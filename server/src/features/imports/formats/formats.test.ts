import { importOf, previewOf, USUAL_ANSWERS, zipOf } from '../../../../../test/support/imports.ts';
import { serverForTests } from '../../../../../test/support/jestServer.ts';

const server = serverForTests();
const preview = async (content, options?) => previewOf(await server.signUp(), content, options);
const assumptions = ({ questions }) => Object.fromEntries(questions.map(({ option, assumed }) => [option, assumed]));
const spent = (minor, currency = 'GEL') => [{ minor, currency }];

const FUELIO = `"## Vehicle"
"Name","DistUnit","FuelUnit","ConsumptionUnit","ImportCSVDateFormat","VIN","Plate","Make","Model","Year","Tank1Type","Tank2Type","FuelUnitTank2"
"Family van","1","0","2","yyyy-MM-dd","","AA-001-BB","Opel","Zafira","2009","100","500","4"
"## Log"
"Data","Odo (mi)","Fuel (litres)","Full","Price (optional)","City (optional)","Notes (optional)","Missed","TankNumber","FuelType","VolumePrice"
"2026-05-20 23:50","1400.0","25.0","1","100.0","Gori","","0","1","110","4.0"
"2026-05-15","1300.0","12.5","1","25.0","","","0","2","0","2.0"
"2026-05-10","1200.0","20.0","2","80.0","","","0","1","-1","4.0"
"2026-05-01","1000.0","30.0","1","120.0","","","0","1","110","4.0"
"## CostCategories"
"CostTypeID","Name","priority"
"1","Entretien","0"
"40","Страховка","0"
"## Costs"
"CostTitle","Date","Odo","CostTypeID","Notes","Cost","RemindOdo","RemindDate","isTemplate","isIncome"
"Timing belt","2026-05-12","1250","1","","450.0","0","2011-01-01","0","0"
"Policy","2026-05-02","0","40","","300.0","0","2011-01-01","0","0"
"Next oil","2026-05-02","0","1","","0.0","0","2026-11-01","0","0"
"Rideshare","2026-05-03","0","40","","20.0","0","2011-01-01","0","1"
`;

test('Fuelio: miles go with litres, the second tank keeps its kilograms, and income is listed as left out', async () => {
  const { format, vehicles, problems } = await preview(FUELIO);
  expect(format).toBe('fuelio');
  expect(vehicles).toMatchObject([
    {
      name: 'Family van',
      fills: 4,
      partialFills: 1,
      litres: 75,
      averageLPer100Km: 6.99,
      lastDate: '2026-05-20',
      services: 1,
      servicesSpent: spent(45_000),
      costs: 2,
      costsSpent: spent(30_000),
    },
  ]);
  expect(problems).toMatchObject([{ line: 19, skipped: true }]);
});

test('Fuelio: a zipped backup makes a vehicle with its plate, fuels and units', async () => {
  const owner = await server.signUp();
  await importOf(owner, await zipOf({ 'vehicle-1-sync.csv': FUELIO }), { currency: 'GBP' });
  expect(await server.db.selectFrom('vehicles').selectAll().where('ownerId', '=', owner.id).execute()).toMatchObject([
    {
      model: 'Zafira',
      plate: 'AA-001-BB',
      fuelType: 'petrol_cng',
      distanceUnit: 'mi',
      consumptionUnit: 'uk_mpg',
      cngUnit: 'kg',
    },
  ]);
});

const drivvo = (
  [odometer, date, fuel, second, third, price, total, volume, full, job],
  [petrol, lpg, yes, no],
) => `##Refuelling
"${odometer} (km)","${date}","${fuel}","${price} / L","${total}","${volume}","${full}","${second}","${price} / L","${total}","${volume}","${full}" 2,"${third}","${price} / L","${total}","${volume}","${full}" 3
"5000.0","2026-01-05 09:00:00","${petrol}","3.000","120","40.000","${yes}","","0","0","0","${no}","","0","0","0","${no}"
"5500.0","2026-01-19 09:00:00","${petrol}","3.000","90","30.000","${yes}","${lpg}","2.000","20","10.000","${no}","","0","0","0","${no}"

##Service
"${odometer} (km)","${date}","${total}","${job}"
"5200.0","2026-01-10 12:00:00","15","Bulb"
"5200.0","2026-01-10 12:00:00","15","Bulb"
`;

test.each([
  [
    'English',
    'Odometer,Date,Fuel,Second fuel,Third fuel,Price,Total cost,Volume,Filled tank completely,Type of service',
    'Gasoline,LPG,Yes,No',
  ],
  [
    'Russian',
    'Одометр,Дата,Топливо,Второе топливо,Третье топливо,Цена,Общая стоимость,Объем,Полный бак,Вид сервиса',
    'АИ-95,Пропан,Да,Нет',
  ],
  [
    'Portuguese',
    'Odômetro,Data,Combustível,Segundo,Terceiro,Preço,Valor total,Volume,Completou o tanque,Tipo',
    'Gasolina,GPL,Sim,Não',
  ],
])(
  'Drivvo in %s: a second fuel is a fill-up of its own, and equal service rows all count',
  async (_, headers, words) => {
    expect(await preview(drivvo(headers.split(','), words.split(',')))).toMatchObject({
      format: 'drivvo',
      vehicles: [
        {
          fills: 3,
          partialFills: 1,
          litres: 80,
          averageLPer100Km: 6,
          fuelSpent: spent(23_000),
          services: 2,
          servicesSpent: spent(3000),
        },
      ],
      rows: { read: 4, imported: 4 },
      problems: [],
    });
  },
);

test("Drivvo's website: escaped letters are restored, and gallons beside kilometres are asked about", async () => {
  const found = await preview(`
#Vehicle

"Vehicle Name","Manufacturer","Model","Year",
"%u0160koda","%u0160koda","Fabia","2014",

#Refueling

"Vehicle Name","Odometer (km)","Date","Fuel",  "Price / gal",  "Total cost",  "Volume","Filled tank completely"
"%u0160koda","700","2026-01-05 09:00","Diesel","4.000","140","35.000","Yes"`);
  expect(found.vehicles).toMatchObject([{ name: 'Škoda', make: 'Škoda', year: 2014, litres: 35 }]);
  expect(assumptions(found)).toEqual({ volume: 'l', currency: 'GEL' });
});

test('Fuelly: the price is per gallon, each car is a vehicle, and a fill saved twice is kept and pointed out', async () => {
  const file = `car_name, model, mpg, odometer, miles, gallons, price, fuelup_date, date_added, missed_fuelup, partial_fuelup
"blue","Ford Fusion",30,1300,300,10,3.5,2026-02-10,2026-02-12 10:00:05,0,0
"blue","Ford Fusion",30,1300,300,10,3.5,2026-02-10,2026-02-12 10:00:00,0,0
"blue","Ford Fusion",0,1000,0,5,3,2026-02-01,2026-01-31 22:00:00,0,0
"red","Mazda Demio",0,500,0,2,0,2026-02-01,2026-02-01 22:00:00,0,1`;
  const found = await preview(file);
  expect(found.vehicles).toMatchObject([
    {
      name: 'blue',
      make: 'Ford',
      fills: 3,
      litres: 94.635,
      averageLPer100Km: 7.84,
      firstDate: '2026-02-01',
      fuelSpent: spent(8500, 'USD'),
    },
    { name: 'red', partialFills: 1, averageLPer100Km: null },
  ]);
  expect(found.problems).toMatchObject([{ skipped: false, message: expect.stringContaining('twice') }]);
  expect((await preview(file, { volume: 'uk_gal' })).vehicles[0].litres).toBe(113.652);
});

test.each([
  'Datum;Km-Stand;Teil-Km;Spritmenge;Kosten;Währung;Tankart;Fahrweise;Kraftstoff;Bemerkung;BC-Spritmenge',
  'Date;Odometer;Trip;Quantity;Total price;Currency;Type;Driving style;Fuel;Note;BC-Quantity',
])('Spritmonitor: AdBlue is a cost that leaves consumption alone (%#)', async (header) => {
  const file = `${header}
09.03.2026;80900,00;900,0;54,00;90,10;"EUR";1;2;1;"The \\"fast\\" pump;
never again";51,0
05.03.2026;80500,00;0,0;10,00;12,00;"EUR";1;2;21;"";
01.03.2026;80000,00;0,0;50,00;2100,00;"CZK";3;2;4;"";`;
  const owner = await server.signUp();
  const { format, vehicles, problems } = await previewOf(owner, file);
  expect(format).toBe('spritmonitor');
  expect(vehicles).toMatchObject([
    {
      fills: 2,
      litres: 104,
      averageLPer100Km: 6,
      firstDate: '2026-03-01',
      fuelSpent: [...spent(9010, 'EUR'), ...spent(210_000, 'CZK')],
      costsSpent: spent(1200, 'EUR'),
    },
  ]);
  expect(problems).toMatchObject([{ line: 4, skipped: false }]);

  await importOf(owner, file, USUAL_ANSWERS);
  const logs = await server.db
    .selectFrom('fuelLogs')
    .select(['fuel', 'notes'])
    .where('ownerId', '=', owner.id)
    .execute();
  expect(logs).toContainEqual({ fuel: 'diesel', notes: 'The "fast" pump;\nnever again' });
});

test('Road Trip: each row has its own unit and currency, and trips are listed as left out', async () => {
  const { format, vehicles, problems } = await preview(`ROAD TRIP CSV ",."
Version,Language
1500,en

FUEL RECORDS
Odometer (mi),Date,Fill Amount,Fill Units,Price per Unit,Total Price,Partial Fill,Reset,Currency Code
100,"2026-4-1 8:05",10,Gal,3,30,,Reset,
250,"2026-4-9",20,L,1.5,30,Partial,,CAD
400,"2026-4-12 18:00",5,Gal,3,15,,,

MAINTENANCE RECORDS
Description,Date,Odometer (mi.),Cost,Type
"Recall","2026-4-2",120,,Service
"Tire gauge","2026-4-3",130,9.5,Expense

ROAD TRIPS
Name,Start Date,Distance
North,"2026-4-8",200

VEHICLE
Name,Odometer,Notes,Home Currency
"2018 Subaru Forester",mi,"Plate:

VIN:",USD`);
  expect(format).toBe('roadtrip');
  expect(vehicles).toMatchObject([
    {
      make: 'Subaru',
      year: 2018,
      fills: 3,
      partialFills: 1,
      litres: 76.781,
      fuelSpent: [...spent(4500, 'USD'), ...spent(3000, 'CAD')],
      services: 1,
      costsSpent: spent(950, 'USD'),
    },
  ]);
  expect(problems).toMatchObject([{ line: 18, skipped: true }]);
});

test('LubeLogger: the units and the order of dates are asked about', async () => {
  const fuel =
    'Date,Odometer,FuelConsumed,Cost,IsFillToFull,MissedFuelUp,Notes\n3/4/2026,900,10,30,True,False,\n3/9/2026,1200,10,30,True,False,';
  const found = await preview(fuel);
  expect(assumptions(found)).toMatchObject({ dateOrder: 'mdy', distance: 'mi', volume: 'us_gal' });
  expect(found).toMatchObject({ format: 'lubelogger', vehicles: [{ litres: 75.708, lastDate: '2026-03-09' }] });
  expect(await preview(fuel, { ...USUAL_ANSWERS, dateOrder: 'dmy' })).toMatchObject({
    questions: [],
    vehicles: [{ litres: 20, lastDate: '2026-09-03' }],
  });

  const service = await preview('Date,Odometer,Description,Notes,Cost\n3/14/2026,950,Rattle,,$20.50');
  expect(service.vehicles).toMatchObject([{ fills: 0, firstDate: null, servicesSpent: spent(2050, 'USD') }]);
});
