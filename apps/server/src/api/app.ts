import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { LIMITS } from '@loadgate/shared';
import { fastify, type FastifyInstance, LogController } from 'fastify';
import type { ServerContext } from '../context';
import { checkHealth } from '../services/support/health';
import { notFound } from '../services/support/request-error';
import { addAccountRoutes } from './accounts.routes';
import { addFollowUpRoutes } from './follow-up.routes';
import { addGateRoutes } from './gate.routes';
import { addImportRoutes } from './imports.routes';
import { addInspectionRoutes } from './inspections.routes';
import { addLiveRoute } from './live.routes';
import { addMasterDataRoutes } from './master-data.routes';
import { addPassRoutes } from './passes.routes';
import { addPdfRoutes } from './pdf.routes';
import { addSheetRoutes } from './sheets.routes';
import { limitBodyMemory } from './support/body-memory';
import { sendError } from './support/errors';
import { acceptJsonBodies } from './support/input';
import { shedLoad } from './support/load-shedding';
import { serveOpenApi } from './support/openapi';
import { addSecurityHeaders } from './support/security-headers';
import { serveWebApp } from './support/web-app';
import { addSyncRoutes } from './sync.routes';
import { addTemplateRoutes } from './templates.routes';

const SILENT_CONNECTION_MS = 180_000;
const HEADERS_MS = 30_000;
const DEADLINE_CHECK_MS = 1000;
const SOCKET_MESSAGE_BYTES = 4096;

function logRequests(app: FastifyInstance) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions, caller }, { statusCode, elapsedTime }, done) => {
    // The route's pattern, never the address itself: that holds plates and names.
    log.info(
      {
        method,
        route: routeOptions.url,
        status: statusCode,
        ms: Math.round(elapsedTime),
        userId: caller?.id,
      },
      'request',
    );
    done();
  });
}

export async function buildApp(ctx: ServerContext): Promise<FastifyInstance> {
  const requestTimeout = ctx.config.UPLOAD_DEADLINE_SECONDS * 1000;
  const app = fastify({
    loggerInstance: ctx.log,
    logController: new LogController({ disableRequestLogging: true, requestIdLogLabel: 'requestId' }),
    genReqId: () => randomUUID(),
    trustProxy: ctx.config.TRUST_PROXY ?? false,
    bodyLimit: LIMITS.jsonBytes,
    connectionTimeout: SILENT_CONNECTION_MS,
    // These limit the time to send a request, not the time to answer it.
    requestTimeout,
    http: {
      headersTimeout: Math.min(HEADERS_MS, requestTimeout),
      connectionsCheckingInterval: DEADLINE_CHECK_MS,
    },
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.decorate('ctx', ctx).decorateRequest('caller', null);
  app
    .setErrorHandler(sendError)
    .setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  acceptJsonBodies(app);
  await app.register(multipart);
  await app.register(websocket, { options: { maxPayload: SOCKET_MESSAGE_BYTES } });
  addSecurityHeaders(app);
  logRequests(app);
  shedLoad(app);
  limitBodyMemory(app);

  await serveOpenApi(app);
  await serveWebApp(app, ctx.config.WEB_APP_DIR);
  app.get('/health', { schema: { summary: 'Check that the server is ready', tags: ['health'] } }, () =>
    checkHealth(ctx.db),
  );

  addAccountRoutes(app);
  addMasterDataRoutes(app);
  addSyncRoutes(app);
  addTemplateRoutes(app);
  addSheetRoutes(app);
  addImportRoutes(app);
  addInspectionRoutes(app);
  addPdfRoutes(app);
  addPassRoutes(app);
  addFollowUpRoutes(app);
  addGateRoutes(app);
  await addLiveRoute(app);
  return app;
}
