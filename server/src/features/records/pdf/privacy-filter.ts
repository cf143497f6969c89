import { deviceName, foldText, type Device, type Repair } from '@mendlane/domain';
import { isTradeWord } from './trade-words';

const WORDS = /[\p{L}\p{M}\p{N}]+/gu;
const SENTENCE_ENDS = /(?<=[.!?])\s+|(?<=[。！？])|\n+/;
const CAPITAL = /\p{Lu}/u;
const CASELESS = /\p{Lo}/u;
const DIGIT = /\p{N}/u;
const MEASURES =
  /(?<![\d.,])\b\d{1,5}(?:[.,]\d)?[ -]?(?:%|(?:[mgt]b|mah|wh?|v|[mg]?hz|mm|inch|°c|hours?|minutes?|cycles)\b)/gi;

const anyOf = (words: string) => new RegExp(`\\b(?:${words.trim().split(/\s+/).join('|')})s?\\b`);

/** Signs of money, of a way to reach someone, or of a person, in folded text. */
const TELLTALES = [
  /\p{Sc}|[円元원]|руб|ευρω/u,
  anyOf(`usd eur gbp inr jpy aud cad brl rs dollar buck cent euro pound quid rupee yen reais peso
    paid pay price cost fee discount deposit refund cash owe quote quoted invoice twenty thirty forty
    fifty sixty seventy eighty ninety hundred thousand`),
  /@|:\/\/|\p{L}\.\p{L}{2}|(?:\p{N}[ ().-]{0,2}){9}/u,
  anyOf(`mr ms miss dr customer client owner husband wife partner son daughter mother father mum mom
    dad brother sister friend he she him his her call called spoke told ask asked gave thank contact
    email whatsapp address street road avenue lane`),
  /様|さん|氏|先生|女士|小姐|씨|님/,
];
const POSSESSIVE = /(\p{L}+)'s\b/gu;

const wordsOf = (text: string): string[] => text.match(WORDS) ?? [];
const hasTelltale = (text: string) => TELLTALES.some((sign) => sign.test(foldText(text)));
const hasPossessor = (text: string) =>
  [...foldText(text).matchAll(POSSESSIVE)].some(([, who = '']) => !isTradeWord(who));

const namesIn = ({ customer, events, addenda }: Repair) => [
  customer.name,
  ...[...events, ...addenda].map(({ byName }) => byName),
];

export type PrivacyFilter = ReturnType<typeof privacyFilterFor>;

/**
 * Decides what of a device's free text a stranger may read. Striking out words would leave the
 * rest of an address or an unknown name, so anything in doubt takes its whole sentence with it.
 */
export function privacyFilterFor(device: Device, ownerName: string, repairs: Repair[]) {
  const people = [ownerName, ...repairs.flatMap(namesIn)].join(' ');
  const names = [...new Set(wordsOf(foldText(people)))];
  // Scripts without capitals also run their words together.
  const isName = (word: string) =>
    names.some((name) =>
      CASELESS.test(name) ? word.includes(name) : name.length > 1 && word === name,
    );

  /** People call a device "Ada's iPhone", while an owner called Max may well have a Pro Max. */
  function nameOf(named: Device): string {
    const isPrivate = (word: string) =>
      (isName(word) && !isTradeWord(word)) || word === foldText(named.serial ?? '');
    return deviceName(named)
      .replace(/\+?\(?(?:\d[ ().-]{0,2}){8,}\d/g, '')
      .split(/\s+/)
      .filter(
        (part) =>
          !hasTelltale(part) && !hasPossessor(part) && !wordsOf(foldText(part)).some(isPrivate),
      )
      .join(' ')
      .trim();
  }

  const modelWords = new Set(wordsOf(foldText(nameOf(device))));
  const isFamiliar = (word: string) =>
    isTradeWord(foldText(word)) || modelWords.has(foldText(word));

  const isSafe = (text: string, mayBeName: (word: string, index: number) => boolean) =>
    !hasTelltale(text) &&
    !hasPossessor(text) &&
    wordsOf(text.replace(MEASURES, '')).every(
      (word, index) =>
        !isName(foldText(word)) &&
        (isFamiliar(word) || !(DIGIT.test(word) || mayBeName(word, index))),
    );

  return {
    nameOf,
    /** The sentences of a note that may be shown, with null for each of the others. */
    sentencesOf: (note: string): (string | null)[] =>
      note
        .split(SENTENCE_ENDS)
        .map((sentence) =>
          isSafe(sentence, (word) => CAPITAL.test(word) || CASELESS.test(word)) ? sentence : null,
        ),
    /** A line of a bill opens with the thing that it is for, in whatever language. */
    itemOf: (description: string): string | null =>
      isSafe(description, (word, index) => index > 0 && CAPITAL.test(word)) ? description : null,
  };
}
