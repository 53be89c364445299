import type { DossierEntry } from '@garage/core/dossier/schemas';
import { joined } from './facts.ts';
import { ENTRY_LABELS, SOURCE_LABELS } from './labels.ts';
import { COLUMN_WIDTH, heightOf, INK, PAGE, roomFor, rule, write, type Pdf } from './paper.ts';
import type { Wording } from './wording.ts';

const SIDE_WIDTH = 86;
const MIDDLE = PAGE.left + SIDE_WIDTH;
const PADDING = 7;
const FIRST_LINES_OF_NOTES = 28;

const SIDE = { size: 9.5, width: SIDE_WIDTH - 4 };
const TITLE = { size: 10.5, bold: true, width: COLUMN_WIDTH - 2 * SIDE_WIDTH };
const BODY = { size: 9, width: COLUMN_WIDTH - SIDE_WIDTH };
const PROVENANCE = { ...BODY, size: 8, color: INK.muted };
const CONFIRMED = { ...PROVENANCE, color: INK.success, bold: true };

/** Every entry in full, over as many pages as that takes. */
export function drawTimeline(
  pdf: Pdf,
  entries: DossierEntry[],
  top: number,
  wording: Wording,
  beforeNewPage: () => void,
): void {
  let y = top;
  for (const entry of entries) y = drawEntry(pdf, entry, y, wording, beforeNewPage);
}

function drawEntry(
  pdf: Pdf,
  entry: DossierEntry,
  from: number,
  { i18n, day, money, odometer }: Wording,
  beforeNewPage: () => void,
): number {
  const { source, receivedOn, editedOn, odometerKm, cost, notes } = entry;
  const label = ENTRY_LABELS[entry.category ?? entry.kind](i18n);
  const title = entry.title || label;
  const detail = joined(entry.title && label, entry.detail);
  const provenance = joined(
    SOURCE_LABELS[source](i18n),
    receivedOn && i18n._('received {day}', { day: day(receivedOn) }),
    editedOn && i18n._('edited {day}', { day: day(editedOn) }),
  );
  const lines = [
    { text: title, lettering: { ...TITLE, color: source === 'server' ? INK.accent : INK.text } },
    { text: detail, lettering: BODY },
    { text: provenance, lettering: source === 'workshop' ? CONFIRMED : PROVENANCE },
  ];

  // Only the notes may run over to another page.
  const height = lines.reduce((sum, { text, lettering }) => sum + heightOf(pdf, text, lettering), PADDING);
  const top = roomFor(pdf, from, height + (notes ? FIRST_LINES_OF_NOTES : 0), beforeNewPage) + PADDING;
  rule(pdf, top - PADDING);
  const underDate = write(pdf, day(entry.date), PAGE.left, top + 1, SIDE);
  if (odometerKm !== null)
    write(pdf, odometer(odometerKm), PAGE.left, underDate, { ...SIDE, size: 9, color: INK.muted });
  if (cost) write(pdf, money(cost), PAGE.right - SIDE.width, top + 1, { ...SIDE, bold: true, align: 'right' });

  let y = top;
  for (const { text, lettering } of lines) y = write(pdf, text, MIDDLE, y, lettering);
  return (notes ? write(pdf, notes, MIDDLE, y + 3, BODY) : y) + PADDING - 1;
}
