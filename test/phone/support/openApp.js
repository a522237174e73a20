import { randomUUID } from 'node:crypto';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { putRow } from '#core/changes.js';
import { writeSecret } from '@/shared/platform/secrets';
import { openUserStore } from '@/storage';
import { App } from '../../../app/App';
import { storedSessionFor } from '../../../e2e/support/session.js';

// The first screen compiles much of the app on its way.
export const PATIENTLY = { timeout: 60_000 };

/** Starts the whole app on Today, offline, for a new user whose journal holds `changes`. */
export async function openApp(changes = []) {
  const now = new Date().toISOString();
  const user = { id: randomUUID(), onboardedAt: now };
  const store = await openUserStore(user.id);
  await store.commit([putRow('Profile', { consentedAt: now, onboardedAt: now }), ...changes]);
  await store.close();
  await writeSecret('session', storedSessionFor({ token: 'token', user, key: 'key' }).session);
  await restartApp();
}

/** As after the app was killed: only what reached storage is still there. */
export async function restartApp() {
  render(<App />);
  await screen.findByRole('button', { name: /^Meals/ }, PATIENTLY);
}

export const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }, PATIENTLY));
