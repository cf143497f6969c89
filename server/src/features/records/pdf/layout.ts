import type { TFunction } from 'i18next';
import { knownFacts, type Facts } from '../../../format';
import type { Cell, Row, Section, Text } from '../../../pdf/content';
import { PHOTO_SIDE } from '../../../pdf/theme';

export const LABEL_WIDTH = 104;

export function titleSection(title: string, subtitle: string): Section {
  const texts: Text[] = [
    ['title', title],
    ['quiet', subtitle],
  ];
  return { rows: [{ cells: [{ texts }] }] };
}

const FIGURE_CHARACTER_WIDTH = 6.4;
const USUAL_FIGURE_CHARACTERS = 16;

/** A long amount has no space to break at, so it takes more than an even share. */
const widthForFigure = (value: string) =>
  !value.includes(' ') && value.length > USUAL_FIGURE_CHARACTERS
    ? value.length * FIGURE_CHARACTER_WIDTH
    : undefined;

/** The few facts that a reader looks for first. */
export const figuresSection = (figures: { label: string; value: string }[]): Section => ({
  rows: [
    {
      look: 'panel',
      cells: figures.map(({ label, value }) => ({
        width: widthForFigure(value),
        texts: [
          ['caption', label],
          ['figure', value],
        ],
      })),
    },
  ],
});

export const panelSection = (t: TFunction, facts: Facts): Section =>
  figuresSection(knownFacts(t, facts));

const labelCell = (label: string): Cell => ({ texts: [['quiet', label]], width: LABEL_WIDTH });

export const labelledRow = (label: string, ...texts: Text[]): Row => ({
  cells: [labelCell(label), { texts }],
});

/** A repair's thumbnails, by path. */
export type Album = Map<string, Uint8Array>;

export function photoRows(album: Album, label: string, paths: string[] = []): Row[] {
  const photos = paths.flatMap((path) => album.get(path) ?? []);
  if (photos.length === 0) return [];
  const cells = photos.map((photo) => ({ texts: [], photo, width: PHOTO_SIDE }));
  return [{ cells: [labelCell(label), ...cells] }];
}

export const factRows = (t: TFunction, facts: Facts): Row[] =>
  knownFacts(t, facts).map(({ label, value }) => labelledRow(label, ['body', value]));

const QR_WIDTH = 96;

/** A link as a QR code, and in writing for those who cannot scan it. */
export function qrSection(url: string, heading: string, words: string): Section {
  const texts: Text[] = [
    ['figure', heading],
    ['body', words],
    ['caption', url],
  ];
  return { rows: [{ look: 'panel', cells: [{ texts: [], qr: url, width: QR_WIDTH }, { texts }] }] };
}
