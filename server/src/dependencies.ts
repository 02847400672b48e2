import type { JWTVerifyGetKey } from 'jose';
import type { Pool } from 'pg';
import type { Mailer } from './auth/mailer.js';
import type { Clock } from './clock.js';
import type { LanguageModel } from './llm/language-model.js';
import type { Logger } from './logger.js';
import type { Template } from './templates/template.js';

/** The external dependencies of jobs. Only an entry point chooses implementations. */
export interface WorkerDependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  languageModel: LanguageModel;
}

/** The external dependencies of routes. */
export interface AppDependencies extends WorkerDependencies {
  templates: readonly Template[];
  mailer: Mailer;
  googleKeySet: JWTVerifyGetKey;
  googleClientIds: string[];
  signInCodeSecret: string;
  trustedProxyCount: number;
}
