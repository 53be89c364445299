import type { Demo } from './demo.ts';

export const loadCommunitySamples: (demo: Demo) => Promise<void> = () => Promise.resolve();
