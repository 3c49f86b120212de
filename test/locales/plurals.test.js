const enginePluralRules = Intl.PluralRules;
let i18n;

beforeAll(() => {
  // Hermes has no Intl.PluralRules, so i18n.js must load without it. A static import would run too early.
  delete Intl.PluralRules;
  i18n = require('../../app/locales/i18n.js').default;
});

afterAll(() => {
  Intl.PluralRules = enginePluralRules;
});

test.each([
  ['pl', 0, '0 pojazdów'],
  ['pl', 1, '1 pojazd'],
  ['pl', 2, '2 pojazdy'],
  ['pl', 5, '5 pojazdów'],
  ['pl', 12, '12 pojazdów'],
  ['pl', 22, '22 pojazdy'],
  ['cs', 0, '0 vozidel'],
  ['cs', 1, '1 vozidlo'],
  ['cs', 4, '4 vozidla'],
  ['cs', 5, '5 vozidel'],
  ['cs', 22, '22 vozidel'],
  ['ro', 0, '0 vehicule'],
  ['ro', 1, '1 vehicul'],
  ['ro', 19, '19 vehicule'],
  ['ro', 20, '20 de vehicule'],
  ['ro', 101, '101 vehicule'],
])("without the engine's plural rules, %s words a count of %i as %p", (language, count, expectedText) => {
  expect(i18n.t('vehicles.count', { lng: language, count })).toBe(expectedText);
});
