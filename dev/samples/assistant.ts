import type { Demo } from './demo.ts';

export const loadAssistantSamples: (demo: Demo) => Promise<void> = () => Promise.resolve();
