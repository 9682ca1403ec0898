import pg from 'pg';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** The SQLSTATE class of data exceptions, whose messages quote the rejected value. */
const DATA_EXCEPTION_CLASS = '22';

function getStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .slice(1)
    .map(frame => frame.trim());
}

/**
 * Returns the fields of `error` that hold no user data. pino's default copies every field,
 * including the `detail` in which PostgreSQL prints the whole failing row.
 */
export function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stack = getStackFrames(error);
  if (error instanceof pg.DatabaseError) {
    const { code, table, column, constraint } = error;
    const message = code?.startsWith(DATA_EXCEPTION_CLASS) ? 'Data exception' : error.message;
    return { type: 'DatabaseError', message, code, table, column, constraint, stack };
  }
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes one JSON object per line, to standard output by default. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { err: serializeError },
    },
    destination,
  );
}
