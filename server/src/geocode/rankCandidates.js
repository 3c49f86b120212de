import { getDistance } from './distance.js';
import { createLocalityKey, splitWords } from './searchKeys.js';

// Scores are on the scale of log10(population): one point outweighs ten times the inhabitants.
const KIND_SCORES = { exact: 0, completion: -3, correction: -3.2 };
const SCORES = {
  alternateName: -0.6,
  district: -0.7,
  partOfField: -2,
  besideHouseNumber: -1.5,
  finalField: 1,
  countryHint: 1,
  region: 3,
  postcode: 6,
  postcodeGroup: 3.5,
  insideNamedTown: 0.5,
  postcodeAlone: 5,
};
// A name with other words around it ("Berlin Hauptbahnhof") needs this population or other evidence.
const MIN_PARTIAL_MATCH_POPULATION = 15_000;
const POSTCODE_TOLERANCE_M = 5000;
const NEIGHBOUR_TOLERANCE_M = 10_000;
const MAX_SCORE_GAP = 3.5;

const getMagnitude = ({ population }) => Math.log10(Math.max(population, 300));
const doSpansOverlap = (first, second) => first.tokens.some((token) => second.tokens.includes(token));

/** The typed postcode that lies at the locality; failing that, a postcode group that does. */
function findAgreeingPostcode(locality, postcodes) {
  const agreeing = postcodes.filter(
    (postcode) =>
      postcode.country === locality.country &&
      getDistance(postcode, locality) <= postcode.radius_m + locality.radius_m + POSTCODE_TOLERANCE_M,
  );
  return agreeing.find(({ precision }) => precision !== 'group') ?? agreeing[0];
}

function isRegionNamed({ locality, span }, spans) {
  const otherSpans = spans.filter((other) => !doSpansOverlap(span, other));
  if (!locality.region || otherSpans.length === 0) return false;
  const regionKey = createLocalityKey(splitWords(locality.region));
  return otherSpans.some(({ keys }) => keys.includes(regionKey));
}

function isPlausibleAlone({ locality, span, kind }) {
  if (span.isBeforeAddress) return false;
  const isLarge = locality.population >= MIN_PARTIAL_MATCH_POPULATION;
  if (span.isWhole) return !span.field.isStreet || isLarge || (!span.field.after && !span.field.before);
  const isNotable = isLarge && (locality.is_primary || locality.population >= 100_000);
  return kind === 'exact' && span.isFinal && span.isAtEdge && isNotable;
}

function scoreMatch(match, { spans, postcodes, countryHints }) {
  const { locality, span, kind } = match;
  const postcode = findAgreeingPostcode(locality, postcodes);
  const hasRegion = isRegionNamed(match, spans);
  const hasPostcode = Boolean(postcode) && !span.isBeforeAddress;
  const terms = {
    alternateName: !locality.is_primary,
    district: locality.town,
    partOfField: !span.isWhole,
    besideHouseNumber: span.field.isStreet && !span.field.hasStreetWord,
    finalField: span.isFinal,
    countryHint: countryHints.has(locality.country),
    region: hasRegion,
    postcode: hasPostcode && postcode.precision !== 'group',
    postcodeGroup: hasPostcode && postcode.precision === 'group',
  };
  const score = Object.keys(terms).reduce(
    (sum, term) => sum + (terms[term] ? SCORES[term] : 0),
    getMagnitude(locality) + KIND_SCORES[kind],
  );
  const isPlausible = isPlausibleAlone(match) || ((hasPostcode || hasRegion) && span.isAtEdge);
  return { ...match, score, isPlausible, postcode: postcode?.precision === 'group' ? undefined : postcode };
}

/** Whether `part` and `town` together explain the text around `part`: "Kreuzberg, Berlin", "Berlin-Mitte". */
function isNamedPartOf(part, town) {
  if (part.kind !== 'exact' || town.kind !== 'exact' || doSpansOverlap(part.span, town.span)) return false;
  if (part.span.isBeforeAddress || (part.span.field.isStreet && !part.span.field.before?.postcode))
    return false;
  const fillsField =
    part.span.isWhole || (part.span.field === town.span.field && part.span.isAtEdge && town.span.isAtEdge);
  // A postcode that contradicts the part outweighs it.
  if (
    !fillsField ||
    part.locality.population >= town.locality.population ||
    (town.postcode && !part.postcode)
  )
    return false;
  return getDistance(part.locality, town.locality) <= town.locality.radius_m + NEIGHBOUR_TOLERANCE_M;
}

function preferNamedParts(candidates) {
  const towns = candidates.filter(({ isPlausible }) => isPlausible);
  return candidates.map((candidate) => {
    const townScores = towns.filter((town) => isNamedPartOf(candidate, town)).map(({ score }) => score);
    if (townScores.length === 0) return candidate;
    const score = Math.max(
      candidate.score,
      Math.max(...townScores) + SCORES.insideNamedTown + getMagnitude(candidate.locality) / 100,
    );
    return { ...candidate, score, isPlausible: true };
  });
}

function scorePostcodes({ postcodes, countryHints }) {
  return postcodes
    .filter(({ precision, typed }) => precision !== 'group' && !typed.isAmbiguous)
    .map((postcode) => {
      const hintScore = countryHints.has(postcode.country) ? SCORES.countryHint : 0;
      return { postcode, score: SCORES.postcodeAlone + getMagnitude(postcode) / 20 + hintScore };
    });
}

/**
 * Ranks readings of the query, best first. Each has a `locality`, a `postcode` or both.
 * @param {import('./gazetteerQueries.js').NameMatch[]} matches
 * @param {{ spans: object[], postcodes: object[], countryHints: Set<string> }} evidence
 */
export function rankCandidates(matches, evidence) {
  const named = preferNamedParts(matches.map((match) => scoreMatch(match, evidence))).filter(
    ({ isPlausible }) => isPlausible,
  );
  const candidates = [...named, ...scorePostcodes(evidence)].sort(
    (first, second) => second.score - first.score,
  );
  return candidates.filter(({ score }) => score >= candidates[0].score - MAX_SCORE_GAP);
}
