import { hasDigit, keyOf } from '../fold';
import type { Postcode, Town } from '../known';
import { writesCodeFirst } from '../postcode-formats';
import { agrees, liesInTown } from './agreement';
import { countOpen, edgesOf, standsApart, type Edges } from './edges';
import { isAbbreviation, type Mention } from './mentions';
import { statedPostcode } from './postcode-mentions';
import {
  covers,
  isBreak,
  isOutward,
  lengthOf,
  overlaps,
  wordAfter,
  type Phrase,
  type Span,
  type Text,
} from './text';

/** A number is less often a postcode by chance than a word is a name. */
const NAMES_PER_CODE = 1.5;
const UNKNOWN_CODE_SHARE = 0.5;
/** From this size, the codes that carry a city's name reach well beyond its people. */
const SPRAWLING = 100_000;
const CLOSED: Edges = { startsOpen: false, endsOpen: false };

/** One way to understand the text: it is about one mention, and others say where that is. */
export interface Reading extends Edges {
  subject: Mention;
  /** The mentions that agree with the subject. */
  qualifiers: Mention[];
  /** The most exact position that they give. */
  place: Town | Postcode;
  /** How much of the text they explain, counted in names. */
  explained: number;
  /** The positions of the words that they leave over. */
  leftOver: number[];
  /** The text also names somewhere that the subject is not. */
  contradicted: boolean;
  /** The subject stands where its country writes the town, next to the postcode. */
  besideCode: boolean;
}

/** Each word's share of the longest name that it could be in, so that a name counts once. */
function sharesOf(text: Text, mentions: Mention[]): number[] {
  const likely = mentions.filter((one) => one.match === 'exact' || isBreak(wordAfter(text, one)));
  return text.words.map(({ folded }, at) => {
    const lengths = likely.filter(({ start, end }) => start <= at && at < end).map(lengthOf);
    return (hasDigit(folded) ? NAMES_PER_CODE : 1) / Math.max(1, ...lengths);
  });
}

const isCode = ({ place, key }: Mention) => place.kind === 'postcode' && hasDigit(key);

const surestFirst = (a: Mention, b: Mention) =>
  lengthOf(b) - lengthOf(a) ||
  Number(b.match === 'exact') - Number(a.match === 'exact') ||
  b.start - a.start;

function qualifiersOf(text: Text, subject: Mention, others: Mention[], fixed: Span[]): Mention[] {
  // Many counties share a name with a district, as in "Shibuya, Tokyo".
  const isInPlace = (other: Mention) =>
    other.place.kind !== 'area' || !other.place.county || isOutward(other, subject);
  const agreeing = others.filter((other) => agrees(subject.place, other.place) && isInPlace(other));
  let chosen: Mention[] = [];
  for (const other of agreeing.sort(surestFirst)) {
    if (!chosen.some((one) => overlaps(one, other))) chosen.push(other);
  }
  // "Colorado" says nothing in "Colorado Ave", and a name that leant on it is then open in turn.
  for (let before = Infinity; chosen.length < before;) {
    const explained = [...fixed, ...chosen];
    before = chosen.length;
    chosen = chosen.filter((one) => standsApart(text, one, subject.place.country, explained));
  }
  return chosen;
}

/** A name on the door's side of a town may be a street or district that has a namesake elsewhere. */
function couldContradict(other: Mention, subject: Mention, hasCode: boolean): boolean {
  if (other.match !== 'exact') return false;
  const compatriot = other.place.country === subject.place.country;
  if (other.place.kind === 'postcode') return compatriot && isCode(other) && !hasCode;
  if (subject.place.kind === 'postcode') return compatriot && !agrees(other.place, subject.place);
  return isOutward(other, subject);
}

/** A rural code's centre may be far from the town that is named, which is then the better guess. */
function placeOf({ place }: Mention, qualifiers: Mention[]) {
  if (place.kind !== 'town') return place.kind === 'area' ? place.largestTown : place;
  const code = qualifiers.find(isCode)?.place;
  if (code?.kind !== 'postcode' || code.rough) return place;
  const isSuburb = place.population >= SPRAWLING && keyOf(code.name) === keyOf(place.name);
  return liesInTown(code, place) || isSuburb ? code : place;
}

const openEdgesAllowed = ({ place, match }: Mention) =>
  place.kind === 'town' && match === 'exact' ? 1 : 0;

function couldBeSubject(mention: Mention, mentions: Mention[]): boolean {
  const { place, key, start, end } = mention;
  if (place.kind !== 'area') return place.kind === 'town' || isCode(mention);
  // "São Paulo" means the city rather than the state around it.
  const holdsNamesake = (other: Mention) =>
    other.start === start &&
    other.end === end &&
    other.match === 'exact' &&
    other.place.kind === 'town' &&
    agrees(other.place, place);
  return !!place.largestTown && !isAbbreviation(key) && !mentions.some(holdsNamesake);
}

/** Every way to understand the text that its mentions allow. */
export function readingsOf(text: Text, mentions: Mention[]): Reading[] {
  const shares = sharesOf(text, mentions);
  const shareOf = (spans: Span[]) =>
    shares.reduce((sum, share, at) => (covers(spans, at) ? sum + share : sum), 0);
  const countries = new Set(mentions.map(({ place }) => place.country));
  const statedIn = new Map([...countries].map((one) => [one, statedPostcode(text, one)]));

  function read(subject: Mention): Reading | undefined {
    const { country, kind } = subject.place;
    const others = mentions.filter((other) => !overlaps(other, subject));
    const stated = statedIn.get(country);
    const isKnown = (code: Phrase) =>
      mentions.some((one) => isCode(one) && one.place.country === country && overlaps(one, code));
    const unknownCode = stated && !isKnown(stated) && !overlaps(stated, subject) ? [stated] : [];

    const qualifiers = qualifiersOf(text, subject, others, [subject, ...(stated ? [stated] : [])]);
    const known = [subject, ...qualifiers];
    const spans = [...known, ...unknownCode];
    const place = placeOf(subject, qualifiers);
    const edges = kind === 'postcode' ? CLOSED : edgesOf(text, subject, spans);
    const isInsideStreet =
      kind === 'postcode'
        ? !standsApart(text, subject, country, spans)
        : countOpen(edges) > openEdgesAllowed(subject);
    if (!place || isInsideStreet) return undefined;

    const hasCode = known.some(isCode);
    const contradicts = (other: Mention) =>
      !spans.some((span) => overlaps(span, other)) &&
      couldContradict(other, subject, hasCode) &&
      standsApart(text, other, country, spans);
    return {
      ...edges,
      subject,
      qualifiers,
      place,
      explained: shareOf(known) + shareOf(unknownCode) * UNKNOWN_CODE_SHARE,
      leftOver: [...shares.keys()].filter((at) => !covers(spans, at)),
      contradicted: others.some(contradicts),
      besideCode: writesCodeFirst(country)
        ? stated?.end === subject.start
        : stated?.start === subject.end,
    };
  }
  return mentions.flatMap((mention) => (couldBeSubject(mention, mentions) && read(mention)) || []);
}
