import { createPostcodeGroupKey } from '../../../server/src/geocode/searchKeys.js';
import { findMaximum, getCoveringCircle, getCoveringRadius, getDistance, groupByKey } from './circles.js';
import { createFrenchPostcodes } from './frenchPostcodes.js';

const VILLAGE_RADIUS_M = 7000;
const MIN_URBAN_RADIUS_M = 2500;
// An urban postcode reaches about as far as its fourth nearest neighbour.
const NEIGHBOUR_COUNT = 4;
const NEIGHBOUR_DISTANCE_FACTOR = 1.5;
// GeoLite2 gives the town's centre, or one shared point, for postcodes whose position it does not know.
const SAME_POSITION_M = 100;
const MIN_LOCATED_SHARE = 0.5;
// In smaller towns it often puts an outlying postcode near the centre.
const MIN_CITY_POPULATION = 400_000;
const MAX_POINT_SPREAD_M = 15_000;

const locatedEntriesByTown = new WeakMap();

/** One entry per postcode: its best supported position, its town and all its plausible positions. */
function mergePoints(points, localities) {
  const byGeonameId = new Map(localities.map((locality) => [locality.geonameId, locality]));
  const groups = groupByKey(points, ({ country, code }) => `${country}:${code}`);
  return [...groups.values()].map((codePoints) => {
    const main = findMaximum(codePoints, ({ networkCount }) => networkCount);
    const locality = byGeonameId.get(main.geonameId);
    const positions = codePoints.filter((point) => getDistance(main, point) < MAX_POINT_SPREAD_M);
    return { ...main, town: locality?.parent ?? locality, locality, positions };
  });
}

/** Consecutive codes are usually adjacent, so a position far from both of its neighbours in the list may be wrong. */
function getDistanceToConsecutiveCode(entry, entries) {
  const sorted = entries.toSorted((first, second) =>
    first.code.localeCompare(second.code, 'en', { numeric: true }),
  );
  const index = sorted.indexOf(entry);
  const neighbours = [sorted[index - 1], sorted[index + 1]].filter(Boolean);
  return Math.min(...neighbours.map((neighbour) => getDistance(entry, neighbour)));
}

/** The circle of a postcode inside a city, or null when GeoLite2 does not tell the city's postcodes apart. */
function locateInCity(entry, townEntries) {
  if (entry.town.population < MIN_CITY_POPULATION) return null;
  const hasOwnPosition = (subject) =>
    [subject.town, ...townEntries].every(
      (other) => other === subject || getDistance(subject, other) > SAME_POSITION_M,
    );
  if (!locatedEntriesByTown.has(entry.town))
    locatedEntriesByTown.set(entry.town, townEntries.filter(hasOwnPosition));
  const located = locatedEntriesByTown.get(entry.town);
  const isCityResolved =
    located.length > NEIGHBOUR_COUNT && located.length >= townEntries.length * MIN_LOCATED_SHARE;
  if (!isCityResolved || !located.includes(entry)) return null;
  const distances = located.map((other) => getDistance(entry, other)).sort((first, second) => first - second);
  const radius = Math.max(
    MIN_URBAN_RADIUS_M + getDistanceToConsecutiveCode(entry, located),
    NEIGHBOUR_DISTANCE_FACTOR * distances[NEIGHBOUR_COUNT],
  );
  return radius < entry.town.radius_m
    ? { lat: entry.lat, lng: entry.lng, radius_m: radius, precision: 'postcode' }
    : null;
}

/** The town's circle, widened to the postcode's other positions and to neighbouring villages. */
function locateAtTown({ town, positions }, townEntries) {
  const circles = positions.map(({ lat, lng }) => ({ lat, lng, radius_m: MIN_URBAN_RADIUS_M }));
  const radius = Math.max(VILLAGE_RADIUS_M, getCoveringRadius(town, [town, ...circles]));
  return {
    lat: town.lat,
    lng: town.lng,
    radius_m: radius,
    precision: townEntries.length > 1 ? 'town' : 'postcode',
  };
}

function locateVillage({ positions }) {
  const circles = positions.map(({ lat, lng }) => ({ lat, lng, radius_m: VILLAGE_RADIUS_M }));
  return { ...getCoveringCircle(circles), precision: 'postcode' };
}

function locate(entry, townEntries) {
  if (!entry.town) return locateVillage(entry);
  return locateInCity(entry, townEntries) ?? locateAtTown(entry, townEntries);
}

function createGeoLitePostcodes(points, localities) {
  const entries = mergePoints(points, localities);
  const entriesByTown = groupByKey(entries, ({ town }) => town);
  return entries.map((entry) => ({
    code: entry.code,
    country: entry.country,
    town: entry.town?.name ?? entry.townName,
    population: entry.town?.population ?? 0,
    ...locate(entry, entriesByTown.get(entry.town)),
  }));
}

/** Ranges such as 101__, which tell towns of one name apart when the postcode itself is unknown. */
function createPostcodeGroups(postcodes) {
  const groups = groupByKey(
    postcodes,
    ({ country, code }) => /^\d{4,6}$/.test(code) && `${country}:${createPostcodeGroupKey(code)}`,
  );
  return [...groups.values()].map((members) => ({
    code: createPostcodeGroupKey(members[0].code),
    country: members[0].country,
    town: null,
    population: 0,
    precision: 'group',
    ...getCoveringCircle(members),
  }));
}

/** All postcodes and postcode groups, each with a circle that should contain its addresses. */
export function createPostcodes(points, localities) {
  const postcodes = [
    ...createGeoLitePostcodes(
      points.filter(({ country }) => country !== 'FR'),
      localities,
    ),
    ...createFrenchPostcodes(localities),
  ];
  return [...postcodes, ...createPostcodeGroups(postcodes)];
}
