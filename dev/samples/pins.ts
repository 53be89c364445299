import type { Demo } from './demo.ts';

export const loadPinSamples: (demo: Demo) => Promise<void> = () => Promise.resolve();
