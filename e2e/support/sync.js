export const badge = (page) =>
  page.getByRole('status').getByRole('button', { name: /Sync|Offline|Pending|Failed|Loading/ });

/** Puts `handle(route)` between the page and the server for one method of /sync. Resolves to the way to take it out. */
export async function interceptSync(page, method, handle) {
  const matches = (url) => url.pathname === '/sync';
  const handler = (route) => (route.request().method() === method ? handle(route) : route.fallback());
  await page.context().route(matches, handler);
  return () => page.context().unroute(matches, handler);
}

/** Makes the real server refuse every meal, as an older one would a field that it does not know. */
export const refuseMeals = (page) =>
  interceptSync(page, 'POST', (route) => {
    const body = route.request().postDataJSON();
    for (const op of body.ops) if (op.table === 'Meal' && op.payload) op.payload.unknownHere = true;
    return route.continue({ postData: JSON.stringify(body) });
  });
