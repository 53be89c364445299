import type { Commands } from '../../platform/commands.ts';

export const addProviderCommands: (commands: Commands) => void = () => undefined;
