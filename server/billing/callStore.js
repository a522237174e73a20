/**
 * The JSON of a store's reply, or null where `isUnknown(status, body)` says that the store has no such purchase.
 * Any other refusal throws with the status as its `code`, which is what the log shows.
 */
export async function callStore(url, { token, json, isUnknown, ...request }) {
  const response = await fetch(url, {
    ...request,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json && { 'content-type': 'application/json' }),
    },
    ...(json && { body: JSON.stringify(json) }),
    redirect: 'error',
  });
  // Some refusals and every acknowledgement come with no body.
  const body = await response.json().catch(() => ({}));
  if (response.ok) return body;
  if (isUnknown?.(response.status, body)) return null;
  throw Object.assign(new Error('The store refused'), { code: `HTTP ${response.status}` });
}
