import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from '../logger.js';

const LOG_METHODS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

/** Adapts `logger` for graphile-worker, whose line per completed job becomes a debug line. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(scope => (level, message) => {
    logger[LOG_METHODS[level]](
      { task: scope.taskIdentifier, jobId: scope.jobId },
      message,
    );
  });
}
