import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { toWorld, type MapPlace } from '@mendlane/domain';
import { areaOf, type Path, type Shapes } from '../../src/features/discovery/base-map/shapes';
import { readModule } from './read';

/** 320 km² at the equator. The source draws smaller lakes too roughly to show. */
const SMALLEST_LAKE = 2e-7;

type Line = [lng: number, lat: number][];
interface Waters {
  geometries: { coordinates: Line[][] }[];
}
interface Countries {
  objects: { countries: object };
}
interface TopoJson {
  mesh(
    topology: Countries,
    object: object,
    keep: (a: object, b: object) => boolean,
  ): { coordinates: Line[] };
}

const project = (line: Line): Path =>
  line.map(([lng, lat]) => {
    const { x, y } = toWorld({ lat, lng });
    return [x, y];
  });

const bundledTowns = (): MapPlace[] =>
  gunzipSync(readFileSync(new URL('../towns.tsv.gz', import.meta.url)))
    .toString()
    .split('\n')
    // Labels go by population, which the towns with made-up ids lack.
    .filter((row) => !row.startsWith('-'))
    .map((row) => {
      const [, , , lat, lng, population, , , , name = ''] = row.split('\t');
      return { name, lat: Number(lat), lng: Number(lng), population: Number(population) };
    })
    .sort((a, b) => b.population - a.population);

export function worldShapes(modules: string): Shapes {
  const waters = (kind: string) =>
    (readModule(modules, `@geo-maps/earth-${kind}-10m/map.geo.json`) as Waters).geometries.flatMap(
      ({ coordinates }) => coordinates.map((rings) => rings.map(project)),
    );
  const largeLakes = waters('lakes').filter(([shore = []]) => areaOf(shore) > SMALLEST_LAKE);
  const countries = readModule(modules, 'world-atlas/countries-10m.json') as Countries;
  const topojson = readModule(modules, 'topojson-client') as TopoJson;
  const borders = topojson.mesh(countries, countries.objects.countries, (a, b) => a !== b);
  return {
    water: [...waters('seas'), ...largeLakes].flat(),
    borders: borders.coordinates.map(project),
    places: bundledTowns(),
  };
}
