import { group } from 'd3-array';
import { countyPath, readAreaNames, regionPath, type SourceTown } from './geonames';
import { japaneseNames } from './japanese';
import { distinctNames, shortened, withoutUmlauts } from './names';
import { roundDegrees, type Row } from './read';

const KNOWN_ABROAD_POPULATION = 50_000;
const UNICODE_SCRIPTS: Record<string, string> = {
  Jpan: 'Han',
  Hans: 'Han',
  Hant: 'Han',
  Kore: 'Hangul',
};

function isInLocalScript(name: string, country: string): boolean {
  const { script = 'Latn' } = new Intl.Locale('und', { region: country }).maximize();
  const letter = new RegExp(`\\p{Script=${UNICODE_SCRIPTS[script] ?? script}}`, 'u');
  return script !== 'Latn' && letter.test(name);
}

export function townRows(modules: string, towns: SourceTown[]): Row[] {
  const counties = readAreaNames(modules, 2);
  const inJapanese = japaneseNames(modules);
  const namesakes = group(towns, regionPath, ({ name }) => name);

  return towns.map((town) => {
    const { id, name, country, region, population, timezone } = town;
    const aliases = town.aliases.filter(
      (alias) => population >= KNOWN_ABROAD_POPULATION || isInLocalScript(alias, country),
    );
    const names = distinctNames(name, [
      ...aliases,
      ...inJapanese(regionPath(town), name),
      town.asciiName,
      withoutUmlauts(name),
      shortened(name),
    ]);
    const hasNamesake = namesakes.get(regionPath(town))?.get(name)?.length !== 1;
    const county = (hasNamesake && counties.get(countyPath(town))) || '';
    const position = [town.lat, town.lng].map(roundDegrees);
    const district = Number(town.district);
    return [id, country, region, ...position, population, timezone, district, county, ...names];
  });
}
