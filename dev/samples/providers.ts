import type { Demo } from './demo.ts';

export const loadProviderSamples: (demo: Demo) => Promise<void> = () => Promise.resolve();
