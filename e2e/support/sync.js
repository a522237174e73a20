export const badge = (page) =>
  page.getByRole('status').getByRole('button', { name: /Sync|Offline|Pending|Failed|Loading/ });

/** Puts `handle(route)` between the page and the server for one method of /sync. Resolves to the way to take it out. */
export async function interceptSync(page, method, handle) {
  let active = true;
  await page.context().route(
    (url) => url.pathname === '/sync',
    (route) => (active && route.request().method() === method ? handle(route) : route.fallback()),
  );
  // Unrouting would take away a request that `handle` is still working on, and fail the test.
  return async () => void (active = false);
}

/** Makes the real server refuse every meal, by adding `fields` to it on the way. */
export const refuseMeals = (page, fields = { time: 'noon' }) =>
  interceptSync(page, 'POST', (route) => {
    const body = route.request().postDataJSON();
    for (const op of body.ops) if (op.table === 'Meal' && op.payload) Object.assign(op.payload, fields);
    return route.continue({ postData: JSON.stringify(body) });
  });

/** Device options for a test that looks at Today, which must not meet midnight. */
export const AT_NOON = { timezoneId: 'Europe/Berlin', now: '2026-06-10T10:00:00Z' };
