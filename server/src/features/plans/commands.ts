import type { Commands } from '../../platform/commands.ts';

export const addPlanCommands: (commands: Commands) => void = () => undefined;
