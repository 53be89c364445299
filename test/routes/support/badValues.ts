import * as fc from 'fast-check';
import { Raw } from './requests.ts';

const nested = (open: string, close: string) => new Raw(`${open.repeat(20_000)}1${close.repeat(20_000)}`, '[[[1]]]');
const DEEP = [nested('[', ']'), nested('{"a":', '}')];

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], ['text'], {}, ...DEEP];

const UNSTORABLE = ['a\0b', new Raw('"a\\ud800"', 'a%ED%A0%80')];

const TEXTS = [
  ...UNSTORABLE,
  ' ',
  'x'.repeat(10_001),
  `'"\\%_;{a}$1 & | !(:*`,
  '__proto__',
  '\u202e😀ﷺİ\r\n',
  new Raw('"\\x"', '%zz'),
];

const NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, Number.MAX_SAFE_INTEGER, -1e308, new Raw('1e999'), 'NaN'];

const DAYS = ['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '+275760-09-14'];

function badValuesLike(value) {
  if (typeof value === 'number') return NUMBERS;
  if (Array.isArray(value)) return [[], Array(1001).fill(value[0])];
  if (typeof value !== 'string') return [];
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return DAYS;
  if (/^\d{4}-\d\d-\d\dT/.test(value)) {
    return [...DAYS.map((day) => `${day}T23:59:59Z`), `${value.slice(0, 19)}.${'0'.repeat(300)}Z`];
  }
  return /[0-9a-f-]{36}/.test(value) ? [...UNSTORABLE, value.replace(/[0-9a-f-]{36}/, '-'.repeat(36))] : TEXTS;
}

/** All that tends to break a field of this value's kind, and a seeded few of everything else. */
export const badValuesFor = async (value, seed: number) => [
  ...badValuesLike(value),
  ...(await fc.sample(fc.oneof(fc.constantFrom(...WRONG_TYPES), fc.jsonValue({ maxDepth: 2 })), { seed, numRuns: 2 })),
];

const BROKEN_JSON = ['', '{"id":', '{"__proto__":{"id":1}}', 'null', DEEP[1].json, Buffer.from([0xff, 0xfe, 0])];
const CONTENT_TYPES = ['text/plain', 'application/octet-stream', 'multipart/form-data; boundary=x', 'text/xml', ';'];

/** Bodies that are wrong as a whole. */
export const badBodies = async (seed: number) => [
  ...[...BROKEN_JSON, ...(await fc.sample(fc.json(), { seed, numRuns: 2 }))].map((bytes) => ({
    bytes,
    contentType: 'application/json',
  })),
  ...CONTENT_TYPES.map((contentType) => ({ bytes: '--x\r\n{}', contentType })),
];

/** Copies of each file that are cut short, or have some of their bytes overwritten. */
export const damagedCopies = async (files: Uint8Array[], numRuns: number) =>
  (await Promise.all(files.map((file) => fc.sample(damaged(file), { seed: 1, numRuns })))).flat();

function damaged(file: Uint8Array) {
  const place = fc.noBias(fc.nat(file.length - 1));
  const cut = place.map((end) => Buffer.from(file).subarray(0, end));
  const scratched = fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 4 }).map((scratches) => {
    const copy = Buffer.from(file);
    for (const [at, byte] of scratches) copy[at] = byte;
    return copy;
  });
  return fc.oneof(cut, scratched, scratched);
}
