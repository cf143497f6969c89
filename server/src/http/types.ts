import type { Http2SecureServer, Http2ServerRequest, Http2ServerResponse } from 'node:http2';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteGenericInterface,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Services } from '../services';

export type App = FastifyInstance<
  Http2SecureServer,
  Http2ServerRequest,
  Http2ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (app: App, services: Services) => void;

export type Request = FastifyRequest<RouteGenericInterface, Http2SecureServer>;
export type Reply = FastifyReply<RouteGenericInterface, Http2SecureServer>;
