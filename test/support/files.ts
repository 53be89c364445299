import sharp from 'sharp';

const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#4080a0' } });

export const photo = async (width = 600, height = 400) => Uint8Array.from(await blank(width, height).jpeg().toBuffer());

/** A portrait as a phone saves it: stored on its side, with a tag that says so, and with where it was taken. */
export const sidewaysPhoto = async () =>
  Uint8Array.from(
    await blank(600, 400)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 43/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
  );

export const pdf = () =>
  Uint8Array.from(Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n'));
