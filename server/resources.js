import { routes as account } from './account/routes.js';
import { routes as assistant } from './assistant/routes.js';
import { routes as auth } from './auth/routes.js';
import { createSessionCheck } from './auth/sessions.js';
import { routes as billing } from './billing/routes.js';
import { routes as health } from './health/routes.js';
import { ignoreTypeOfEmptyBody } from './http/emptyBodies.js';
import { letShortRequestsGoFirst } from './http/shortFirst.js';
import { routes as operator } from './operator/routes.js';
import { routes as reports } from './reports/routes.js';
import { routes as scans } from './scans/routes.js';
import { routes as sync } from './sync/routes.js';

// `account` is first, since it closes the accounts that a restore brought back before anything else works on them.
const RESOURCES = [account, assistant, auth, billing, health, operator, reports, scans, sync];

/** The whole API, as a Fastify plugin. */
export async function addResources(api) {
  letShortRequestsGoFirst(api);
  api.addHook('onRequest', createSessionCheck(api));
  api.addHook('onRequest', ignoreTypeOfEmptyBody);
  for (const routes of RESOURCES) await api.register(routes);
}
