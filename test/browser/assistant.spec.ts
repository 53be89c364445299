import { completeVisit, confirmVisit, getAppointments } from '@garage/core/booking/contracts';
import { getPlan } from '@garage/core/plans/contracts';
import { SAMPLE_COMPLAINTS } from '../../dev/samples/assistant.ts';
import { importComplaints } from '../../server/src/features/assistant/complaints/import.ts';
import { asker, MID_MONTH } from '../support/assistant.ts';
import { photo } from '../support/files.ts';
import { openWorkshop } from '../support/workshop.ts';
import { button, chooseFile, field, link, save, stat, text } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const DISCLAIMER = "not a substitute for a mechanic's inspection";
const meter = (page) => stat(page, 'Checks left this month');
const symptom = (page) => field(page, 'What is wrong?');

test.beforeEach(({ server }) => server.clock.set(MID_MONTH));

test('acceptance 6: with ten checks used, the paywall opens and no request is sent', async ({ server, open }) => {
  const owner = await asker(server, { used: 10 });
  const page = await open(owner, { path: '/assistant' });
  const sent = [];
  page.on(
    'request',
    (request) => request.method() !== 'GET' && request.url().includes('/assistant/') && sent.push(request.url()),
  );

  await symptom(page).fill('The engine overheats');
  await button(page, 'Check symptom').click();
  await expect(page.getByRole('heading', { name: 'Plus', level: 1 })).toBeVisible();
  await expect(text(page, 'You get new ones on 1 Feb 2027.')).toBeVisible();
  expect([sent, server.analyzer.asked]).toEqual([[], []]);

  await test.step('a declined payment leaves the plan free', async () => {
    await page.request.post('/dev/payments?behaviour=decline');
    await link(page, 'Get Plus').click();
    await button(page, /^Pay 9.90/).click();
    await expect(page.getByRole('alert')).toContainText('The payment was declined');
    expect(await owner.call(getPlan)).toMatchObject({ plan: 'free' });
  });

  await test.step('an approved one lets the waiting symptom through', async () => {
    await page.request.post('/dev/payments?behaviour=approve');
    await button(page, 'Try again').click();
    await button(page, /^Pay 9.90/).click();
    await button(page, 'Go to the assistant').click();
    await expect(meter(page)).toContainText('190 of 200');
    await button(page, 'Check symptom').click();
    await expect(text(page, 'Coolant leak')).toBeVisible();
  });

  await test.step('Plus at its own limit names the day of the reset', async () => {
    await server.db.updateTable('aiUsage').set({ used: 200 }).execute();
    await button(page, 'Back').click();
    await expect(text(page, 'You get new ones on 1 Feb 2027.')).toBeVisible();
    await expect(button(page, 'Check symptom')).toBeHidden();
  });
});

test("a symptom is kept through a refusal, answered, applied, and ends as a workshop's entry in the dossier", async ({
  server,
  open,
}) => {
  await importComplaints(server.context.pool, SAMPLE_COMPLAINTS, { areSamples: true });
  const owner = await asker(server, { vehicle: { model: 'Prius' } });
  const workshop = await openWorkshop(server);
  const devConsole = await open(null, { path: '/dev' });
  const page = await open(owner, { path: '/assistant' });
  const words = 'The brake pedal is 50% soft & sinks';

  await button(devConsole, 'refuse').click();
  await symptom(page).fill(words);
  await button(page, 'Check symptom').click();
  await expect(page.getByRole('alert')).toContainText("couldn't analyse");
  await expect(symptom(page)).toHaveValue(words);
  await expect(meter(page)).toContainText('10 of 10');

  await button(devConsole, 'answer').click();
  await button(page, 'Check symptom').click();
  for (const shown of ['Worn brake pads', '60%', DISCLAIMER, 'Canned answer', 'went soft on a long descent']) {
    await expect(text(page, shown)).toBeVisible();
  }

  await link(page, 'Apply to garage: Brake inspection').click();
  await expect(field(page, 'Title')).toHaveValue('Brake inspection');
  await save(page);
  await expect(link(page, 'In the garage: Brake inspection')).toBeVisible();
  await expect
    .poll(() => server.db.selectFrom('reminders').select('title').execute())
    .toEqual([{ title: 'Brake inspection' }]);

  await button(page, 'Book a workshop').click();
  await expect(link(page, 'Book without it')).toHaveAttribute(
    'href',
    `/providers?kind=workshop&vehicleId=${owner.vehicleId}`,
  );
  await link(page, 'Include the note').click();
  await link(page, /^Didube Motors/).click();
  await link(page, 'Book').click();
  await page.getByRole('radiogroup', { name: 'Time' }).getByRole('radio').first().click();
  await button(page, 'Request booking').click();
  await expect(text(page, 'Requested')).toBeVisible();

  const {
    upcoming: [visit],
  } = await owner.call(getAppointments);
  expect(visit.note).toContain(`${words}\nThe AI assistant suggested: Worn brake pads`);
  const params = { appointmentId: visit.id };
  await workshop.member.call(confirmVisit, { params });
  await workshop.member.call(completeVisit, {
    params,
    body: { title: 'Front brake pads', odometerKm: 90_000, costMinor: 18_000, currency: 'GEL', notes: '' },
  });

  await page.goto('/inbox');
  await link(page, /complete/i).click();
  await link(page, 'See the service record').click();
  await button(page, 'Vehicle actions').click();
  await link(page, 'History dossier').click();
  await expect(stat(page, 'Front brake pads')).toContainText('Confirmed by workshop');
});

test('damage is assessed from photos, and its part can be applied again once deleted', async ({ server, open }) => {
  const page = await open(await asker(server), { path: '/assistant' });
  await page.getByRole('tab', { name: 'Damage' }).click();
  await button(page, 'Assess damage').click();
  await expect(page.getByRole('alert')).toHaveText('Add at least one photo.');

  for (const [index, name] of ['near', 'far', 'blurred'].entries()) {
    await chooseFile(page, 'Choose photo', `${name}.jpg`, await photo());
    await expect(button(page, `Remove photo ${index + 1}`)).toBeVisible();
  }
  await button(page, 'Remove photo 3').click();
  await button(page, 'Assess damage').click();
  for (const shown of ['Front bumper', 'Moderate damage', 'Plastic repair and repainting', DISCLAIMER]) {
    await expect(text(page, shown)).toBeVisible();
  }
  await expect(page.getByRole('img', { name: 'Photo 2' })).toBeVisible();
  expect(server.analyzer.asked[0].photos).toHaveLength(2);

  const parts = () => server.db.selectFrom('parts').select(['name', 'source']).execute();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Suggestions' }).click();
  await link(page, 'Apply to garage: Bumper clips').click();
  await save(page);
  await expect.poll(parts).toEqual([{ name: 'Bumper clips', source: 'ai' }]);

  await link(page, 'In the garage: Bumper clips').click();
  await button(page, /^Delete/).click();
  await button(page, 'Back').click();
  await link(page, 'Apply to garage: Bumper clips').click();
  await save(page, { Name: 'Clips, second try' });
  await expect(link(page, 'In the garage: Bumper clips')).toBeVisible();
  await expect.poll(parts).toContainEqual({ name: 'Clips, second try', source: 'ai' });
  await expect(meter(page)).toContainText('9 of 10');

  await page.context().setOffline(true);
  await button(page, /^When to stop driving/).click();
  await expect(text(page, 'You are offline.')).toBeVisible();
  await expect(text(page, 'The red oil pressure light is on')).toBeVisible();
});
