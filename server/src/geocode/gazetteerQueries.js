import { createPostcodeGroupKey } from './searchKeys.js';
import { listTypoVariants } from './typoVariants.js';

const MIN_COMPLETION_LENGTH = 3;
const MIN_CORRECTION_LENGTH = 4;
// The name of a smaller locality may be a typo for a larger one.
const MIN_CORRECTION_POPULATION = 5000;
// Fields have several whole spans only through filler words and district numbers.
const MAX_INEXACT_SPAN_COUNT = 2;

/**
 * A locality that a span of the query names.
 * @typedef {{ locality: object, span: import('./nameSpans.js').NameSpan, kind: 'exact'|'completion'|'correction' }} NameMatch
 */

async function findExactMatches(pool, spans) {
  const { rows } = await pool.query({
    name: 'find-localities-by-name',
    text: `SELECT localities.*, search_key, is_primary
           FROM locality_names JOIN localities ON id = locality_id WHERE search_key = ANY($1)`,
    values: [spans.flatMap(({ keys }) => keys)],
  });
  return spans.flatMap((span) =>
    rows
      .filter((row) => span.keys.includes(row.search_key))
      .map((locality) => ({ locality, span, kind: 'exact' })),
  );
}

async function findCompletions(pool, span, country) {
  const [key] = span.keys;
  if (key.length < MIN_COMPLETION_LENGTH) return [];
  const { rows } = await pool.query({
    name: 'complete-locality-name',
    text: `SELECT localities.*, is_primary
           FROM (SELECT locality_id, is_primary FROM locality_names
                 WHERE search_key > $1 AND search_key < $2 AND completion_rank IS NOT NULL
                 ORDER BY completion_rank DESC LIMIT $3) names
           JOIN localities ON id = locality_id`,
    values: [key, `${key}\uffff`, country ? 200 : 30],
  });
  return rows.map((locality) => ({ locality, span, kind: 'completion' }));
}

async function findCorrections(pool, span) {
  if (span.keys[0].length < MIN_CORRECTION_LENGTH) return [];
  const { rows } = await pool.query({
    name: 'correct-locality-name',
    text: `SELECT localities.*, is_primary
           FROM locality_names JOIN localities ON id = locality_id WHERE typo_key = ANY($1)`,
    values: [listTypoVariants(span.keys[0])],
  });
  return rows.map((locality) => ({ locality, span, kind: 'correction' }));
}

/**
 * Finds the localities that the spans name. The final field may also be unfinished or mistyped.
 * @returns {Promise<NameMatch[]>}
 */
export async function findNameMatches(pool, spans, country) {
  if (spans.length === 0) return [];
  const finalSpans = spans
    .filter(({ isFinal, isWhole, field }) => isFinal && isWhole && !field.hasStreetWord)
    .slice(0, MAX_INEXACT_SPAN_COUNT);
  const [exactMatches, ...completions] = await Promise.all([
    findExactMatches(pool, spans),
    ...finalSpans.map((span) => findCompletions(pool, span, country)),
  ]);
  const isSpelledRight = exactMatches.some(
    ({ span, locality }) => finalSpans.includes(span) && locality.population >= MIN_CORRECTION_POPULATION,
  );
  const corrections = isSpelledRight
    ? []
    : await Promise.all(finalSpans.map((span) => findCorrections(pool, span)));
  const matches = [exactMatches, ...completions, ...corrections].flat();
  return matches.filter(({ locality }) => !country || locality.country === country);
}

/** Finds the rows of the typed postcodes and of their groups; `typed` links each to the query's postcode. */
export async function findPostcodes(pool, postcodes, country) {
  if (postcodes.length === 0) return [];
  const listKeys = ({ key }) => [key, createPostcodeGroupKey(key)];
  const { rows } = await pool.query({
    name: 'find-postcodes',
    text: 'SELECT * FROM postcodes WHERE search_key = ANY($1)',
    values: [postcodes.flatMap(listKeys)],
  });
  return postcodes.flatMap((typed) =>
    rows
      .filter(
        (row) => listKeys(typed).includes(row.search_key) && (typed.countries?.includes(row.country) ?? true),
      )
      .filter((row) => !country || row.country === country)
      .map((row) => ({ ...row, typed })),
  );
}
