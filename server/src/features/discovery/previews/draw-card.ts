import sharp from 'sharp';
import type { Text } from '../../../pdf/content';
import { isPrintable, paragraphsOf, usualHanForms } from '../../../pdf/paragraphs';
import type { Typst } from '../../../pdf/typst';
import { CARD, type Card } from './card';
import { CARD_TEMPLATE } from './card-template';

export interface CardTask {
  card: Card;
  logo?: Uint8Array;
  photo?: Uint8Array;
  fontsDir: string;
}

const MARGIN = 72;
const PHOTO_WIDTH = 440;
const LOGO_SIDE = 104;

const ground = (width: number) => `
  <linearGradient id="hero" x2="1" y2="1">
    <stop stop-color="#2f6ae0"/><stop offset=".5" stop-color="#1f56c4"/><stop offset="1" stop-color="#143b8f"/>
  </linearGradient>
  <rect width="${width}" height="${CARD.height}" fill="url(#hero)"/>
  <circle cx="${width - 60}" cy="${CARD.height - 20}" r="260" fill="#ffffff" opacity=".08"/>`;

/** As outlines, so that the picture needs no font of the machine's. */
function lettering(typst: Typst, { name, trade, address, badge, rated }: Card, width: number) {
  const hanForms = usualHanForms(name + address + trade + badge);
  const cell = (...text: Text) => ({ paragraphs: paragraphsOf(text, hanForms) });
  const cells = {
    wordmark: cell('wordmark', 'Mendlane'),
    // A name in a script that we have no font for is left to the link's title.
    name: cell('headline', isPrintable(name) ? name : trade),
    address: cell('body', isPrintable(address) ? address : null),
    badge: cell('headline', badge),
  };
  const data = { language: 'en', width, height: CARD.height, margin: MARGIN, rated, cells };
  return Buffer.from(typst.svg({ template: CARD_TEMPLATE, data }));
}

const svgOf = (width: number, height: number, shapes: string) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
  );

const logoTile = (logo: Uint8Array) =>
  sharp(logo)
    .resize(LOGO_SIDE, LOGO_SIDE, { fit: 'contain', background: 'white' })
    .composite([
      {
        input: svgOf(LOGO_SIDE, LOGO_SIDE, '<rect width="100%" height="100%" rx="24"/>'),
        blend: 'dest-in',
      },
    ])
    .png()
    .toBuffer();

export async function drawCard({ card, logo, photo }: CardTask, typst: Typst): Promise<Uint8Array> {
  const width = CARD.width - (photo ? PHOTO_WIDTH : 0);
  const words = sharp(lettering(typst, card, width)).resize(width, CARD.height);
  const layers = [{ input: await words.png({ compressionLevel: 0 }).toBuffer(), left: 0, top: 0 }];
  if (logo) {
    layers.push({
      input: await logoTile(logo),
      left: width - MARGIN - LOGO_SIDE,
      top: MARGIN - 18,
    });
  }
  if (photo) {
    const input = await sharp(photo).resize(PHOTO_WIDTH, CARD.height).toBuffer();
    layers.push({ input, left: width, top: 0 });
  }
  return sharp(svgOf(CARD.width, CARD.height, ground(width)))
    .composite(layers)
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
