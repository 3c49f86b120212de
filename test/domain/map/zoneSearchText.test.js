import { getZoneSearchText } from '../../../app/components/map/bundledLabels.js';
import { createTextSearch } from '../../../app/domain/textSearch.js';
import { buildSquareZone } from './support.js';

const zones = [
  buildSquareZone('Munich', { lat: 48.14, lng: 11.57, sizeDegrees: 0.08 }),
  buildSquareZone('Milan', { lat: 45.46, lng: 9.19, sizeDegrees: 0.04 }),
];

test.each([
  ['München', 'Munich'],
  ['Milano', 'Milan'],
])('the local name %s finds the zone named %s', (query, expectedName) => {
  expect(createTextSearch(zones, getZoneSearchText)(query)).toMatchObject([{ name: expectedName }]);
});
