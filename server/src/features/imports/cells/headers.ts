import type { ColumnRole } from '@garage/core/imports/options';
import { unitsIn } from './units.ts';
import { categoryNamed, fuelNamed, meaningOf } from './words.ts';

/** A role, or a word whose role depends on the other columns and on what stands under it. */
export type HeaderMeaning = ColumnRole | 'price' | 'amount' | 'distance' | 'spending';

const whole = (...alternatives: string[]): RegExp => new RegExp(`^(${alternatives.join('|')})$`);

// English, Russian and Georgian, matched against a header without its spaces and units.
const VOCABULARY: Partial<Record<HeaderMeaning, RegExp>> = {
  date: whole(
    '(fill(up)?|fuel(up|ing)?|refuel(l?ing)?|service|purchase|transaction)?date(time|andtime|fill(up)?|service)?|day|when|timestamp|datum',
    'дата(заправки|ивремя)?|число|день',
    '.*თარიღი|რიცხვი|დღე',
  ),
  odometer: whole(
    '(current|total)?(odo(meter)?|mileage|milage)(reading)?|reading|kilometrage',
    '(показани[ея])?(одометр|спидометр)а?|(общий|текущий)?пробег|километраж',
    'ოდომეტრი(სჩვენება)?|სპიდომეტრი|გარბენი|კილომეტრაჟი',
  ),
  quantity: whole(
    '(fuel|fill)?(volume|vol|quantity|qty)|fuel(consumed|added|filled)|filled|added|pumped|bought',
    '(объ[её]м|количество|колво)(топлива)?|залито|заправлено',
    '(საწვავის)?(რაოდენობა|მოცულობა)',
  ),
  unitPrice: whole('unit(price|cost)|(price|cost)unit|pp[lg]|rate', 'ценаед(иницу|иницы)?', 'ერთეულისფასი'),
  total: whole(
    'total(cost|price|paid|amount|spent)?|costs?|sum|(amount|price)?paid|spent',
    '(общая)?(сумма|стоимость)|итого|всего|оплачено|затраты',
    '(სულ)?თანხა|ჯამი|სულ|(ჯამური)?ღირებულება|გადახდილი',
  ),
  price: whole('(fuel|gas|petrol)?price', 'цена(топлива)?', '(საწვავის)?ფასი'),
  amount: whole('(fuel|fill)?amount'),
  currency: whole('currency(code)?', 'валюта', 'ვალუტა'),
  quantityUnit: whole('(fuel|fill|volume|quantity)?units?', 'ед(иница)?(изм(ерения)?)?', 'ერთეული'),
  fuel: whole('fuel(type|grade|kind)?|typefuel|grade', '(вид|тип|марка)?топлив[оа]', 'საწვავი(სტიპი|სსახეობა)?'),
  full: whole(
    '(is)?(full(tank|fill(up)?)?|tankfull|fill(ed)?tofull|filledup)',
    'полный(бак)?|дополного',
    '(სავსე|სრული)(ავზი|ბაკი)?',
  ),
  partial: whole('(is)?partial(fill(up)?|fuelup|tank)?|notfull', 'неполный(бак)?|частичн.*', 'ნაწილობრივ.*|არასრული.*'),
  missed: whole('(is)?missed.*', 'пропу(ск|щен).*', 'გამოტოვ.*'),
  title: whole(
    'description|title|item|what|job|work(done|performed)?|details|service(s|name|type|performed)?|repairs?|parts?|expenses?',
    'описание|наименование|название|(вид|выполненные)?работ[аы]?|услуга|чтосделано|расходы',
    'აღწერა|დასახელება|(შესრულებული)?სამუშაო|სერვისი|მომსახურება|ხარჯი',
  ),
  category: whole(
    '(cost|expense|record|entry)?(category|type|kind)',
    'категория|(тип|вид|статья)(расход(а|ов))?',
    'კატეგორია|(ხარჯის)?(ტიპი|სახეობა)',
  ),
  place: whole(
    '(gas|petrol|fuel|filling)?station|workshop|garage|shop|vendor|mechanic|location|place|where',
    'азс|сто|заправка|(авто)?сервис|мастер(ская)?|место',
    '(ბენზინ)?გასამართი(სადგური)?|სადგური|აგს|სახელოსნო|ავტოსერვისი|ხელოსანი|ადგილი',
  ),
  notes: whole('notes?|comments?|remarks?|memo', 'примечани[ея]|заметк[аи]|комментари[йи]', 'შენიშვნ(ა|ები)|კომენტარი'),
  vehicle: whole('(vehicle|car)(name)?', 'авто(мобиль)?|машина', 'ავტომობილი|მანქანა'),
};

const MONEY = /price|cost|rate|цена|стоимость|сумма|ფასი|ღირებულება|თანხა/;

export function meaningOfHeader(header: string): HeaderMeaning | undefined {
  const { rest, distance, measure, currency, isHundredths } = unitsIn(header);
  const meaning = meaningOf(rest, VOCABULARY);
  if (distance) {
    if (measure ?? currency) return undefined;
    return meaning === 'odometer' ? meaning : /^(total|stand)?$/.test(rest) ? 'distance' : undefined;
  }
  if (measure) {
    // Georgian shortens both litres and lari to ლ.
    if (/^(სულ)?თანხა$/.test(rest)) return 'total';
    const mayBeLari = /[( ]ლ\.?\)?$/.test(header) && !header.includes('/') && !currency;
    if (mayBeLari && MONEY.test(rest)) return 'price';
    if (mayBeLari && meaning === 'total') return 'spending';
    if (currency ?? isHundredths ?? MONEY.test(rest)) return 'unitPrice';
    const namesFuel = rest === '' || fuelNamed(rest) !== undefined || categoryNamed(rest) === 'fuel';
    return namesFuel || meaning === 'quantity' || meaning === 'amount' || meaning === 'total' ? 'quantity' : undefined;
  }
  if (currency && (rest === '' || meaning === 'amount')) return 'total';
  if (currency) return meaning === 'total' || meaning === 'price' || meaning === 'unitPrice' ? meaning : 'spending';
  return meaning ?? (MONEY.test(rest) || categoryNamed(header) ? 'spending' : undefined);
}
