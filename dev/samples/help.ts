import type { Demo } from './demo.ts';

export const loadHelpSamples: (demo: Demo) => Promise<void> = () => Promise.resolve();
