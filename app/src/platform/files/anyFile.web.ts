import { useEffect, useState } from 'react';

export async function pickAnyFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return input.files?.[0];
}

export function useFileDrop(onDrop: (file: File) => void, isEnabled: boolean): boolean {
  const [isDragging, setIsDragging] = useState(false);
  useEffect(() => {
    if (!isEnabled) return;
    const listening = new AbortController();
    function follow(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setIsDragging(event.type === 'dragover');
      const file = event.dataTransfer.files[0];
      if (event.type === 'drop' && file) onDrop(file);
    }
    for (const type of ['dragover', 'dragleave', 'drop'] as const) window.addEventListener(type, follow, listening);
    return () => listening.abort();
  }, [onDrop, isEnabled]);
  return isDragging;
}
