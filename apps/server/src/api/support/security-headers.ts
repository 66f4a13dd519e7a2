import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

export function addSecurityHeaders(app: FastifyInstance) {
  // Built once: Fastify's plug-in would build it anew for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // Helmet's defaults include upgrade-insecure-requests, which breaks plain http://127.0.0.1.
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its style sheets into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        fontSrc: [SELF, 'data:'],
        mediaSrc: ['blob:'],
        workerSrc: [SELF, 'blob:'],
        manifestSrc: [SELF],
        baseUri: [SELF],
        formAction: [NONE],
        frameAncestors: [NONE],
      },
    },
    // Other sites under the customer's domain are not ours to force onto HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
