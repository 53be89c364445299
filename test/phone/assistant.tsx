import { screen } from '@testing-library/react-native';
import { errors } from '@garage/core/api/errors';
import { deleteCheck, runCheck } from '@garage/core/assistant/contracts';
import { api } from '../../app/src/platform/api';
import { addVehicle } from '../../dev/records.ts';
import { launch, signUp, tap } from './support/app.tsx';
import { phone } from './support/phone.ts';

test('a failed damage check can be tried again after the server has removed its photos', async () => {
  const owner = await signUp();
  await addVehicle(owner);
  phone.photo = Uint8Array.from(
    process.getBuiltinModule('node:fs').readFileSync(`${__dirname}/../../app/assets/icon.png`),
  );
  await launch(owner, '/assistant');
  await tap('Damage');
  await tap('Take photo');
  await screen.findByLabelText('Remove photo 1');

  const { call } = api;
  const failing = jest.spyOn(api, 'call').mockImplementation(async (contract, ...rest) => {
    const answer = await call(contract, ...rest);
    if (contract !== runCheck) return answer;
    failing.mockRestore();
    // This leaves the server as its clean-up does: with no result and no photos.
    await owner.call(deleteCheck, { params: { checkId: answer.id } });
    throw errors.unavailable();
  });
  await tap('Assess damage');
  await screen.findByText(/The service is unavailable/);

  await tap('Assess damage');
  expect(await screen.findByText('Front bumper')).toBeVisible();
});
