import sharp from 'sharp';
import { MARK } from '../../../pages/frame';
import type { Fonts } from '../../../pdf/fonts';
import { CARD, type Card } from './card';
import { letterer } from './lettering';

export interface CardTask {
  card: Card;
  logo?: Uint8Array;
  photo?: Uint8Array;
  fontsDir: string;
}

const MARGIN = 72;
const PHOTO_WIDTH = 440;
const LOGO_SIDE = 104;
const BADGE = { top: 486, height: 72, padding: 32, star: 48 };
const COLORS = { white: '#ffffff', soft: '#dbeafe', ink: '#111827', star: '#f59e0b' };
const STAR = 'M0-19 5.6-7.3 18.5-5.6 9.1 3.4 11.4 16.2 0 10-11.4 16.2-9.1 3.4-18.5-5.6-5.6-7.3Z';

const ground = (width: number) => `
  <linearGradient id="hero" x2="1" y2="1">
    <stop stop-color="#2f6ae0"/><stop offset=".5" stop-color="#1f56c4"/><stop offset="1" stop-color="#143b8f"/>
  </linearGradient>
  <rect width="${width}" height="${CARD.height}" fill="url(#hero)"/>
  <circle cx="${width - 60}" cy="${CARD.height - 20}" r="260" fill="#ffffff" opacity=".08"/>`;

function wordmark(fonts: Fonts) {
  const word = letterer(fonts, { font: 'display', size: 40 });
  return `
    <rect x="${MARGIN}" y="${MARGIN}" width="68" height="68" rx="20" fill="${COLORS.white}"/>
    <g transform="translate(${MARGIN + 2} ${MARGIN + 2}) scale(2)">${MARK.markup}</g>
    ${word.draw('Mendlane', MARGIN + 88, MARGIN + 49, COLORS.white)}`;
}

/** A name in a script that we have no font for is left to the link's title. */
function nameAndAddress(fonts: Fonts, card: Card, width: number) {
  const large = letterer(fonts, { font: 'display', size: 68 });
  const small = letterer(fonts, { font: 'regular', size: 30 });
  const names = large.fit(large.canSpell(card.name) ? card.name : card.trade, width, 2);
  const address = small.canSpell(card.address) ? small.fit(card.address, width, 2) : [];
  const top = 312 - (names.length * 80 + address.length * 42) / 2;
  const below = top + names.length * 80;
  return [
    ...names.map((line, row) => large.draw(line, MARGIN, top + 60 + row * 80, COLORS.white)),
    ...address.map((line, row) => small.draw(line, MARGIN, below + 36 + row * 42, COLORS.soft)),
  ].join('');
}

function badge(fonts: Fonts, { badge: text, rated }: Card) {
  const { top, height, padding, star } = BADGE;
  const words = letterer(fonts, { font: 'display', size: 32 });
  const inset = padding + (rated ? star : 0);
  const middle = top + height / 2;
  const starShape = `<path transform="translate(${MARGIN + padding + 16} ${middle})" d="${STAR}" fill="${COLORS.star}"/>`;
  return `
    <rect x="${MARGIN}" y="${top}" width="${inset + words.widthOf(text) + padding}" height="${height}" rx="${height / 2}" fill="${COLORS.white}"/>
    ${rated ? starShape : ''}
    ${words.draw(text, MARGIN + inset, middle + 12, COLORS.ink)}`;
}

const svgOf = (width: number, height: number, shapes: string) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
  );

const logoTile = (logo: Uint8Array) =>
  sharp(logo)
    .resize(LOGO_SIDE, LOGO_SIDE, { fit: 'contain', background: COLORS.white })
    .composite([
      {
        input: svgOf(LOGO_SIDE, LOGO_SIDE, '<rect width="100%" height="100%" rx="24"/>'),
        blend: 'dest-in',
      },
    ])
    .png()
    .toBuffer();

export async function drawCard({ card, logo, photo }: CardTask, fonts: Fonts): Promise<Uint8Array> {
  const width = CARD.width - (photo ? PHOTO_WIDTH : 0);
  const shapes =
    ground(width) +
    wordmark(fonts) +
    nameAndAddress(fonts, card, width - 2 * MARGIN) +
    badge(fonts, card);
  const layers = [];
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
  return sharp(svgOf(CARD.width, CARD.height, shapes))
    .composite(layers)
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
