const lettersAndDigits = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

const OTHER_MAKE_NAMES = new Map(Object.entries({ mercedes: 'mercedesbenz', vw: 'volkswagen', chevy: 'chevrolet' }));

/** The same car under another market's or an earlier name, with its name in the United States. */
const OTHER_MODEL_NAMES = new Map(
  Object.entries({
    'honda jazz': 'fit',
    'mercedesbenz m': 'ml',
    'subaru xv': 'crosstrek',
    'subaru xvcrosstrek': 'crosstrek',
    'toyota aqua': 'priusc',
    'toyota priusalpha': 'priusv',
    'toyota vitz': 'yaris',
  }),
);

/** These makes name a car by its line and its engine. Each pattern captures the line. */
const LINES = new Map(
  Object.entries({
    bmw: /^(x\d|\d)(?:\d\d|[xs]drive)/,
    lexus: /^([a-z]{2})\d{3}/,
    mercedesbenz: /^([a-z]{1,3})\d{2}/,
  }),
);

export function makeKeyOf(make: string): string {
  const key = lettersAndDigits(make);
  return OTHER_MAKE_NAMES.get(key) ?? key;
}

/** One key for all spellings of a model: `C 300` and `c300`, `Mazda3` and `3`, `C-Class` and `C`. */
export function modelKeyOf(makeKey: string, model: string): string {
  const whole = lettersAndDigits(model);
  const key = (whole.startsWith(makeKey) ? whole.slice(makeKey.length) : whole).replace(/(class|series)$/, '');
  return OTHER_MODEL_NAMES.get(`${makeKey} ${key}`) ?? key;
}

/** A line covers its engines (`RX` and `RX350`), but one engine does not cover another (`C300` and `C63`). */
export function isSameModel(makeKey: string, a: string, b: string): boolean {
  const lineOf = (modelKey: string): string | undefined => LINES.get(makeKey)?.exec(modelKey)?.[1];
  return a !== '' && (a === b || lineOf(a) === b || a === lineOf(b));
}
