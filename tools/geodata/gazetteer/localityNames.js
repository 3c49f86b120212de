import {
  CONNECTORS,
  createCompactKey,
  createLocalityKey,
  createTypoKey,
  splitWords,
} from '../../../server/src/geocode/searchKeys.js';
import { parseArrondissement } from './localityRadii.js';

const MIN_TYPO_POPULATION = 5000;
// Foreign names of smaller towns match exactly, but are not completed or corrected.
const MIN_FOREIGN_NAME_POPULATION = 100_000;
// GeoNames writes machine transliterations in lower case and airport codes in upper case.
const LATIN_NAME_PATTERN = /^(?=.*\p{Lu})(?=.*\p{Ll})[\p{Script=Latin}\P{L}]+$/u;
const GREEK_OR_CYRILLIC_PATTERN = /^[\p{Script=Greek}\p{Script=Cyrillic}\P{L}]+$/u;
const NON_LATIN_COUNTRIES = new Set(['BA', 'BG', 'BY', 'CY', 'GR', 'MD', 'ME', 'MK', 'RS', 'UA']);

function isUsefulName(name, locality) {
  if (LATIN_NAME_PATTERN.test(name)) return true;
  const isWidelyNamed =
    NON_LATIN_COUNTRIES.has(locality.country) || locality.population >= MIN_FOREIGN_NAME_POPULATION;
  return isWidelyNamed && GREEK_OR_CYRILLIC_PATTERN.test(name);
}

/** Short forms that people write: "Halle" for "Halle (Saale)", "Freiburg" for "Freiburg im Breisgau". */
function getShortNames(locality) {
  const arrondissement = parseArrondissement(locality);
  if (arrondissement) return [`${arrondissement.city} ${arrondissement.number}`];
  const words = splitWords(locality.name);
  const connectorIndex = words.findIndex((word, index) => index > 0 && CONNECTORS.has(word));
  const shortNames = [
    ...locality.name.replace(/\(.*/, '').split('/'),
    words.slice(0, Math.max(connectorIndex, 0)).join(' '),
  ];
  // "Hamburg-Nord" is also written "Nord, Hamburg"; the query then names the town separately.
  if (locality.isDistrict && locality.parent)
    shortNames.push(locality.name.replace(`${locality.parent.name}-`, ''));
  return shortNames.filter((name) => name.length > 3);
}

function createKeys(name) {
  const words = splitWords(name);
  return [createLocalityKey(words), createCompactKey(words)];
}

/** Rows of the locality_names table for one locality. */
export function createNameRows(locality) {
  const primaryKeys = new Set(createKeys(locality.name));
  const otherNames = locality.alternateNames.filter((name) => isUsefulName(name, locality));
  const searchKeys = new Set([
    ...primaryKeys,
    ...[...otherNames, ...getShortNames(locality)].flatMap(createKeys),
  ]);
  return [...searchKeys]
    .filter((searchKey) => searchKey.length > (primaryKeys.has(searchKey) ? 1 : 2))
    .map((searchKey) => {
      const isPrimary = primaryKeys.has(searchKey);
      const isWellKnown =
        isPrimary || (!locality.isDistrict && locality.population >= MIN_FOREIGN_NAME_POPULATION);
      return {
        locality_id: locality.id,
        search_key: searchKey,
        typo_key: isWellKnown && locality.population >= MIN_TYPO_POPULATION ? createTypoKey(searchKey) : null,
        is_primary: isPrimary,
        completion_rank: isWellKnown ? Math.round(locality.population / (isPrimary ? 1 : 10)) : null,
      };
    });
}
