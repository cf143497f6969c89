import compress from '@fastify/compress';
import { LIMITS } from '@mendlane/domain';
import { fastify, LogController, type FastifyError, type FastifyServerOptions } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { identify } from './features/account/auth/sessions';
import { shopHead } from './features/discovery/previews/head';
import type { Backlog } from './http/backlog';
import type { Certificate } from './http/certificate';
import { drainOnClose } from './http/drain';
import { answerError } from './http/errors';
import { addSecurityHeaders, baseHeaders } from './http/headers';
import { acceptJsonOnly } from './http/json-body';
import { createListener } from './http/listener';
import { serveOpenApi } from './http/openapi';
import { refuseOverload } from './http/overload';
import { paceBursts } from './http/pace';
import { createRates } from './http/rates';
import { Refusal } from './http/refusal';
import { admitCallers } from './http/session';
import type { App, Reply, Request } from './http/types';
import { answerUnreadable } from './http/unrouted';
import { webApp } from './http/web-app';
import { ROUTES } from './routes';
import type { Services } from './services';

// Anything smaller fits in a connection's first flight of packets, so packing it saves no time.
const COMPRESS_FROM_BYTES = 14_000;

// Were they set later, Fastify would first load its own compilers. Its types here allow only those.
const ZOD_SCHEMAS = {
  compilersFactory: {
    buildValidator: () => validatorCompiler,
    buildSerializer: () => serializerCompiler,
  },
} as unknown as FastifyServerOptions['schemaController'];

interface AppOptions {
  certificate: Certificate;
  backlog: Backlog;
  webDir?: string;
}

/** The whole service, not yet listening. */
export async function buildApp(
  services: Services,
  { certificate, backlog, webDir }: AppOptions,
): Promise<App> {
  const { settings, log, changes } = services;
  const app = fastify({
    http2: true,
    https: {},
    serverFactory: (handler) => createListener(certificate, paceBursts(handler)),
    clientErrorHandler: answerUnreadable,
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    schemaController: ZOD_SCHEMAS,
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: LIMITS.jsonBodyBytes,
    // A URL that the router cannot read is answered before any hook runs.
    frameworkErrors(error: FastifyError, request: Request, reply: Reply) {
      answerError(error, request, reply.headers(baseHeaders(request.hostname)));
    },
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info({ req: request, res: reply, ms: Math.round(reply.elapsedTime) }, 'answered');
    done();
  });

  drainOnClose(app);
  app.addHook('preClose', (done) => {
    changes.release();
    done();
  });

  acceptJsonOnly(app);
  addSecurityHeaders(app);
  refuseOverload(app, backlog);
  admitCallers(app, createRates(services), (token) => identify(services, token));

  await app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  if (webDir) {
    await app.register(webApp, { root: webDir, shopHead: shopHead.bind(null, services) });
  }
  await serveOpenApi(app, settings.PUBLIC_URL);
  for (const addRoutes of ROUTES) addRoutes(app, services);
  await app.ready();
  return app;
}
