import {
  pino,
  stdSerializers,
  type DestinationStream,
  type Logger,
} from 'pino';

export type { Logger };

/**
 * Keeps only an error's identity and stack. Drivers attach row values,
 * recipients and whole connections to their errors, and none may reach a log.
 */
function serializeError(error: Error) {
  const { type, message, stack, ...properties } = stdSerializers.err(error);
  return { type, message, stack, code: properties.code as unknown };
}

/** Creates a JSON logger. Pass errors under the `err` key. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
