import { pino, type Level, type Logger as PinoLogger } from 'pino';

export type Logger = PinoLogger;
export type LogLevel = Level | 'silent';

// Errors carry rows, requests and addresses in their other properties, so only these three are logged.
const describeError = ({ name, stack, code }: Error & { code?: string }): object => ({ name, code, stack });

export const createLog = (level: LogLevel): Logger => pino({ level, serializers: { err: describeError } });
