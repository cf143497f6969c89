// Takes from Node what the phones' engine lacks, going by doc/IntlAPIs.md, doc/Features.md and the
// built-in names of Hermes 250829098.0.17. Expo and the app then add their own polyfills.

function remove(owner: object, names: string[]) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}

function keepOnly(owner: object, kept: string[]) {
  const others = Object.getOwnPropertyNames(owner).filter((name) => !kept.includes(name));
  remove(owner, others);
}

/** Hermes takes these options on one platform or both, and then ignores or mishandles them. */
const refusing = <Format extends new (...args: never[]) => object>(
  format: Format,
  unsupported: string[],
) => {
  const create = (args: unknown[]): object => {
    const option = Object.keys(args[1] ?? {}).find((name) => unsupported.includes(name));
    if (option) throw new RangeError(`Hermes has no ${option} in Intl.${format.name}.`);
    return Reflect.construct(format, args);
  };
  return new Proxy(format, {
    construct: (_, args) => create(args),
    apply: (_, __, args) => create(args),
  });
};

const FORMATTING = ['constructor', 'format', 'resolvedOptions'];

keepOnly(Intl, ['Collator', 'NumberFormat', 'DateTimeFormat', 'getCanonicalLocales']);
keepOnly(Intl.NumberFormat.prototype, FORMATTING);
keepOnly(Intl.DateTimeFormat.prototype, [...FORMATTING, 'formatToParts']);
Intl.NumberFormat = refusing(Intl.NumberFormat, [
  'notation',
  'compactDisplay',
  'signDisplay',
  'unit',
]);
Intl.DateTimeFormat = refusing(Intl.DateTimeFormat, [
  'numberingSystem',
  'formatMatcher',
  'dayPeriod',
  'fractionalSecondDigits',
]);

remove(globalThis, ['Atomics', 'FinalizationRegistry', 'Iterator', 'Temporal']);
remove(Array, ['fromAsync']);
remove(Array.prototype, ['toSorted']);
remove(ArrayBuffer.prototype, ['resize', 'transfer']);
remove(Map, ['groupBy']);
remove(Object, ['groupBy']);
