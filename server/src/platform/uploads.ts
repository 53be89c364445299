import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { uploadErrors } from '@garage/core/api/uploads';

export interface Upload {
  contentType: 'image/jpeg' | 'application/pdf';
  full: Buffer;
  thumbnail?: Buffer;
}

const PHOTO_TYPES = new Set(['image/jpeg', 'image/png', 'image/webp']);
const LONGEST_SIDE_PX = { full: 2560, thumbnail: 480 };

// Each photo is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

/** The body of an `application/octet-stream` request. */
export function uploadedBytes({ body }: FastifyRequest): Buffer {
  if (!Buffer.isBuffer(body)) throw uploadErrors.unsupported_file();
  return body;
}

const realTypeOf = async (bytes: Buffer): Promise<string> =>
  (await fileTypeFromBuffer(Uint8Array.from(bytes.subarray(0, 4100))).catch(() => undefined))?.mime ?? '';

/** Turns a photo upright and re-encodes it, which also drops its metadata, such as where it was taken. */
export async function preparePhoto(bytes: Buffer, longestSidePx = LONGEST_SIDE_PX.full): Promise<Upload> {
  const type = await realTypeOf(bytes);
  if (/^image\/hei[cf]/.test(type)) throw uploadErrors.heic_photo();
  if (!PHOTO_TYPES.has(type)) throw uploadErrors.unsupported_file();
  try {
    const full = await toJpeg(bytes, longestSidePx);
    return { contentType: 'image/jpeg', full, thumbnail: await toJpeg(full, LONGEST_SIDE_PX.thumbnail) };
  } catch {
    throw uploadErrors.broken_photo();
  }
}

export async function preparePhotoOrPdf(bytes: Buffer): Promise<Upload> {
  const contentType = await realTypeOf(bytes);
  return contentType === 'application/pdf' ? { contentType, full: bytes } : preparePhoto(bytes);
}

const toJpeg = (bytes: Buffer, longestSidePx: number): Promise<Buffer> =>
  sharp(bytes, { autoOrient: true, limitInputPixels: 100_000_000 })
    .resize(longestSidePx, longestSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
