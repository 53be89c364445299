import { defineErrors } from './errors.ts';

export const MAX_FILE_MB = 20;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

export const uploadErrors = defineErrors({
  unsupported_file: [415, 'Only JPEG, PNG and WebP photos and PDF documents can be stored.'],
  heic_photo: [415, 'HEIC photos cannot be read. Save the photo as JPEG.'],
  broken_photo: [415, 'The photo is damaged, or has more than 100 megapixels.'],
  storage_full: [413, 'Your storage is full. Delete some documents first.'],
});
