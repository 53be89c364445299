import { INK, type Pdf } from './paper.ts';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const CAR = {
  width: 120,
  height: 48,
  body: 'M3 33c-1-7 0-13 4-15l11-3C26 8 35 4 48 4h12c10 0 18 5 28 13l20 4c7 2 10 6 9 13 0 3-2 4-5 4H8c-3 0-5-2-5-5z',
  glass: 'M27 17c6-6 13-9 22-9h3v9zM56 8h4c8 0 14 4 20 9H56z',
  axles: [27, 93],
};

/** The vehicle's photo, or the app's drawing of a car if it has none. */
export function drawPicture(pdf: Pdf, photoPath: string | undefined, { x, y, width, height }: Box): void {
  pdf.save().roundedRect(x, y, width, height, 10).clip();
  if (photoPath) {
    pdf.image(photoPath, x, y, { cover: [width, height], align: 'center', valign: 'center' });
  } else {
    const scale = Math.min((0.74 * width) / CAR.width, (0.6 * height) / CAR.height);
    pdf.rect(x, y, width, height).fill(INK.accentSoft);
    pdf.translate(x + (width - CAR.width * scale) / 2, y + (height - CAR.height * scale) / 2).scale(scale);
    pdf.path(CAR.body).fill(INK.accent).path(CAR.glass).fill(INK.accentSoft);
    for (const axle of CAR.axles) pdf.circle(axle, 37, 10).fill(INK.text).circle(axle, 37, 4).fill(INK.accentSoft);
  }
  pdf.restore();
}
