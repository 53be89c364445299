import type { Commands } from '../../platform/commands.ts';

export const addCommunityCommands: (commands: Commands) => void = () => undefined;
