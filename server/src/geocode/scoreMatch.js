import { getDistance } from './distance.js';
import { createLocalityKey, splitWords } from './searchKeys.js';

// Scores are on the scale of log10(population): one point outweighs ten times the inhabitants.
const KIND_SCORES = { exact: 0, completion: -3, correction: -3.2 };
const TERM_SCORES = {
  alternateName: -0.6,
  obscureAlternateName: -0.9,
  district: -0.7,
  partOfField: -2,
  inSiteName: 1,
  besideHouseNumber: -1.5,
  finalField: 1,
  countryHint: 1,
  region: 3,
  postcode: 6,
  postcodeGroup: 3.5,
  contradictedByPostcode: -0.7,
};
// A name with other words around it ("Berlin Hauptbahnhof") needs this population or other evidence.
const LARGE_TOWN_POPULATION = 15_000;
export const CITY_POPULATION = 100_000;
// A site that is named after a smaller locality is more often named after something else.
const MIN_SITE_TOWN_POPULATION = 2000;
const POSTCODE_TOLERANCE_M = 5000;

export const getMagnitude = ({ population }) => Math.log10(Math.max(population, 300));

export const doSpansOverlap = (first, second) => first.tokens.some((token) => second.tokens.includes(token));

/** Compares the locality with the typed postcodes. A postcode's group counts only when the code is unknown. */
function comparePostcodes(locality, postcodes) {
  const domestic = postcodes.filter(({ country }) => country === locality.country);
  const known = domestic.filter(({ precision }) => precision !== 'group');
  const groups = domestic.filter(
    ({ typed, precision }) => precision === 'group' && !known.some((postcode) => postcode.typed === typed),
  );
  const isNear = (area) =>
    getDistance(area, locality) <= area.radius_m + locality.radius_m + POSTCODE_TOLERANCE_M;
  const postcode = known.find(isNear);
  const isInGroup = !postcode && groups.some(isNear);
  return {
    postcode,
    isInGroup,
    isContradicted: !postcode && !isInGroup && domestic.some(({ typed }) => !typed.isAmbiguous),
  };
}

function isRegionNamed({ locality, span }, spans) {
  const otherSpans = spans.filter((other) => !doSpansOverlap(span, other));
  if (!locality.region || otherSpans.length === 0) return false;
  const regionKey = createLocalityKey(splitWords(locality.region));
  return otherSpans.some(({ keys }) => keys.includes(regionKey));
}

/** "Porto" is the city unless it is part of a site's name. "Zona Industriale" and "Nord" could be anywhere. */
function isGenericNamePlausible({ locality, span, kind }, { fields }) {
  if (kind === 'completion') return fields.length === 1;
  const isCity = locality.is_primary && !locality.town && locality.population >= CITY_POPULATION;
  return kind === 'exact' && isCity && (span.isWhole || (span.isAtEdge && span.field.hasStreetWord));
}

function isPlausibleAlone({ locality, span, kind }, { fields }) {
  const { field } = span;
  const isLarge = locality.population >= LARGE_TOWN_POPULATION;
  if (span.isWhole) return isLarge || !field.isStreet || !(field.before || field.after);
  if (kind !== 'exact') return false;
  const isDistinctive =
    locality.population >= CITY_POPULATION || (isLarge && locality.is_primary && span.keys[0].length > 3);
  if (span.isSiteTown && locality.is_primary && locality.population >= MIN_SITE_TOWN_POPULATION) return true;
  if (span.isInSiteName && isDistinctive) return true;
  if (!span.isFinal) return false;
  // After a street, the next words are a town even with an unknown addition: "Storkow (Mark)".
  const followsStreet =
    !field.isStreet && fields.slice(0, fields.indexOf(field)).some(({ isStreet }) => isStreet);
  if (followsStreet && span.startsField && locality.is_primary && span.keys[0].length > 3) return true;
  return span.isAtEdge && isDistinctive;
}

/**
 * Weighs a name match against the rest of the query.
 * @param {import('./gazetteerQueries.js').NameMatch} match
 * @returns the match with `score`, `isPlausible` and the typed `postcode` that lies at the locality, if any
 */
export function scoreMatch(match, { query, spans, postcodes }) {
  const { locality, span, kind } = match;
  const { postcode, isInGroup, isContradicted } = comparePostcodes(locality, postcodes);
  const terms = {
    alternateName: !locality.is_primary,
    obscureAlternateName: !locality.is_primary && locality.population < CITY_POPULATION,
    district: locality.town,
    partOfField: !span.isWhole,
    inSiteName: !span.isWhole && span.isInSiteName,
    besideHouseNumber: span.field.isStreet && !span.field.hasStreetWord,
    finalField: span.isFinal,
    countryHint: query.countryHints.has(locality.country),
    region: isRegionNamed(match, spans),
    postcode,
    postcodeGroup: isInGroup,
    contradictedByPostcode: isContradicted,
  };
  const termScores = Object.keys(terms).map((term) => (terms[term] ? TERM_SCORES[term] : 0));
  const score = termScores.reduce((sum, value) => sum + value, getMagnitude(locality) + KIND_SCORES[kind]);
  const isCorroborated = span.isAtEdge && (postcode || isInGroup || terms.region);
  const isContradictedGuess =
    isContradicted && (kind !== 'exact' || (!span.isWhole && locality.population < CITY_POPULATION));
  const isConvincing = (span.isGeneric ? isGenericNamePlausible : isPlausibleAlone)(match, query);
  const isPlausible = !span.isBeforeAddress && !isContradictedGuess && (isCorroborated || isConvincing);
  return { ...match, score, postcode, isPlausible: Boolean(isPlausible) };
}
