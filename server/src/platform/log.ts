import { pino, type Level, type Logger as PinoLogger } from 'pino';

export type Logger = PinoLogger;
export type LogLevel = Level | 'silent';

// A library's message may quote its input: a mail address, a token, a code, a coordinate or a network address.
const PERSONAL = /[^\s"'<]+@[^\s"'>]+|(?=[\w-]*\d)[\w-]{20,}|\d[\d.]{4,}/g;
const MAX_MESSAGE_LETTERS = 500;

/** Errors carry rows, requests and addresses in their other properties, so only these are logged. */
export const describeError = ({ name, code, message = '', stack = '' }: Partial<NodeJS.ErrnoException>): object => ({
  name,
  code,
  message: message.slice(0, MAX_MESSAGE_LETTERS).replace(PERSONAL, '…'),
  stack: stack.replace(message, ''),
});

export const createLog = (level: LogLevel): Logger => pino({ level, serializers: { err: describeError } });
