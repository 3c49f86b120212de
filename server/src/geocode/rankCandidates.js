import { getDistance } from './distance.js';
import { CITY_POPULATION, doSpansOverlap, getMagnitude, scoreMatch } from './scoreMatch.js';
import { splitWords } from './searchKeys.js';
import { getWords } from './tokenize.js';

// A postcode alone ranks like a town of about 15,000 inhabitants that ends the query.
const POSTCODE_SCORE = 5;
const COUNTRY_HINT_SCORE = 1;
const NAMED_PART_SCORE = 0.5;
const NEIGHBOUR_TOLERANCE_M = 10_000;
const MAX_SCORE_GAP = 3.5;
// Candidates are compared pairwise, and a text of common names has thousands.
const MAX_ENCLOSING_TOWN_COUNT = 8;
const MAX_CANDIDATE_COUNT = 40;

const compareScores = (first, second) => second.score - first.score;

const selectBest = (candidates, count) =>
  candidates
    .filter(({ isPlausible }) => isPlausible)
    .sort(compareScores)
    .slice(0, count);

/** Whether the query names `part` as a part of `town` or its province: "Berlin-Mitte", "Vigo, Pontevedra". */
function isNamedPartOf(part, town) {
  if (part.kind !== 'exact' || town.kind !== 'exact' || doSpansOverlap(part.span, town.span)) return false;
  const { field, isWhole, isAtEdge, isGeneric, isInSiteName, isSiteTown, isBeforeAddress } = part.span;
  if (isBeforeAddress || (field.isStreet && !field.before?.postcode)) return false;
  // "Fiera Milano Rho" is in Rho, but "Flughafen Köln/Bonn" is not in Bonn.
  const isBesideTown = isInSiteName ? part.locality.population < CITY_POPULATION : town.span.isAtEdge;
  const fillsField = isWhole || (field === town.span.field && isAtEdge && isBesideTown);
  const isContradicted = town.postcode && !part.postcode;
  if (isContradicted || town.locality.province_capital_id === part.locality.id) return false;
  const isInProvince = part.locality.province_capital_id === town.locality.id && part.locality.is_primary;
  if (isInProvince && !isGeneric && town.span.isAtEdge && (fillsField || isSiteTown)) return true;
  if (!fillsField || part.locality.population >= town.locality.population) return false;
  return getDistance(part.locality, town.locality) <= town.locality.radius_m + NEIGHBOUR_TOLERANCE_M;
}

function preferNamedParts(candidates) {
  const towns = selectBest(candidates, MAX_ENCLOSING_TOWN_COUNT);
  return candidates.map((candidate) => {
    const townScores = towns.filter((town) => isNamedPartOf(candidate, town)).map(({ score }) => score);
    if (townScores.length === 0) return candidate;
    const partScore = Math.max(...townScores) + NAMED_PART_SCORE + getMagnitude(candidate.locality) / 100;
    return { ...candidate, score: Math.max(candidate.score, partScore), isPlausible: true };
  });
}

/** "Frankfurt (Oder)" is not also Frankfurt am Main, unless the postcode says so. */
function isInsideLongerName(candidate, candidates) {
  const { tokens } = candidate.span;
  return candidates.some(
    ({ kind, span, postcode }) =>
      kind === 'exact' &&
      span.tokens.length > tokens.length &&
      tokens.every((token) => span.tokens.includes(token)) &&
      (postcode || !candidate.postcode),
  );
}

/**
 * Five digits are a postcode in a dozen countries, and the gazetteer lacks some codes of each. Beside a
 * town that is not the postcode's own, a postcode counts only when its country is certain.
 */
function isPostcodePlausible(postcode, { query, postcodes }, countryHints) {
  if (postcode.precision === 'group' || postcode.typed.isAmbiguous) return false;
  if (query.country || countryHints.has(postcode.country)) return true;
  const words = query.fields.flatMap(({ tokens }) => getWords(tokens));
  if (words.every((word) => word.length <= 2) || words.includes(splitWords(postcode.town)[0])) return true;
  const isOnlyCountry = postcodes.every(
    ({ typed, country }) => typed !== postcode.typed || country === postcode.country,
  );
  return isOnlyCountry && countryHints.size === 0;
}

function scorePostcode(postcode, countryHints) {
  const hintScore = countryHints.has(postcode.country) ? COUNTRY_HINT_SCORE : 0;
  return { postcode, score: POSTCODE_SCORE + getMagnitude(postcode) / 20 + hintScore };
}

/**
 * Ranks the readings of a query, best first. Each has a `locality`, a `postcode` or both.
 * @param {import('./gazetteerQueries.js').NameMatch[]} matches
 * @param {{ query: object, spans: object[], postcodes: object[] }} evidence
 */
export function rankCandidates(matches, evidence) {
  const scored = matches.map((match) => scoreMatch(match, evidence));
  const named = selectBest(preferNamedParts(scored), MAX_CANDIDATE_COUNT);
  const namedTowns = named.filter(({ kind, span }) => kind === 'exact' && span.isWhole && span.isFinal);
  const countryHints = new Set([
    ...evidence.query.countryHints,
    ...namedTowns.map(({ locality }) => locality.country),
  ]);
  const candidates = [
    ...named.filter((candidate) => !isInsideLongerName(candidate, named)),
    ...evidence.postcodes
      .filter((postcode) => isPostcodePlausible(postcode, evidence, countryHints))
      .map((postcode) => scorePostcode(postcode, countryHints)),
  ].sort(compareScores);
  return candidates.filter(({ score }) => score >= candidates[0].score - MAX_SCORE_GAP);
}
