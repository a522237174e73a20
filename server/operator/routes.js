/** Public, because the privacy notice names the operator before anyone signs in. */
export async function routes(app) {
  app.get('/operator', { config: { public: true } }, async () => app.settings.operator);
}
