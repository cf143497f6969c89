import { squashModel, type Shop } from '@mendlane/domain';
import type { Person } from '../accounts';
import { logo, shopfront } from './photos/shops';
import { drawScene, drawSvg, uploadJpeg, uploadPhotos } from './photos/upload';
import { samplePrices } from './shops/prices';

const ABOUT = [
  'Board-level repairs since 2014. We test every device with you before you pay.',
  'A family business with two benches and one rule: we tell you the price before we pick up a screwdriver.',
  'We take on what other shops send away. If we can’t fix it, you pay only for the diagnosis.',
  'Watch your repair through the glass, or get a coffee next door. We keep the common parts in stock.',
  'Started in a spare room, and still run by the people who do the soldering. You choose between original and aftermarket parts.',
  'We would rather mend than replace. Old parts go back to you or to a recycler, and your data stays on your device.',
  'Twelve years on the same street. Bring your charger along, since it’s the culprit more often than you’d think.',
];

/** Photos are slow to draw, so only the first few shops have any. */
const SHOPS_WITH_PHOTOS = 3;

/** Gives the sample's `index`th shop its page and prices. Some leave parts out, and some all. */
export async function fillShopPage(owner: Person, shop: Shop, index: number): Promise<void> {
  if (index % 4 === 0 && index > 0) return;
  const [logoPath, front, bench] = await Promise.all([
    index % 3 === 2 ? null : uploadJpeg(owner, drawSvg(logo(index))),
    index < SHOPS_WITH_PHOTOS ? uploadJpeg(owner, drawScene(shopfront(index))) : [],
    uploadPhotos(owner, index === 0 ? ['phoneOnBench', 'corrodedBoard'] : []),
  ]);
  await owner.patch(`/shops/${shop.id}`, {
    about: ABOUT[index % ABOUT.length],
    website: index % 5 < 3 ? `${squashModel(shop.name).replace(/[^a-z]/g, '')}.example` : null,
    logoPath,
    photoPaths: [front, bench].flat(),
  });
  await owner.put(`/shops/${shop.id}/prices`, { items: samplePrices(shop, index) });
}
