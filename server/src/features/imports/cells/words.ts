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

const phraseOf = (text: string): string => ` ${wordsOf(text).join(' ')} `;

const phraseMeaning = <Meaning extends string>(text: string, patterns: Record<Meaning, RegExp>): Meaning | undefined =>
  text ? meaningOf(phraseOf(text), patterns) : undefined;

// A bare "gas" is left out: it is petrol in America, and either LPG or CNG in Georgia.
const FUELS: Record<Fuel | 'additive', RegExp> = {
  additive: /ad ?blue| def |additive|мочевин|присадк|ედბლუ|დანამატ/,
  diesel: /diesel|dizel|gas[oó]leo|gasoil|gasolio|gazole| hvo|дизел| дт |соляр|დიზელ/,
  lpg: / (lpg|gpl|glp|суг) |autogas|propan|liquefied petroleum|пропан|сжиженн|თხევად|პროპან/,
  cng: / (cng|gnv|gnc|кпг) |erdgas|methan|natural gas|метан|природн|ბუნებრივ|მეთან/,
  electricity: /ele[ck]tri|el[eé]tric| strom | kwh |электр|ელექტრ| დენი /,
  petrol:
    /petrol|gasolin|ben[zs][iy]n|essence|octane|unleaded|regular|midgrade|premium|super(plus|e?\d+)? |eth?anol| e(5|10|85) | (аи|ai|a)?(8[79]|9[1-8]|100) |бензин|регуляр|премиум|супер(а|\d+)? |ბენზინ|რეგულარ|პრემიუმ|სუპერ(ის?)?\d* /,
};

export const fuelNamed = (text: string): Fuel | 'additive' | undefined => phraseMeaning(text, FUELS);

const PARKING_OR_WASH = /parking| wash(?!er)|carwash|парков|стоянк|мойк|პარკირ|პარკინგ|რეცხვ|სამრეცხაო/;

const CATEGORIES: Record<CostCategory, RegExp> = {
  insurance: /insur|versicherung|seguro|страхов|осаго|каско|დაზღვევ/,
  other: new RegExp(`${PARKING_OR_WASH.source}| tolls? | fines? |ticket|штраф|ჯარიმ`),
  tax: / tax(es)? |registration|customs|steuer|налог|пошлин|растамож|регистрац|გადასახად|განბაჟ|რეგისტრაც/,
  service:
    /servic|mainten|repair|change|replac|inspection|alignment|rotation|labou?r| mot |wartung|reparatur|wechsel|inspektion|сервис|ремонт|замен|обслуж|осмотр|монтаж|^ то |სერვის|შეკეთ|შეცვლ|გამოცვლ|რემონტ|დათვალიერ/,
  parts:
    / parts? |accessor|tuning| t[iy]res? |batter|filter|brake|wiper|plugs? | pump | oil |coolant|antifreeze|fluid|zubehör|ersatzteil|reifen|запчаст|детал| шин|резин|фильтр|колодк|свеч|масло|антифриз|аккумулятор|ნაწილებ|საბურავ|ფილტრ|ხუნდ|ზეთ|ანტიფრიზ|აკუმულატორ/,
  fuel: /fuel| (re)?fill| gas |charging|топлив|заправк|зарядк| газ |საწვავ| გაზი |ჩასხმ/,
};

const WORK = {
  mending: /repair|replac|reparatur|ремонт|замен|შეკეთ|შეცვლ|გამოცვლ|რემონტ/,
  component:
    /brake|sensor|camera|bulb| pumps? |filter|injector|valve| hoses? |gauge|system|тормоз|датчик|камер|ламп|насос|фильтр|форсун|клапан|шланг|систем|მუხრუჭ|სენსორ|კამერ|ნათურ|ტუმბო|ნასოს|ფილტრ|ინჟექტორ|ფრქვევან|სარქვ|შლანგ|სისტემ/,
  electrics: /electric(ian|al|s )|wiring|электрик|проводк|ელექტრიკ|გაყვანილობ/,
  airConditioning: /air ?con|freon|refrigerant| a ?c (re)?(fill|gas)|fill a ?c |кондиционер|фреон|კონდიციონერ|ფრეონ/,
};

export function categoryNamed(text: string): CostCategory | undefined {
  if (!text) return undefined;
  const phrase = phraseOf(text);
  const namesFuel = CATEGORIES.fuel.test(phrase) || (wordsOf(text).length <= 2 && fuelNamed(text) !== undefined);
  // In "fuel pump" or "parking brake", the first word only says which part was worked on.
  if ((namesFuel || PARKING_OR_WASH.test(phrase)) && meaningOf(phrase, WORK)) return 'service';
  return meaningOf(phrase, CATEGORIES) ?? (namesFuel ? 'fuel' : undefined);
}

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
