// Shaping a word is most of a long dossier's time. PDFKit remembers each word that it has shaped, but no two readings
// or prices are alike, so they are set in pieces that do recur: 123,456 as "12", "3,", "45" and "6".
const WITHIN_A_FIGURE = /(?<=\d[.,\u00A0])(?=\d)|(?<=\b\d\d)(?=\d\b)/;
const SHARE_BEFORE = { left: 0, justify: 0, center: 0.5, right: 1 };

interface ShortLine {
  height: number;
  draw: (x: number, y: number) => void;
}

/** Sets text that fits one line in the current font, without PDFKit's costly search for places to break it. */
export function asShortLine(
  pdf: PDFKit.PDFDocument,
  text: string,
  { width = 0, align = 'left', lineGap = 0, link }: PDFKit.Mixins.TextOptions,
): ShortLine | undefined {
  if (link || text.includes('\n') || !text.trim()) return undefined;
  let end = 0;
  const pieces: { piece: string; start: number }[] = [];
  for (const piece of text.trimEnd().split(WITHIN_A_FIGURE)) {
    pieces.push({ piece, start: end });
    end += pdf.widthOfString(piece);
    if (end > width) return undefined;
  }
  const indent = (width - end) * SHARE_BEFORE[align];
  return {
    height: pdf.currentLineHeight(true) + lineGap,
    draw: (x, y) => pieces.forEach(({ piece, start }) => pdf.text(piece, x + indent + start, y, { lineBreak: false })),
  };
}
