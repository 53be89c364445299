import { brandKeyOf, searchText } from './searchText.ts';

test.each([
  ['თბილისი', 'Tbilisi', 'Тбилиси', 'ᲗᲑᲘᲚᲘᲡᲘ', 'T’bilisi'],
  ['მცხეთა', 'Mtskheta', 'mcxeta', 'Мцхета'],
  ['ფოთი', 'Poti', 'foti'],
  ['ყაზბეგი', 'Kazbegi', 'Qazbegi'],
  ['ავტო', 'Auto', ' avto% '],
])('%s is found however it is spelled', (...spellings) => {
  expect(new Set(spellings.map(searchText)).size).toBe(1);
});

test('what is typed so far matches the whole name', () => {
  for (const name of ['Mtskheta', 'Chkhorotsku', 'Akhaltsikhe', 'Telavi', 'Wissol']) {
    for (let length = 1; length < name.length; length++) {
      expect(searchText(name).startsWith(searchText(name.slice(0, length)))).toBe(true);
    }
  }
});

test('a chain is the same in either alphabet, and differs from others', () => {
  expect(new Set(['WISSOL', 'ვისოლი', 'ვისოლ'].map(brandKeyOf)).size).toBe(1);
  expect(brandKeyOf('Rompetrol')).not.toBe(brandKeyOf('Ekopetrol'));
  expect(brandKeyOf('LuxOil')).not.toBe(brandKeyOf('Lukoil'));
  expect(brandKeyOf('LuxOil')).toBe(brandKeyOf('ლუქს ოილი'));
});
