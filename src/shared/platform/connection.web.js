/** The browser's own events: where there is a `navigator.connection`, netinfo listens to that and misses these. */
export function watchConnection(_serverAddress, listener) {
  const report = () => listener(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, report));
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
