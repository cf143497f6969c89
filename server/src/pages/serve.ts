import { wordErased } from '@mendlane/domain';
import { createHash } from 'node:crypto';
import type { FastifyError, FastifySchema } from 'fastify';
import type { TFunction } from 'i18next';
import { startErrorAnswer } from '../http/errors';
import { translatorFor } from '../http/language';
import type { App, Reply } from '../http/types';
import { framed, type Page } from './frame';
import { html } from './html';
import { STYLES } from './styles';

// A page's address is its key, so nothing may pass it on. Like every answer, it is also `no-store`.
const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
  'content-security-policy': [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(STYLES).digest('base64')}'`,
    "font-src 'self'",
    'img-src data:',
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join(';'),
};

const FORM = 'application/x-www-form-urlencoded';

export const sendPage = (reply: Reply, t: TFunction, page: Page) =>
  reply.headers(HEADERS).send(wordErased(framed(t, page), t));

/** A page needs no session, and is no part of the API's description. */
export const pageOptions = <Schema extends FastifySchema>(schema: Schema) => ({
  config: { public: true },
  schema: { hide: true, ...schema },
});

/** Routes added here fail with a page, not with JSON. A form's fields are their body; any other is ignored. */
export function addPages(app: App, addRoutes: (pages: App) => void): void {
  void app.register((pages: App, _options, registered) => {
    pages.addContentTypeParser(FORM, { parseAs: 'string' }, (_request, body: string, done) => {
      done(null, Object.fromEntries(new URLSearchParams(body)));
    });
    pages.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => {
      done(null);
    });
    pages.setErrorHandler((error: FastifyError, request, reply) => {
      const t = translatorFor(reply);
      const { message } = startErrorAnswer(error, request, reply).error;
      const content = html`<p class="card">${message}</p>`;
      return sendPage(reply, t, { heading: t('page.failed'), content });
    });
    addRoutes(pages);
    registered();
  });
}
