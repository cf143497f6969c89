import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { splash } from '@mendlane/domain/locales/en/pages';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import * as z from 'zod';
import { acceptedLanguage, translatorFor } from './language';
import type { App, Reply } from './types';

const HOME = '/app/';
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

const LANGUAGE = /<html lang="[^"]*"/;
const TITLE = /<title>.*?<\/title>/s;
const DESCRIPTION = /<meta name="description"[^>]*>/;

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
  connectSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // On an isolated page, Expo starts workers from a blob.
  workerSrc: ["'self'", 'blob:'],
  // React Native for Web and Expo's font loader write style elements as the app runs.
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  // A PDF is printed from a hidden frame.
  frameSrc: ['blob:'],
};

interface Options {
  root: string;
  /** The markup that stands in for the page's title and description at a listed shop's link. */
  shopHead: (id: string, t: TFunction) => Promise<string | null>;
}

/** The page with the few words that it has before the app arrives, which are built in English. */
async function translatedPage(root: string, t: TFunction): Promise<string> {
  let page = await readFile(join(root, 'index.html'), 'utf8');
  for (const key of Object.keys(splash) as (keyof typeof splash)[]) {
    page = page.replace(splash[key], () => escapeHtml(t(`splash.${key}`)));
  }
  return page.replace(LANGUAGE, `<html lang="${t('language')}"`);
}

function cachingOf(file: string) {
  if (CONTENT_HASH.test(file)) return { maxAge: '1y', immutable: true };
  // Chromium looks for the icon again at every change of address.
  return { maxAge: file === 'favicon.ico' ? '1d' : 0 };
}

const sendMarkup = (reply: Reply, page: string) =>
  reply.type('text/html; charset=utf-8').header('cache-control', 'public, max-age=0').send(page);

/** A plugin, so that only the app's files pay for the headers that a page needs. */
export async function webApp(app: App, { root, shopHead }: Options): Promise<void> {
  app.addHook('onRequest', (_request, reply, done) => {
    // The API's policy, which allows nothing, would outrank the one below.
    reply.removeHeader('content-security-policy');
    done();
  });
  await app.register(helmet, {
    strictTransportSecurity: false,
    xContentTypeOptions: false,
    xFrameOptions: { action: 'deny' },
    // The web app's database is WebAssembly in a worker, which asks for an isolated page.
    crossOriginEmbedderPolicy: true,
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  });
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });
  // The app must open, or nothing could tell people that the server is busy.
  const config = { public: true, rate: 'appFiles', spared: () => true } as const;

  for (const path of ['/', '/app']) {
    app.get(path, { config, schema: { hide: true } }, (_request, reply) => reply.redirect(HOME));
  }

  app.get(
    `${HOME}shops/:id`,
    { config, schema: { hide: true, params: z.object({ id: z.string() }) } },
    async ({ params, log }, reply) => {
      const t = translatorFor(reply);
      const page = await translatedPage(root, t);
      // The app opens without the database, and says for itself what is wrong.
      const head = await shopHead(params.id, t).catch((error: unknown) => {
        log.warn({ err: error }, 'no preview');
        return undefined;
      });
      if (head === null) reply.header('x-robots-tag', 'noindex');
      // Given as a function, or a "$" in the shop's words would be read as a pattern.
      return sendMarkup(
        reply,
        head ? page.replace(DESCRIPTION, '').replace(TITLE, () => head) : page,
      );
    },
  );

  app.get(
    `${HOME}*`,
    { config, schema: { hide: true, params: z.object({ '*': z.string() }) } },
    async ({ params: { '*': path } }, reply) => {
      reply.header('vary', 'accept-encoding');
      // A path with no extension is a link to a screen, which the app opens for itself.
      const file = extname(path) ? path : 'index.html';
      if (file !== path) {
        const t = translatorFor(reply);
        if (acceptedLanguage(reply.request) !== 'en')
          return sendMarkup(reply, await translatedPage(root, t));
      }
      return reply.sendFile(file, cachingOf(file));
    },
  );
}
