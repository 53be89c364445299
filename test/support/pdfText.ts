import { extractText } from 'unpdf';

/** The text of each page, with every run of white space as one space. */
export async function pagesOf(pdf: Uint8Array): Promise<string[]> {
  const { text } = await extractText(Uint8Array.from(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
