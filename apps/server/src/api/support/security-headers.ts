import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const NONE = "'none'";

export async function addSecurityHeaders(app: FastifyInstance) {
  await app.register(helmet, {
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
}
