import { expect, test } from 'vitest';
import { breakingChanges } from './support/api-changes';
import { RELEASES } from './support/releases';

const { openapi } = RELEASES[0];
const booking = (api) => api.paths['/repairs'].post.requestBody.content['application/json'].schema;
const repair = (api) => api.components.schemas.Repair;

function breaksAfter(change: (api: any) => unknown) {
  const changed = structuredClone(openapi);
  change(changed);
  return breakingChanges(openapi, changed);
}

test.each([
  ['gone: GET /towns', (api) => delete api.paths['/towns']],
  ['gone: GET /records.query.q', (api) => (api.paths['/records'].get.parameters = [])],
  ['gone: POST /repairs 201 application/json.issue', (api) => delete repair(api).properties.issue],
  [
    'gone: POST /repairs 201 application/json.status=submitted',
    (api) => repair(api).properties.status.enum.shift(),
  ],
  [
    'required: POST /repairs body application/json.photoPaths',
    (api) => booking(api).required.push('photoPaths'),
  ],
])('the comparison finds “%s”', (finding, change) => {
  expect(breaksAfter(change)).toContain(finding);
});

test('answers may grow, and requests may take more', () => {
  const grow = (api) => {
    repair(api).properties.taxMinor = { type: 'integer' };
    repair(api).required.push('taxMinor');
    booking(api).properties.service = { type: 'string' };
  };
  expect(breaksAfter(grow)).toEqual([]);
});
