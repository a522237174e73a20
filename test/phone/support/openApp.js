import { randomUUID } from 'node:crypto';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { putRow } from '#core/sync/changes.js';
import { api } from '@/shared/api';
import { writeSecret } from '@/shared/platform/secrets';
import { openUserStore } from '@/storage';
import { App } from '../../../app/App';
import { storedSessionFor } from '../../../e2e/support/session.js';
import { network } from './phone';

// A screen's first opening compiles much of the app on its way.
configure({ asyncUtilTimeout: 90_000 });

/** Takes over a module's events, and gives the function that sends one. */
function eventsOf(module) {
  const listeners = new Set();
  module.addEventListener = (_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (event) => act(async () => [...listeners].forEach((listener) => listener(event)));
}

const [sendAppState, sendLink] = [AppState, Linking].map(eventsOf);

export const comeToFront = () => sendAppState('active');
export const openLink = (path) => sendLink({ url: `histaminejournal://${path}` });

export const find = (role, name, state) => screen.findByRole(role, { name, ...state });

export async function press(role, name) {
  const control = await find(role, name, { disabled: false });
  await act(async () => fireEvent.press(control));
}

async function signUp() {
  const { key } = (await api.post('/auth/key')).data;
  return { key, ...(await api.post('/auth/signin', { provider: 'key', token: key })).data };
}

/** Starts the whole app on Today, for a new user whose journal holds these records by table. */
export async function openApp(records = {}) {
  const now = new Date().toISOString();
  const account = network.isConnected ? await signUp() : { token: 'token', key: 'key', user: { id: randomUUID() } };
  const store = await openUserStore(account.user.id);
  await store.commit([
    putRow('Profile', { consentedAt: now, onboardedAt: now }),
    ...Object.entries(records).flatMap(([table, rows]) => rows.map(({ id, ...fields }) => putRow(table, fields, id))),
  ]);
  await store.close();
  await writeSecret('session', storedSessionFor(account).session);
  await restartApp();
}

/** As after the app was killed: only what reached storage is still there. */
export async function restartApp() {
  render(<App />);
  await find('button', /^Meals/);
}
