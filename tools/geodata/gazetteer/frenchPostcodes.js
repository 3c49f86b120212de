import { findMaximum, getCoveringCircle, groupByKey } from './circles.js';
import { parseArrondissement } from './localityRadii.js';
import { readPackageJson } from './packageFiles.js';

const ARRONDISSEMENT_POSTCODE_BASES = { Paris: 75000, Lyon: 69000, Marseille: 13000 };
// Communes under 500 inhabitants are missing from the gazetteer but share their neighbours' postcode.
const MISSING_COMMUNE_MARGIN_M = 4000;

function createArrondissementPostcodes(localities) {
  return localities.filter(parseArrondissement).flatMap((locality) => {
    const { city, number } = parseArrondissement(locality);
    const code = String(ARRONDISSEMENT_POSTCODE_BASES[city] + number);
    const { lat, lng, radius_m, parent } = locality;
    const postcode = {
      code,
      country: 'FR',
      town: city,
      lat,
      lng,
      radius_m,
      population: parent.population,
      precision: 'postcode',
    };
    // The 16th arrondissement of Paris has two postcodes.
    return code === '75016' ? [postcode, { ...postcode, code: '75116' }] : [postcode];
  });
}

/** French postcodes, from the official list of communes joined to their GeoNames positions. */
export function createFrenchPostcodes(localities) {
  const seats = new Map(localities.filter(({ parts }) => parts).map((town) => [town.municipalityCode, town]));
  const assignments = readPackageJson('@etalab/decoupage-administratif/data/communes.json')
    .filter(({ type }) => type === 'commune-actuelle')
    .flatMap(({ code, codesPostaux = [] }) =>
      codesPostaux.map((postcode) => ({
        postcode,
        town: seats.get(`FR:${code}`),
        isShared: codesPostaux.length > 1,
      })),
    );
  const postcodes = new Map();
  for (const [code, communes] of groupByKey(assignments, ({ postcode }) => postcode)) {
    const towns = communes.map(({ town }) => town).filter(Boolean);
    if (towns.length === 0) continue;
    const { name, population } = findMaximum(towns, (town) => town.population);
    const circle = getCoveringCircle(towns);
    if (towns.length < communes.length) circle.radius_m += MISSING_COMMUNE_MARGIN_M;
    const precision = communes.length === 1 && communes[0].isShared ? 'town' : 'postcode';
    postcodes.set(code, { code, country: 'FR', town: name, population, precision, ...circle });
  }
  for (const postcode of createArrondissementPostcodes(localities)) postcodes.set(postcode.code, postcode);
  return [...postcodes.values()];
}
