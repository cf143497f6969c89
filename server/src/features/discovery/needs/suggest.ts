import {
  brandsAgree,
  chooseLanguage,
  DEVICE_KINDS,
  LANGUAGES,
  SERVICES,
  type DeviceKind,
  type Language,
  type Need,
  type SuggestedNeed,
  type SuggestionQuery,
} from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { kindNames, serviceNames } from '../../../i18n';
import { findModels, type ListedModel } from './queries';
import {
  isBrand,
  keysIn,
  valueFinder,
  splitterAtNames,
  partOf,
  withTypedBrand,
  wordsOf,
  type Naming,
} from './words';

const MOST_NEEDS = 5;
const SERVICES_OF_A_MODEL = 2;

const isParticular = (value: string) => value !== 'other';

/** Every language's names count, but only the reader's own before they are typed in full. */
function readersIn(own: Language) {
  const names = (namesIn: (language: Language) => string[]) =>
    LANGUAGES.flatMap((language) =>
      namesIn(language).map((name) => ({ name, byStart: language === own })),
    );
  const services = valueFinder(SERVICES.filter(isParticular), (service) =>
    names((language) => serviceNames(language, service)),
  );
  const kinds = valueFinder(DEVICE_KINDS.filter(isParticular), (kind) =>
    names((language) => kindNames(language, kind)),
  );
  return { services, kinds };
}
type Readers = ReturnType<typeof readersIn>;

const READERS = Object.fromEntries(LANGUAGES.map((code) => [code, readersIn(code)])) as Record<
  Language,
  Readers
>;

const splitAtNames = splitterAtNames(
  LANGUAGES.flatMap((language) => [
    ...SERVICES.filter(isParticular).flatMap((service) => serviceNames(language, service)),
    ...DEVICE_KINDS.filter(isParticular).flatMap((kind) => kindNames(language, kind)),
  ]),
);

/** `kind.rest` is what names neither a service nor a kind. */
async function modelsLike(db: Db, words: string[], kind: Naming<DeviceKind>) {
  const brand = words.find(isBrand) ?? '';
  // A list may leave the brand out, so it is looked for only when nothing else was typed.
  const sought = [kind.rest.filter((word) => word !== brand), kind.rest, words];
  const models = await findModels(db, {
    keys: keysIn(words),
    // These words hold only letters and digits, so none can be read as a wildcard.
    patterns: (sought.find(({ length }) => length > 0) ?? []).map((word) => `%${word}%`),
    kind: kind.values[0] ?? null,
    kindPattern: `%${kind.used[0] ?? ''}%`,
  });
  const isSame = (a: ListedModel, b: ListedModel) =>
    a.modelKey === b.modelKey && a.kind === b.kind && brandsAgree(a.brandKey, b.brandKey);
  const hasTypedBrand = ({ brandKey }: ListedModel) => Number(brandKey === brand);
  return models
    .filter(({ brandKey }) => brandsAgree(brandKey, brand))
    .sort((a, b) => (brand ? hasTypedBrand(b) - hasTypedBrand(a) : 0))
    .filter((model, at, all) => all.findIndex((other) => isSame(model, other)) === at);
}

/** What the words say if they mean this model. */
function readAs(listed: ListedModel, words: string[], readers: Readers) {
  const { kind, model } = listed;
  const isPart = partOf(listed);
  const isWhole =
    keysIn(words).includes(listed.modelKey) ||
    wordsOf(model).every(
      (word) => words.includes(word) || (isBrand(word) && /\D/.test(listed.modelKey)),
    );
  const others = words.filter((word) => !isPart(word));
  const service = readers.services(others, isWhole ? 1 : undefined);
  const unread = service.rest.filter((word) => !readers.kinds([word]).values.includes(kind)).length;

  const priced = SERVICES.filter((one) => isWhole && listed.services.includes(one));
  const services =
    service.values.length > 0
      ? service.values
      : [undefined, ...priced.slice(0, SERVICES_OF_A_MODEL)];
  const named = withTypedBrand(listed, words);
  return {
    needs: services.map((one): Need => ({ kind, model: named, service: one })),
    unread,
    isWhole,
    isClear: isWhole && unread === 0 && service.values.length <= 1,
  };
}

/** The models of shops' price lists and the services that typed text names, in any order. */
export async function suggestNeeds(db: Db, query: SuggestionQuery): Promise<SuggestedNeed[]> {
  const words = splitAtNames(wordsOf(query.q));
  if (words.join('').length < 2) return [];
  const readers = READERS[chooseLanguage([query.language])];
  const service = readers.services(words);
  const kind = readers.kinds(service.rest);

  const readings = (await modelsLike(db, words, kind))
    .map((model) => readAs(model, words, readers))
    .filter(({ isWhole, unread }) => isWhole || unread === 0);
  const leastUnread = Math.min(...readings.map(({ unread }) => unread));
  const best = readings.filter(({ unread }) => unread === leastUnread);
  const ofModels = best.flatMap(({ needs }) => needs);
  const ofAnyModel: Need[] =
    service.values.length > 0
      ? service.values.map((one) => ({ kind: kind.values[0], service: one }))
      : kind.values.map((one) => ({ kind: one }));

  const namesNoModel = kind.rest.length === 0;
  const needs = namesNoModel
    ? [...ofAnyModel, ...ofModels]
    : [...ofModels, ...(leastUnread > 0 ? ofAnyModel : [])];
  const isClear = namesNoModel ? ofAnyModel.length === 1 : best[0]?.isClear;
  return needs
    .slice(0, MOST_NEEDS)
    .map((need, at) => (at === 0 && isClear ? { ...need, clearlyBest: true } : need));
}
