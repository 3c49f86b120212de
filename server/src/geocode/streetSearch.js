import { getDistance } from './distance.js';
import { createLocalityKey, splitWords } from './searchKeys.js';
import { listStreetSpans } from './streetSpans.js';

const ADDRESS_RADIUS_M = 50;
// A street continues beyond its outermost imported addresses.
const STREET_MARGIN_M = 200;
const TOWN_TOLERANCE_M = 10_000;
const MAX_STREET_COUNT = 50;
const NUMBER_FIRST_COUNTRIES = new Set(['FR', 'GB', 'IE', 'LU', 'MC']);

async function queryStreets(pool, { spans, postcodeKeys, townKeys }) {
  const { rows } = await pool.query({
    name: 'find-streets',
    text: `SELECT streets.*,
             (SELECT coalesce(json_agg(addresses), '[]') FROM addresses
              WHERE street_id = streets.id AND number_key = ANY($2)) AS addresses
           FROM ((SELECT * FROM streets WHERE search_key = ANY($1) AND postcode_key = ANY($3))
                 UNION (SELECT * FROM streets WHERE search_key = ANY($1) AND town_key = ANY($4) LIMIT $5)
                 UNION (SELECT * FROM streets WHERE search_key = ANY($6) LIMIT $5)) streets`,
    values: [
      spans.map(({ key }) => key),
      spans.flatMap(({ numberKeys }) => numberKeys),
      postcodeKeys,
      townKeys,
      MAX_STREET_COUNT,
      spans.filter(({ isWholeQuery }) => isWholeQuery).map(({ key }) => key),
    ],
  });
  return rows;
}

const getCenter = ({ south, west, north, east }) => ({ lat: (south + north) / 2, lng: (west + east) / 2 });

/** A street of the right name counts only where the rest of the query puts it. */
function isStreetLocated(street, span, { query, nameSpans, bestLocality }) {
  if (query.country && street.country !== query.country) return false;
  const isOutsideSpan = ({ tokens }) => !tokens.some((token) => span.tokens.includes(token));
  const isTownTyped = nameSpans.some(
    (nameSpan) => isOutsideSpan(nameSpan) && nameSpan.keys.includes(street.town_key),
  );
  const isNearLocality =
    bestLocality && getDistance(bestLocality, getCenter(street)) <= bestLocality.radius_m + TOWN_TOLERANCE_M;
  const isInTown = isTownTyped || (isNearLocality && bestLocality.townKey === street.town_key);
  if (
    span.remainderKey &&
    !(isInTown && [street.town_key, bestLocality?.search_key].includes(span.remainderKey))
  )
    return false;

  const postcodes = query.postcodes.filter(({ text }) => !span.tokens.some((token) => token.text === text));
  if (postcodes.some(({ key }) => key === street.postcode_key))
    return isInTown || isNearLocality || !bestLocality;
  // Large towns have several streets of one name, so a different postcode means a different street.
  if (street.postcode_key && postcodes.some(({ isAmbiguous }) => !isAmbiguous)) return false;
  return isInTown || span.isWholeQuery;
}

function createStreetResult(street, address) {
  const { name, country } = street;
  const townLine = `${street.postcode} ${street.town}`.trim();
  if (address) {
    const line = NUMBER_FIRST_COUNTRIES.has(country)
      ? `${address.house_number} ${name}`
      : `${name} ${address.house_number}`;
    return {
      lat: address.lat,
      lng: address.lng,
      label: `${line}, ${townLine}`,
      precision: 'address',
      radius_m: ADDRESS_RADIUS_M,
      country,
    };
  }
  const center = getCenter(street);
  const radius = Math.ceil(getDistance(center, { lat: street.south, lng: street.west })) + STREET_MARGIN_M;
  return { ...center, label: `${name}, ${townLine}`, precision: 'street', radius_m: radius, country };
}

/**
 * Finds imported addresses, or their streets when the house number is missing or unknown.
 * @param {{ query: object, nameSpans: object[], locality?: object }} context `locality` is the gazetteer's best match.
 */
export async function searchStreets(pool, { query, nameSpans, locality }) {
  const words = query.fields.flatMap(({ tokens }) => tokens);
  const spans = listStreetSpans(query).map((span) => ({
    ...span,
    isWholeQuery: !locality && words.every((token) => span.tokens.includes(token)),
  }));
  if (spans.length === 0) return [];
  const bestLocality = locality && {
    ...locality,
    townKey: createLocalityKey(splitWords(locality.town ?? locality.name)),
  };
  const streets = await queryStreets(pool, {
    spans,
    postcodeKeys: query.postcodes.map(({ key }) => key),
    townKeys: [...nameSpans.flatMap(({ keys }) => keys), ...(bestLocality ? [bestLocality.townKey] : [])],
  });

  const matches = spans.flatMap((span) =>
    streets
      .filter(
        (street) =>
          street.search_key === span.key && isStreetLocated(street, span, { query, nameSpans, bestLocality }),
      )
      .map((street) => ({
        street,
        address: span.numberKeys
          .map((key) => street.addresses.find(({ number_key }) => number_key === key))
          .find(Boolean),
      })),
  );
  const addressMatches = matches.filter(({ address }) => address);
  const getLocalityDistance = ({ street }) =>
    bestLocality ? getDistance(bestLocality, getCenter(street)) : 0;
  return (addressMatches.length > 0 ? addressMatches : matches)
    .sort((first, second) => getLocalityDistance(first) - getLocalityDistance(second))
    .map(({ street, address }) => createStreetResult(street, address));
}
