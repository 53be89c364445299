import { MAX_ENTRY_LENGTH, readEntry, type Entry } from './entry.ts';

// Newer files have more. Those are never read: one of them may name a person.
const LEAST_COLUMNS = 49;
const PRODUCT_TYPE_COLUMN = 45;

// Not readline, which also breaks at characters that occur inside narratives.
async function* linesOf(text: AsyncIterable<string>): AsyncGenerator<string> {
  let unfinished = '';
  for await (const chunk of text) {
    const lines = (unfinished + chunk).split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines;
    if (unfinished.length > MAX_ENTRY_LENGTH) throw new Error(`A line has over ${MAX_ENTRY_LENGTH} characters.`);
  }
  yield unfinished;
}

/** The rows about vehicles in NHTSA's tab-separated file, which has no header and no quoting. */
export async function* flatFileEntries(text: AsyncIterable<string>): AsyncGenerator<Entry> {
  let number = 0;
  for await (const line of linesOf(text)) {
    number++;
    if (line.trim() === '') continue;
    const cells = line.split('\t');
    if (cells.length < LEAST_COLUMNS) {
      throw new Error(`Line ${number} has ${cells.length} of the ${LEAST_COLUMNS} tab-separated columns.`);
    }
    // The other rows name a tyre, an accessory or a child seat in place of the car.
    if (cells[PRODUCT_TYPE_COLUMN]?.toUpperCase() !== 'V') continue;
    const { 1: odiNumber, 3: make, 4: model, 5: year, 11: components, 19: summary } = cells;
    yield readEntry({ odiNumber, make, model, year, components, summary }, `Line ${number}`);
  }
}
