import { onboardingRoutes, routes as account, signedOutRoutes } from '@/features/account/routes';
import { routes as assistant } from '@/features/assistant/routes';
import { routes as backup } from '@/features/backup/routes';
import { routes as doctor } from '@/features/doctor/routes';
import { routes as factors } from '@/features/factors/routes';
import { routes as foods } from '@/features/foods/routes';
import { routes as insights } from '@/features/insights/routes';
import { routes as journal } from '@/features/journal/routes';
import { routes as meals } from '@/features/meals/routes';
import { routes as medicines } from '@/features/medicines/routes';
import { routes as menus } from '@/features/menus/routes';
import { routes as phases } from '@/features/phases/routes';
import { routes as reintroductions } from '@/features/reintroductions/routes';
import { routes as settings } from '@/features/settings/routes';
import { routes as subscription } from '@/features/subscription/routes';
import { routes as syncStatus } from '@/features/syncStatus/routes';
import { loadOnDemand } from '@/shared/components';
import { provideLaterCode } from '@/shared/laterCode';

provideLaterCode(() => import('./laterCode'));

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {string} path Its URL on the web, and its deep link on a phone.
 * @property {'tab' | 'page' | 'sheet'} kind
 * @property {Function} [component] For a screen that must be there at once. Any other is exported under
 *   the route's name from its feature's screens/index.js.
 * @property {Function} [icon] A tab's icon.
 */

const withComponent = (route) => ({
  ...route,
  component: route.component ?? loadOnDemand(route.name),
});

// Tabs appear in this order.
const signedIn = [
  journal,
  foods,
  assistant,
  insights,
  meals,
  factors,
  medicines,
  phases,
  doctor,
  menus,
  reintroductions,
  settings,
  backup,
  account,
  subscription,
  syncStatus,
]
  .flat()
  .map(withComponent);

export const TAB_ROUTES = signedIn.filter((route) => route.kind === 'tab');

/** The root stack's routes for each status of the session, beside the tabs. */
export const STACK_ROUTES = {
  signedOut: signedOutRoutes.map(withComponent),
  onboarding: onboardingRoutes.map(withComponent),
  ready: signedIn.filter((route) => route.kind !== 'tab'),
};

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** A link opens above the first screen, so that Back has somewhere to go. */
export function linkingFor(status) {
  const screens = pathsOf(STACK_ROUTES[status]);
  if (status === 'ready') screens.Tabs = { screens: pathsOf(TAB_ROUTES) };
  return {
    prefixes: ['histaminejournal://'],
    config: { initialRouteName: status === 'ready' ? 'Tabs' : STACK_ROUTES[status][0].name, screens },
  };
}
