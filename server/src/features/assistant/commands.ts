import type { Commands } from '../../platform/commands.ts';

export const addAssistantCommands: (commands: Commands) => void = () => undefined;
