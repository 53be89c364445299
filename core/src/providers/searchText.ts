const spelled = (letters: string, sounds: string): [string, string][] =>
  sounds.split(' ').map((sound, index) => [letters.charAt(index), sound]);

const IN_LATIN = new Map([
  ...spelled(
    'აბგდევზთიკლმნოპჟრსტუფქღყშჩცძწჭხჯჰ',
    'a b g d e v z t i k l m n o p zh r s t u p k gh q sh ch ts dz ts ch kh j h',
  ),
  ...spelled('абвгдежзиклмнопрстуфхцчшщыэюя', 'a b v g d e zh z i k l m n o p r s t u f kh ts ch sh sh i e iu ia'),
]);

// Georgians spell one sound in Latin letters in several ways: Mtskheta is also Mcxeta, and Poti is Foti.
// Each fold keeps the start of a word a start of the whole, so that search works while typing.
const FOLDS: [RegExp, string][] = [
  [/kh|[qx]/g, 'k'],
  [/gh/g, 'g'],
  [/ph|f/g, 'p'],
  [/ch?/g, 'ts'],
  [/w/g, 'v'],
  [/y/g, 'i'],
  [/av/g, 'au'],
  [/([a-z])\1+/g, '$1'],
];

/** The same text for a name in Georgian, Latin or Cyrillic letters: only letters, digits and single spaces. */
export function searchText(text: string): string {
  const latin = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’ъь]/g, '')
    .replace(/[ა-ჰа-я]/g, (letter) => IN_LATIN.get(letter) ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  return FOLDS.reduce((folded, [spelling, sound]) => folded.replace(spelling, sound), latin);
}

/** What a chain's stations and prices are matched by. Georgian adds an -i to names: ვისოლი is Wissol. */
export const brandKeyOf = (brand: string): string =>
  // On a sign, x is not the kh that search takes it for: LuxOil is not Lukoil.
  searchText(brand.replace(/x/gi, 'ks')).replace(/ |\Bi$/g, '');
