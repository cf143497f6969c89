import { extent, greatest, group } from 'd3-array';
import { countyPath, readAreaNames, regionPath, type SourceTown } from './geonames';
import { japaneseNames } from './japanese';
import { distinctNames, titleRemover, withoutUmlauts } from './names';
import { readModule, roundDegrees, type Row } from './read';

/** Postal abbreviations, by country. */
export const ABBREVIATED: Record<string, Record<string, string>> = {
  AU: {
    ACT: 'Australian Capital Territory',
    NSW: 'New South Wales',
    NT: 'Northern Territory',
    QLD: 'Queensland',
    SA: 'South Australia',
    TAS: 'Tasmania',
    VIC: 'Victoria',
    WA: 'Western Australia',
  },
  CA: {
    AB: 'Alberta',
    BC: 'British Columbia',
    MB: 'Manitoba',
    NB: 'New Brunswick',
    NL: 'Newfoundland and Labrador',
    NS: 'Nova Scotia',
    NT: 'Northwest Territories',
    NU: 'Nunavut',
    ON: 'Ontario',
    PE: 'Prince Edward Island',
    QC: 'Quebec',
    SK: 'Saskatchewan',
    YT: 'Yukon',
  },
};

interface IsoRegion {
  /** GeoNames' code. */
  admin?: string;
  iso?: string;
  names: Record<string, string | undefined>;
}

type IsoCountries = Record<string, { regions: IsoRegion[] } | undefined>;

const isAbbreviation = (code: string | undefined) => /^[A-Z]{2,4}$/.test(code ?? '');

/** One row for each area that has towns, with each of its names both with and without a title. */
function areaRows(
  towns: Map<string, SourceTown[]>,
  namesOf: (path: string) => (string | undefined)[],
) {
  const areas = [...towns].flatMap(([path, own]) => {
    const [name, ...others] = namesOf(path);
    return name ? { path, own, name, others: others.filter((one) => typeof one === 'string') } : [];
  });
  return [...group(areas, ({ path }) => path.slice(0, 2))].flatMap(([country, all]) => {
    const untitled = titleRemover(all.map(({ name, others }) => [name, ...others]));
    return all.map(({ path, own, name, others }): Row => {
      const [south = 0, north = 0] = extent(own, ({ lat }) => roundDegrees(lat));
      const [west = 0, east = 0] = extent(own, ({ lng }) => roundDegrees(lng));
      const largest = greatest(own, ({ population }) => population)?.id ?? 0;
      const spellings = [name, ...others].flatMap((one) => [
        untitled(one),
        withoutUmlauts(one),
        one,
      ]);
      return [
        country,
        path.slice(3),
        largest,
        south,
        west,
        north,
        east,
        ...distinctNames(name, spellings),
      ];
    });
  });
}

/** Regions, then counties. */
export function regionRows(modules: string, towns: SourceTown[]): Row[] {
  const [regions, counties] = [readAreaNames(modules, 1), readAreaNames(modules, 2)];
  const isoCountries = readModule(modules, 'iso3166-2-db/data/iso3166-2.json') as IsoCountries;
  const inJapanese = japaneseNames(modules);

  function regionNames(path: string) {
    const [country = '', code] = path.split('.');
    const name = regions.get(path);
    const { iso, names = {} } =
      isoCountries[country]?.regions.find(({ admin }) => admin === code) ?? {};
    const { language } = new Intl.Locale('und', { region: country }).maximize();
    const postal = Object.entries(ABBREVIATED[country] ?? {}).find(([, full]) => full === name);
    const abbreviations = [postal?.[0], iso, code].filter(isAbbreviation);
    return [name, ...abbreviations, ...inJapanese(path), names[language], names.geonames, names.en];
  }

  function countyNames(path: string) {
    const [country = '', region = '', code] = path.split('.');
    const name = counties.get(path);
    return [
      name,
      ...[code].filter(isAbbreviation),
      ...inJapanese(`${country}.${region}`, name ?? ''),
    ];
  }

  return [
    ...areaRows(group(towns, regionPath), regionNames),
    ...areaRows(group(towns, countyPath), countyNames),
  ];
}
