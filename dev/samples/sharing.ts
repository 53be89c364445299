import type { Demo } from './demo.ts';

export const loadSharingSamples: (demo: Demo) => Promise<void> = () => Promise.resolve();
