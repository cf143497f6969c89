import { expect, test } from 'vitest';
import { parseCoordinates } from '../../src';
import { inEnglish } from '../support';

test.each([
  '40.7297, -73.9882',
  ' (40.7297,-73.9882)\n',
  '40.7297\t−73.9882',
  '４０.７２９７，-７３.９８８２',
  '40,7297 -73,9882',
  '40,7297, -73,9882',
  '40,7297,-73,9882',
  '40,7297; -73,9882',
  '40.7297° N, 73.9882° W',
  'n40.7297 w73.9882',
  '73.9882W 40.7297N',
  'Lat: 40.7297, Long: -73.9882',
  `40°43'46.9"N 73°59'17.5"W`,
  `40°43'46.9"N73°59'17.5"W`,
  '40º 43′ 46,9″ N, 73º 59′ 17,5″ W',
  `40° 43' 46.9" -73° 59' 17.5"`,
  'N 40 43.782 W 73 59.292',
  'https://www.google.com/maps/@40.7297,-73.9882,17z',
  'https://www.google.com/maps/place/Shop/@40.7,-74.1,12z/data=!3m1!8m2!3d40.7297!4d-73.9882',
  'google.com/maps/search/?api=1&query=40.7297%2C-73.9882',
  'Our shop https://maps.apple.com/?ll=40.7297,-73.9882&q=Shop',
  'https://www.openstreetmap.org/?mlat=40.7297&mlon=-73.9882#map=12/40.7/-74.1',
  'https://www.openstreetmap.org/#map=18/40.7297/-73.9882',
  'geo:0,0?q=40.7297,-73.9882',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual({
    ok: true,
    value: { lat: expect.closeTo(40.7297, 4), lng: expect.closeTo(-73.9882, 4) },
  });
});

test.each(['52,52,13,405', '52.52 13.405', `52°31'12" 13°24'18"`])('reads %s unsigned', (text) => {
  expect(parseCoordinates(text)).toMatchObject({
    value: { lat: expect.closeTo(52.52, 4), lng: expect.closeTo(13.405, 4) },
  });
});

test.each([
  ['', /latitude and a longitude/],
  ['52,5200', /latitude and a longitude/],
  ['82 E 10th St', /latitude and a longitude/],
  ['40.7 N, 73.9 S', /latitude and a longitude/],
  ['40.7 N, -73.9 W', /latitude and a longitude/],
  ['lng: 13.4, lat: 52.5', /latitude and a longitude/],
  [`40°73'N 73°59'W`, /latitude and a longitude/],
  ['40.7, -73.9, 12.5', /latitude and a longitude/],
  ['151.2, -33.8', /Latitude runs/],
  ['40.7, 273.9', /Longitude runs/],
  ['https://maps.app.goo.gl/AbC123', /doesn’t hold coordinates/],
  ['geo:0,0?q=Main+Street', /doesn’t hold coordinates/],
])('says why it cannot read "%s"', (text, problem) => {
  expect(inEnglish(parseCoordinates(text).problem)).toMatch(problem);
});
