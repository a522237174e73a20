import helmet from '@fastify/helmet';

const SELF = "'self'";

// No directive names another host, so the browser itself keeps the journal from reaching one.
const CONTENT_POLICY = {
  defaultSrc: [SELF],
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  // React Native Web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'blob:', 'data:'],
  fontSrc: [SELF, 'data:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  workerSrc: [SELF, 'blob:'],
  frameSrc: [SELF, 'blob:'],
  frameAncestors: [SELF],
  objectSrc: ["'none'"],
  baseUri: [SELF],
  formAction: [SELF],
};

export async function addSecurityHeaders(app) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // With the opener policy, this gives SQLite's worker its SharedArrayBuffer.
    crossOriginEmbedderPolicy: true,
    strictTransportSecurity: { includeSubDomains: false },
  });

  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
}
