import { LIMITS } from '@mendlane/domain';
import * as z from 'zod';
import { Refusal } from '../../../http/refusal';
import type { Reply, Routes } from '../../../http/types';
import { shopsUrl } from './links';
import { approvedIdsFrom, countApprovedShops } from './queries';

const config = { public: true, rate: 'exports' } as const;
const CACHING = { 'cache-control': 'public, max-age=3600' };
const ENTRY_OF = { sitemapindex: 'sitemap', urlset: 'url' };
// The most that an index may list.
const params = z.object({ part: z.coerce.number().int().min(1).max(50_000) });

function sendList(reply: Reply, kind: keyof typeof ENTRY_OF, urls: string[]) {
  const entry = ENTRY_OF[kind];
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<${kind} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">`,
    ...urls.map((url) => `<${entry}><loc>${url}</loc></${entry}>`),
    `</${kind}>`,
  ];
  return reply.headers(CACHING).type('application/xml; charset=utf-8').send(lines.join('\n'));
}

export const sitemapRoutes: Routes = (app, { db, settings }) => {
  const { origin } = new URL(settings.PUBLIC_URL);
  const shops = shopsUrl(origin);

  app.get('/robots.txt', { config: { public: true }, schema: { hide: true } }, (_, reply) => {
    // A private page says `noindex` itself, which a crawler that was barred from it could not read.
    const lines = [
      'User-agent: *',
      'Disallow: /app/shops/*/book',
      `Sitemap: ${origin}/sitemap.xml`,
      '',
    ];
    return reply.headers(CACHING).send(lines.join('\n'));
  });

  async function sendPart(reply: Reply, part: number) {
    const limit = LIMITS.sitemapShops;
    const [found] = await approvedIdsFrom(db, { limit, offset: (part - 1) * limit });
    const urls = (found?.ids ?? []).map((id) => `${shops}/${id}`);
    if (part > 1 && urls.length === 0) throw new Refusal('not_found');
    return sendList(reply, 'urlset', part === 1 ? [shops, ...urls] : urls);
  }

  app.get('/sitemap.xml', { config, schema: { hide: true } }, async (_, reply) => {
    const [approved] = await countApprovedShops(db, {});
    const length = Math.ceil((approved?.count ?? 0) / LIMITS.sitemapShops);
    if (length <= 1) return sendPart(reply, 1);
    const parts = Array.from({ length }, (_, index) => `${origin}/sitemap-${index + 1}.xml`);
    return sendList(reply, 'sitemapindex', parts);
  });

  app.get('/sitemap-:part.xml', { config, schema: { hide: true, params } }, (request, reply) =>
    sendPart(reply, request.params.part),
  );
};
