import { pick } from 'es-toolkit';
import { pino, type DestinationStream, type Logger } from 'pino';

/** An error's message can quote a query's values, a body or an address, so only its kind and place are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    ...pick(error as Error & Record<string, unknown>, ['code', 'constraint', 'table', 'column', 'syscall']),
    frames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .slice(1)
      .map((frame) => frame.trim()),
    ...(error.cause !== undefined && { cause: describeError(error.cause) }),
  };
}

/** Log errors under `err`. */
export const createLogger = (level = 'info', destination?: DestinationStream): Logger =>
  pino(
    {
      level,
      serializers: { err: describeError },
    },
    destination,
  );
