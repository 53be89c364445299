import type { Bytes, FileKind, ShownFile } from './types';

const shown = new Set<string>();

function urlOf(bytes: Bytes, type: string): string {
  const url = URL.createObjectURL(new Blob([bytes], { type }));
  shown.add(url);
  return url;
}

function release(url: string): void {
  URL.revokeObjectURL(url);
  shown.delete(url);
}

export const clearShownFiles = (): void => shown.forEach(release);

export function showFile(bytes: Bytes, kind: FileKind): Promise<ShownFile> {
  const uri = urlOf(bytes, kind === 'pdf' ? 'application/pdf' : 'image/jpeg');
  return Promise.resolve({ uri, release: () => release(uri) });
}

export function handOver(bytes: Bytes, name: string, mimeType: string): Promise<void> {
  const href = urlOf(bytes, mimeType);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => release(href), 60_000);
  return Promise.resolve();
}

export function openInViewer(uri: string): Promise<void> {
  window.open(uri);
  return Promise.resolve();
}
