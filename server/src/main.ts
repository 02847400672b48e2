import { createRemoteJWKSet } from 'jose';
import { createApp } from './app.js';
import { createSmtpMailer } from './auth/mailer.js';
import { systemClock } from './clock.js';
import { apiConfigSchema, readConfig } from './config.js';
import { connectPool } from './db/pool.js';
import { startHttpServer } from './http/server.js';
import { runEntry, waitForShutdownSignal } from './lifecycle.js';
import { createHttpModel } from './llm/http-model.js';
import { createLogger } from './logger.js';
import { TEMPLATES } from './templates/registry.js';

const GOOGLE_KEY_SET_URL = new URL(
  'https://www.googleapis.com/oauth2/v3/certs',
);

await runEntry(async () => {
  const config = readConfig(apiConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = await connectPool(config, logger);

  const app = createApp({
    pool,
    clock: systemClock,
    logger,
    languageModel: createHttpModel(config),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    templates: TEMPLATES,
    googleKeySet: createRemoteJWKSet(GOOGLE_KEY_SET_URL),
    googleClientIds: config.GOOGLE_CLIENT_IDS,
    signInCodeSecret: config.SIGN_IN_CODE_SECRET,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  });
  const server = await startHttpServer(app, config.HOST, config.PORT);
  logger.info({ port: server.port }, 'API started');

  const signal = await waitForShutdownSignal();
  logger.info({ signal }, 'API stopping');
  await server.close();
  await pool.end();
});
