import { isSameModel, makeKeyOf, modelKeyOf } from './carNames.ts';

function areSame(make, a, b) {
  const makeKey = makeKeyOf(make);
  return isSameModel(makeKey, modelKeyOf(makeKey, a), modelKeyOf(makeKey, b));
}

test('a make has one key however it is spelled', () => {
  expect(new Set(['MERCEDES-BENZ', 'Mercedes Benz', 'mercedes'].map(makeKeyOf)).size).toBe(1);
  expect(makeKeyOf('Škoda')).toBe(makeKeyOf('SKODA'));
});

test.each([
  ['Mercedes-Benz', 'C300', 'C 300'],
  ['Mercedes-Benz', 'C-Class', 'C 300'],
  ['Mercedes-Benz', 'M-Class', 'ML350'],
  ['Lexus', 'RX', 'RX350'],
  ['Lexus', 'CT 200h', 'CT'],
  ['BMW', '3 Series', '328I'],
  ['Subaru', 'Crosstrek', 'XV CROSSTREK'],
  ['Honda', 'crv', 'CR-V'],
  ['Mazda', '3', 'MAZDA3'],
  ['Toyota', 'Aqua', 'PRIUS C'],
])('%s %s is the same car as %s', (make, a, b) => {
  expect([areSame(make, a, b), areSame(make, b, a)]).toEqual([true, true]);
});

test.each([
  ['Toyota', 'Prius', 'PRIUS C'],
  ['Toyota', 'Prius V', 'PRIUS C'],
  ['Ford', 'Fusion', 'FUSION HYBRID'],
  ['Mercedes-Benz', 'C300', 'C63'],
  ['Mercedes-Benz', 'C-Class', 'CLA250'],
  ['BMW', 'X5', '528I'],
])('%s %s is not %s', (make, a, b) => {
  expect([areSame(make, a, b), areSame(make, b, a)]).toEqual([false, false]);
});
