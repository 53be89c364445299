import QRCode from 'qrcode';
import { INK, type Pdf } from './paper.ts';

/** Scanners need this many blank modules around the code. */
const QUIET_ZONE = 4;

/** Drawn as one shape, so that it prints sharp and no seams show between its modules. */
export function drawQrCode(pdf: Pdf, url: string, x: number, y: number, side: number): void {
  const { modules } = QRCode.create(url, { errorCorrectionLevel: 'M' });
  pdf.roundedRect(x, y, side, side, 8).fill(INK.white).link(x, y, side, side, url);
  pdf
    .save()
    .translate(x, y)
    .scale(side / (modules.size + 2 * QUIET_ZONE));
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) pdf.rect(column + QUIET_ZONE, row + QUIET_ZONE, 1, 1);
    }
  }
  pdf.fill('black').restore();
}
