import { MAX_ENTRY_LENGTH, readEntry, type Entry } from './entry.ts';

// A whole string, one mark of punctuation, or whatever stands between those.
const TOKEN = /"[^"\\]*(?:\\.[^"\\]*)*"|[{}[\],]|[^"{}[\],]+/gsy;
const NESTING = new Map(Object.entries({ '{': 1, '[': 1, '}': -1, ']': -1 }));
const MAX_OUTLINE_LENGTH = 5_000_000;

const tooLong = (): Error => new Error(`A complaint has over ${MAX_ENTRY_LENGTH} characters, or is not closed.`);

function parse(json: string, place: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new Error(`${place} is not valid JSON.`);
  }
}

async function* tokensByChunk(text: AsyncIterable<string>): AsyncGenerator<string[]> {
  let openString = '';
  for await (const chunk of text) {
    const source = openString + chunk;
    const tokens = source.match(TOKEN) ?? [];
    openString = source.slice(tokens.join('').length);
    if (openString.length > MAX_ENTRY_LENGTH) throw tooLong();
    yield tokens;
  }
  yield [openString];
}

/** The source of each item of each list, with the keys above that list. Only one item is held at a time. */
async function* listItems(text: AsyncIterable<string>): AsyncGenerator<{ keys: string[]; item: string }> {
  const keys: string[] = [];
  // The file without its items, to be checked at the end. It is a buffer because slices would pin every chunk.
  const outline = Buffer.alloc(MAX_OUTLINE_LENGTH);
  let outlineLength = 0;
  let item = '';
  let depth = 0;

  for await (const tokens of tokensByChunk(text)) {
    for (const token of tokens) {
      if (depth === 0) {
        outlineLength += outline.write(token === '[' ? '[]' : token.trim(), outlineLength);
        if (token === '[') depth = 1;
        else if (token === '{') keys.push('');
        else if (token === '}') keys.pop();
        else if (token.startsWith('"')) keys.splice(-1, 1, parse(token, `The key ${token}`) as string);
        if (keys.length > 3) throw new Error('The file nests deeper than make, model and year.');
      } else if (depth === 1 && (token === ',' || token === ']')) {
        if (item.trim() !== '') yield { keys, item };
        item = '';
        if (token === ']') depth = 0;
      } else {
        item += token;
        depth += NESTING.get(token) ?? 0;
        if (item.length > MAX_ENTRY_LENGTH) throw tooLong();
      }
    }
  }
  if (depth > 0) throw new Error('The file ends in the middle of a list.');
  parse(outline.toString('utf8', 0, outlineLength), 'The file');
}

/** Reads `{make: {model: {year: [complaint, …]}}}`, or one list of complaints that each name their car. */
export async function* jsonEntries(text: AsyncIterable<string>): AsyncGenerator<Entry> {
  let number = 0;
  for await (const { keys, item } of listItems(text)) {
    const place = `Complaint ${++number}${keys.length > 0 ? ` (${keys.join(' ')})` : ''}`;
    const [make, model, year] = keys;
    yield readEntry({ make, model, year, ...(parse(item, place) as object) }, place);
  }
}
