import type { FastifyBodyParser } from 'fastify';
import type { Http2SecureServer } from 'node:http2';
import type { App } from './types';

type Parser = FastifyBodyParser<string, Http2SecureServer>;

/** JSON is the only body taken. Many clients name that type on calls that have no body, too. */
export function acceptJsonOnly(app: App): void {
  const parse = app.getDefaultJsonParser('error', 'error') as unknown as Parser;
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null);
      else void parse(request, body, done);
    },
  );
}
