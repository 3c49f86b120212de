import { findNameMatches, findPostcodes } from './gazetteerQueries.js';
import { createGazetteerResult } from './gazetteerResults.js';
import { listNameSpans } from './nameSpans.js';
import { parseQuery } from './parseQuery.js';
import { rankCandidates } from './rankCandidates.js';
import { searchStreets } from './streetSearch.js';

const MAX_RESULT_COUNT = 6;

function removeDuplicates(results) {
  const isSame = (first, second) =>
    (first.label === second.label && first.country === second.country) ||
    (first.lat === second.lat && first.lng === second.lng);
  return results.filter((result, index) => results.findIndex((other) => isSame(result, other)) === index);
}

/**
 * Resolves typed or pasted text to positions, best first; empty when nothing in it is recognised.
 * @param {import('pg').Pool} pool
 * @param {string} text
 * @returns {Promise<{ lat: number, lng: number, label: string, precision: string, radius_m: number, country: string }[]>}
 */
export async function geocode(pool, text) {
  const query = parseQuery(text);
  const spans = listNameSpans(query);
  const [matches, postcodes] = await Promise.all([
    findNameMatches(pool, spans, query.country),
    findPostcodes(pool, query.postcodes, query.country),
  ]);
  const candidates = rankCandidates(matches, { query, spans, postcodes });
  const streetResults = await searchStreets(pool, {
    query,
    nameSpans: spans,
    locality: candidates[0]?.locality,
  });
  const gazetteerResults = candidates.map(createGazetteerResult);
  return removeDuplicates([...streetResults, ...gazetteerResults]).slice(0, MAX_RESULT_COUNT);
}
