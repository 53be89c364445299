import type { FileKind, PhotoSource, PickedFile } from './types';

// The browser's own chooser, which on a phone also offers the camera.
async function choose(
  kind: FileKind,
  limit: number,
  attributes: { accept: string; capture?: string },
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: limit > 1, ...attributes });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [])
      .slice(0, limit)
      .map(async (file) => ({
        kind,
        name: file.name,
        uri: URL.createObjectURL(file),
        bytes: new Uint8Array(await file.arrayBuffer()),
      })),
  );
}

export const pickPhotos = (source: PhotoSource, limit = 1): Promise<PickedFile[]> =>
  choose('photo', limit, {
    accept: 'image/jpeg,image/png,image/webp',
    ...(source === 'camera' && { capture: 'environment' }),
  });

export const pickPdf = (): Promise<PickedFile[]> => choose('pdf', 1, { accept: 'application/pdf' });
