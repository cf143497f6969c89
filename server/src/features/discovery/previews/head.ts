import { idField, type Shop } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { html } from '../../../pages/html';
import type { Services } from '../../../services';
import { findVisibleShop, VISITOR } from '../../shop/queries';
import { CARD, cardOf, versionOf } from './card';
import { shopsUrl } from './links';
import { structuredData } from './structured-data';

const describe = (t: TFunction, { addressText: address, rating: { average, count } }: Shop) =>
  average === null
    ? t('preview.description', { address })
    : t('preview.ratedDescription', { address, average, count });

// Entities mean nothing inside a script, where only a "<" could end it.
const dataBlock = (data: object) => ({
  markup: `<script type="application/ld+json">${JSON.stringify(data).replaceAll('<', '\\u003c')}</script>`,
});

/** What the page at a shop's link says before any script has run. Null unless the shop is approved. */
export async function shopHead({ db, settings }: Services, typedId: string, t: TFunction) {
  const id = idField.safeParse(typedId).data;
  const shop = id && (await findVisibleShop(db, id, VISITOR));
  if (!shop) return null;

  const description = describe(t, shop);
  const url = `${shopsUrl(settings.PUBLIC_URL)}/${shop.id}`;
  // Whoever fetches the picture may not send the headers that the page was asked for with.
  const code: string = t('language');
  const language = code === 'en' ? '' : `&language=${code}`;
  const query = `v=${versionOf(cardOf(t, shop))}${language}`;
  const picture = new URL(`/shops/${shop.id}/preview.jpg?${query}`, url).href;
  const openGraph = {
    type: 'website',
    site_name: 'Mendlane',
    url,
    title: shop.name,
    description,
    image: picture,
    'image:type': CARD.type,
    'image:width': CARD.width,
    'image:height': CARD.height,
    'image:alt': t('preview.pictureAlt', { name: shop.name }),
  };

  return html`<title>${t('page.title', { heading: shop.name })}</title>
    <meta name="description" content="${description}" />
    <link rel="canonical" href="${url}" />
    ${Object.entries(openGraph).map(
      ([name, value]) => html`<meta property="og:${name}" content="${value}" />`,
    )}
    <meta name="twitter:card" content="summary_large_image" />
    ${dataBlock(structuredData(shop, { url, picture }))}`.markup;
}
