import { createTextSearch } from '../../app/domain/textSearch.js';

const searchNames = createTextSearch(
  ['Köln Umweltzone', 'Saint-Étienne ZFE', 'Gießen', 'Łódź'],
  (name) => name,
);

test.each([
  ['koln', 'Köln Umweltzone'],
  ['KOELN', 'Köln Umweltzone'],
  ['umwelt köl', 'Köln Umweltzone'],
  ['saint etienne', 'Saint-Étienne ZFE'],
  ['giessen', 'Gießen'],
  ['lodz', 'Łódź'],
])('%j finds %j', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('a query must start a word', () => {
  expect(searchNames('zone')).toEqual([]);
});

test('a blank query finds everything', () => {
  expect(searchNames(' ')).toHaveLength(4);
});
