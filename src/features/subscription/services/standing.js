import { api } from '@/shared/api';

/** The backend owns the subscription, so each billing call ends by keeping the standing that it replies with. */
export async function updateStanding(store, path, body) {
  const { data } = await api.post(path, body);
  await store.local.set('account', data);
  return data;
}
