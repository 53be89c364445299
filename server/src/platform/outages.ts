import pg from 'pg';
import { isDeadlock } from './database.ts';
import { SILENT_DATABASE } from './silence.ts';

// SQLSTATEs: a broken connection, no resources, a shutdown, a failing disk, and a standby that cannot write.
const PASSING_STATES = /^(08|53|57|58|25006)/;

// node-postgres and Piscina give these no code.
const PASSING_MESSAGES = [
  'Connection terminated',
  'Client has encountered a connection error',
  'timeout exceeded when trying to connect',
  'timeout expired',
  SILENT_DATABASE,
  'Task queue is at limit',
];

/** Whether something that we stand on is down or overloaded, so that trying again may help. */
export function isOutage(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return PASSING_STATES.test(error.code ?? '') || isDeadlock(error);
  // A host with several addresses fails once for each.
  if (error instanceof AggregateError) return (error.errors as Error[]).some(isOutage);
  return 'syscall' in error || PASSING_MESSAGES.some((start) => error.message.startsWith(start));
}
