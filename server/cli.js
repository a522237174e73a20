#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { describeSettings, readSettings } from './settings.js';

const SHUTDOWN_GRACE_MS = 10_000;

const HELP = `Serves Histamine Intolerance Journal: the backend, and the web app if it is built.

Usage: histamine-journal [--local]

  --local     For trying it out: accepts pretend purchases, and prints email codes here if SMTP_URL is not set
  --help      Shows this text
  --version   Shows the version

Settings, from the environment:
${describeSettings()}`;

/** Where the server listens, for a script that runs it in its own process. */
export let address;

async function serve(settings) {
  // Health data and menu photos are for this system user's eyes only.
  process.umask(0o077);
  const { buildServer } = await import('./buildServer.js');
  const app = await buildServer(settings);
  await app.listen({ host: settings.host, port: settings.port, listenTextResolver: () => 'listening' });

  closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger: false }, async ({ err }) => {
    if (err) app.log.fatal({ err }, 'stopping after an unexpected error');
    await app.close();
  });
  app.jobs.start();
  if (!settings.local && !settings.operator.name) {
    app.log.warn('The privacy notice names nobody. Set OPERATOR_NAME and OPERATOR_CONTACT before inviting users.');
  }
  const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
  address = `http://${host}:${app.server.address().port}`;
  console.log(`Histamine Intolerance Journal is running at ${address}`);
}

try {
  const { values } = parseArgs({
    options: {
      local: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
    },
  });
  if (values.help) console.log(HELP);
  else if (values.version) console.log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url))).version);
  else await serve(readSettings(process.env, { local: values.local }));
} catch (error) {
  const hint = { EADDRINUSE: '. Set PORT to a free port.', EADDRNOTAVAIL: '. Check HOST.', ENOTFOUND: '. Check HOST.' };
  console.error(`histamine-journal: ${error.message}${hint[error.code] ?? ''}`);
  process.exit(1);
}
