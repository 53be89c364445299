import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';
import type { Language } from '@garage/core/measures/languages';
import { printable } from './printable.ts';
import { asShortLine } from './shortLine.ts';

export type Pdf = PDFKit.PDFDocument;

/** The app's light theme. */
export const INK = {
  text: '#0E1B22',
  muted: '#52626C',
  neutral: '#7F909A',
  line: '#DCE3E8',
  ground: '#F2F5F7',
  white: '#FFFFFF',
  accent: '#00607A',
  accentSoft: '#DBEEF4',
  success: '#17693F',
  warning: '#835000',
};

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, left: 44, right: 551.28, top: 48, bottom: 780 };
export const COLUMN_WIDTH = PAGE.right - PAGE.left;

const fontOf = (weight: number): string =>
  fileURLToPath(import.meta.resolve(`@fontsource/firago/files/firago-latin-${weight}-normal.woff`));

// Despite their names, these files also hold Cyrillic, Georgian and the lari sign.
const FONTS = { regular: fontOf(400), bold: fontOf(600) };

export function startPdf(title: string, language: Language): Pdf {
  return new PDFDocument({
    size: 'A4',
    margins: { top: PAGE.top, left: PAGE.left, right: PAGE.width - PAGE.right, bottom: PAGE.height - PAGE.bottom },
    font: FONTS.regular,
    lang: language,
    displayTitle: true,
    info: { Title: title, Creator: 'Garage Roadside' },
    bufferPages: true,
  });
}

export function finishPdf(pdf: Pdf): Promise<Uint8Array> {
  pdf.end();
  return buffer(pdf);
}

export interface Lettering extends Pick<PDFKit.Mixins.TextOptions, 'align' | 'link'> {
  size: number;
  width: number;
  bold?: boolean;
  color?: string;
  /** Ends in an ellipsis after so many lines. Without it, text runs on across pages. */
  lines?: number;
}

function optionsFor(pdf: Pdf, { size, bold, lines, width, align, link }: Lettering): PDFKit.Mixins.TextOptions {
  pdf.font(bold ? FONTS.bold : FONTS.regular, size);
  const lineGap = size * 0.15;
  const limit = lines && { height: (lines + 0.5) * (pdf.currentLineHeight() + lineGap), ellipsis: true };
  return { width, align, link, lineGap, ...limit };
}

/** Returns where the text ends, which may be on a later page. */
export function write(pdf: Pdf, text: string, x: number, y: number, lettering: Lettering): number {
  if (!text) return y;
  const [printed, options] = [printable(text), optionsFor(pdf, lettering)];
  pdf.fillColor(lettering.color ?? INK.text);
  const line = asShortLine(pdf, printed, options);
  if (!line || y + line.height > PAGE.bottom) return pdf.text(printed, x, y, options).y;
  line.draw(x, y);
  return y + line.height;
}

export function heightOf(pdf: Pdf, text: string, lettering: Lettering): number {
  if (!text) return 0;
  const [printed, options] = [printable(text), optionsFor(pdf, lettering)];
  return asShortLine(pdf, printed, options)?.height ?? pdf.heightOfString(printed, options);
}

/** The lettering, made smaller until the text takes no more than that height. */
export function fitted(pdf: Pdf, text: string, lettering: Lettering, height = lettering.size * 1.4): Lettering {
  let { size } = lettering;
  while (size > 6 && heightOf(pdf, text, { ...lettering, size }) > height) size -= 1;
  return { ...lettering, size };
}

/** Where a block of that height can start: at `y`, or at the top of a new page. */
export function roomFor(pdf: Pdf, y: number, height: number, beforeNewPage?: () => void): number {
  if (y + height <= PAGE.bottom) return y;
  beforeNewPage?.();
  pdf.addPage();
  return PAGE.top;
}

export function rule(pdf: Pdf, y: number, left = PAGE.left, right = PAGE.right): void {
  pdf.moveTo(left, y).lineTo(right, y).lineWidth(0.6).stroke(INK.line);
}

/** A heading never ends a page: it moves to the next unless `following` points fit under it. */
export function heading(pdf: Pdf, text: string, y: number, following: number): number {
  const top = roomFor(pdf, y + 18, 24 + following);
  return write(pdf, text, PAGE.left, top, { size: 13, bold: true, width: COLUMN_WIDTH }) + 6;
}
