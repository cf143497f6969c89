const DISPLAY = 'Plus Jakarta Sans';
const TEXT = 'Noto Sans';

const NOTO_SCRIPTS = [
  ...['Armenian', 'Georgian', 'Ethiopic', 'Lao', 'Myanmar', 'Sinhala'],
  ...['Gurmukhi', 'Gujarati', 'Oriya', 'Tamil', 'Telugu', 'Kannada', 'Malayalam'],
];

/** By Unicode's name for the script. */
export const FAMILY_OF_SCRIPT = {
  Latin: TEXT,
  Greek: TEXT,
  Cyrillic: TEXT,
  Devanagari: TEXT,
  Hebrew: `${TEXT} Hebrew`,
  // It has a glyph for each letter of لا and الله. Readers copy a ligature's letters backwards.
  Arabic: 'Amiri',
  // Noto builds these scripts' letters from raised parts, and Typst's PDFs copy a letter once for each.
  Bengali: 'Hind Siliguri',
  Khmer: 'Kantumruy Pro',
  Thai: 'Sarabun',
  ...Object.fromEntries(NOTO_SCRIPTS.map((script) => [script, `${TEXT} ${script}`])),
};

export const FAMILIES = {
  display: DISPLAY,
  text: [...new Set(Object.values(FAMILY_OF_SCRIPT))],
  emoji: 'Noto Emoji',
  /** These share their characters, but each draws them in its own way. */
  han: {
    simplified: `${TEXT} SC`,
    traditional: `${TEXT} TC`,
    japanese: `${TEXT} JP`,
    korean: `${TEXT} KR`,
  },
};

const fileOf = (weight: string) => (family: string) =>
  `${family.toLowerCase().replaceAll(' ', '-')}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`;

const boldFileOf = (family: string) =>
  fileOf(family === FAMILY_OF_SCRIPT.Arabic ? '700Bold' : '600SemiBold')(family);

/**
 * Within the fonts folder, which is laid out like the packages that they come from. Of the Han
 * fonts only Japanese, which headings are written in, has a bold. The others' would add 25 MB.
 */
export const FONT_FILES = [
  fileOf('800ExtraBold')(DISPLAY),
  ...[...FAMILIES.text, FAMILIES.emoji, ...Object.values(FAMILIES.han)].map(fileOf('400Regular')),
  ...[...FAMILIES.text, FAMILIES.han.japanese].map(boldFileOf),
];
