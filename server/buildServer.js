import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { openDatabase } from './db/openDatabase.js';
import { keepLogEmpty } from './db/writeAheadLog.js';
import { releaseConnectionsOnClose } from './http/connections.js';
import { replyWithError } from './http/errors.js';
import { addSecurityHeaders } from './http/headers.js';
import { loggerOptions } from './http/logging.js';
import { addRateLimits } from './http/rateLimits.js';
import { validatorCompiler } from './http/validation.js';
import { serveWebApp } from './http/webApp.js';
import { createScheduler } from './jobs/scheduler.js';
import { addResources } from './resources.js';

const BUILT_WEB_APP = fileURLToPath(new URL('../dist', import.meta.url));
const REQUEST_TIMEOUT_MS = 120_000;

/**
 * The whole backend, not yet listening. Resources find `db`, `clock`, `settings` and `jobs` on the instance,
 * and the caller in `request.user` unless their route has `config: {public: true}`.
 * @param {ReturnType<import('./settings.js').readSettings>} settings
 * @param {{clock?: {now(): number}, logStream?: {write(line: string): void}, inMemory?: boolean, webRoot?: string}} options
 */
export async function buildServer(settings, { clock = Date, logStream, inMemory, webRoot = BUILT_WEB_APP } = {}) {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new Error(`DATA_DIR cannot be used: ${error.message}`);
  });
  const app = Fastify({
    logger: loggerOptions(logStream),
    trustProxy: settings.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyWithError,
  });
  const db = await openDatabase(settings, { inMemory, log: app.log });
  const jobs = createScheduler({ db, clock, log: app.log });

  app.decorate('settings', settings).decorate('clock', clock).decorate('db', db).decorate('jobs', jobs);
  app.decorateRequest('user', null);
  releaseConnectionsOnClose(app);
  app.addHook('preClose', () => jobs.stop());
  app.addHook('onClose', () => db.destroy());
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError);

  await keepLogEmpty(app);
  await addSecurityHeaders(app);
  await addRateLimits(app);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  try {
    await app.register(addResources);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  await serveWebApp(app, webRoot);
  return app;
}
