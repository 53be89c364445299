import type { Command } from 'commander';
import type { Platform } from './platform.ts';

/** What a feature adds its operator's commands to. */
export interface Commands {
  program: Command;
  /** The parent of `import <what> <file>`. */
  imports: Command;
  /** Opens the database for the length of one command. */
  run: (work: (platform: Platform) => Promise<void>) => Promise<void>;
  /** Parses a file argument. npm runs commands from the project's root, not from where they were typed. */
  filePath: (typed: string) => string;
}
