import { createLogger } from '../../src/logger.js';

/** Returns a logger that appends its JSON lines to `lines`. */
export function captureLogs() {
  const lines = [];
  return {
    lines,
    logger: createLogger('debug', { write: line => lines.push(line) }),
  };
}
