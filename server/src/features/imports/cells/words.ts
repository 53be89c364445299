import type { Fuel } from '@garage/core/garage/fuels';
import type { CostCategory } from '@garage/core/garage/records';

const LONGEST_PHRASE = 120;

export const wordsOf = (text: string): string[] =>
  text
    .slice(0, LONGEST_PHRASE)
    .normalize('NFKC')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+|\p{Sc}/gu) ?? [];

/** Makes `Fuel Type`, `fuel_type` and `FUELTYPE` alike. */
export const squashed = (text: string): string => wordsOf(text).join('').slice(0, LONGEST_PHRASE);

/** The first meaning whose pattern the text fits. */
export function meaningOf<Meaning extends string>(
  text: string,
  patterns: Partial<Record<Meaning, RegExp>>,
): Meaning | undefined {
  for (const meaning in patterns) if (patterns[meaning]?.test(text)) return meaning;
  return undefined;
}

const phraseMeaning = <Meaning extends string>(text: string, patterns: Record<Meaning, RegExp>): Meaning | undefined =>
  text ? meaningOf(` ${wordsOf(text).join(' ')} `, patterns) : undefined;

// A bare "gas" is left out: it is petrol in America, and either LPG or CNG in Georgia.
const FUELS: Record<Fuel | 'additive', RegExp> = {
  additive: /ad ?blue| def |additive|мочевин|присадк|ედბლუ|დანამატ/,
  diesel: /diesel|dizel|gas[oó]leo|gasoil|gasolio|gazole| hvo|дизел| дт |соляр|დიზელ/,
  lpg: / (lpg|gpl|glp|суг) |autogas|propan|liquefied petroleum|пропан|сжиженн|თხევად|პროპან/,
  cng: / (cng|gnv|gnc|кпг) |erdgas|methan|natural gas|метан|природн|ბუნებრივ|მეთან/,
  electricity: /ele[ck]tri|el[eé]tric| strom | kwh |электр|ელექტრ| დენი /,
  petrol:
    /petrol|gasolin|ben[zs][iy]n|essence|octane|unleaded|regular|midgrade|premium|super|eth?anol| e(5|10|85) | (аи|ai|a)?(8[79]|9[1-8]|100) |бензин|регуляр|премиум|супер|ბენზინ|რეგულარ|პრემიუმ|სუპერ/,
};

export const fuelNamed = (text: string): Fuel | 'additive' | undefined => phraseMeaning(text, FUELS);

const CATEGORIES: Record<CostCategory, RegExp> = {
  insurance: /insur|versicherung|seguro|страхов|осаго|каско|დაზღვევ/,
  other: /parking| wash|carwash| tolls? | fines? |ticket|парков|стоянк|мойк|штраф|პარკირ|პარკინგ|რეცხვ|სამრეცხაო|ჯარიმ/,
  tax: / tax(es)? |registration|customs|steuer|налог|пошлин|растамож|регистрац|გადასახად|განბაჟ|რეგისტრაც/,
  service:
    /servic|mainten|repair|change|replac|inspection|alignment|rotation|labou?r| mot |wartung|reparatur|wechsel|inspektion|сервис|ремонт|замен|обслуж|осмотр|монтаж|^ то |სერვის|შეკეთ|შეცვლ|გამოცვლ|რემონტ|დათვალიერ/,
  parts:
    / parts? |accessor|tuning| t[iy]res? |batter|filter|brake|wiper|plugs? | pump | oil |coolant|antifreeze|fluid|zubehör|ersatzteil|reifen|запчаст|детал| шин|резин|фильтр|колодк|свеч|масло|антифриз|аккумулятор|ნაწილებ|საბურავ|ფილტრ|ხუნდ|ზეთ|ანტიფრიზ|აკუმულატორ/,
  fuel: /fuel| (re)?fill| gas |charging|топлив|заправк|зарядк| газ |საწვავ| გაზი |ჩასხმ/,
};

export const categoryNamed = (text: string): CostCategory | undefined =>
  phraseMeaning(text, CATEGORIES) ?? (wordsOf(text).length <= 2 && fuelNamed(text) ? 'fuel' : undefined);

const FLAGS = {
  yes: /^(1([.,]0+)?|y|yes|t|true|x|\+|✓|✔|да|д|истина|კი|დიახ|ჰო|ja|wahr|s[iíì]|sim|oui|tak|da|ano|evet|igen)$/,
  no: /^(0([.,]0+)?|n|no|f|false|-|нет|н|ложь|არა|nein|falsch|n[aã]o|non|nie|ne[ej]?|hay[ıi]r|nem)$/,
  partial: /^(partial|part|not full|не ?полн|частичн|არასრულ|ნაწილობრივ)/,
  full: /^(full|полн|до полного|სავსე|სრულ)/,
  missed: /^(missed|reset|пропу|გამოტოვ)/,
};

/** Reads a yes or a no. The column's own word is a yes, and its opposite a no. */
export function flagNamed(text: string, column: 'full' | 'partial' | 'missed'): boolean | undefined {
  const meaning = meaningOf(text.toLowerCase(), FLAGS);
  return meaning && (meaning === 'yes' || meaning === column);
}
