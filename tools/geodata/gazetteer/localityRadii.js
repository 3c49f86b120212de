import { findMaximum, getCoveringRadius, getDistance, groupByKey } from './circles.js';

// Border vertices and member localities beyond this are exclaves or errors (Hamburg's island of Neuwerk).
const MAX_EXTENT_M = 40_000;
const MEMBER_MARGIN_M = 3000;
// A village lends its name to the farms and industrial estates around it.
const MIN_VILLAGE_RADIUS_M = 4500;
// Too small a circle hides a zone, so the typical radius is widened, except where municipalities are
// far smaller than the German and Spanish ones that it is fitted to.
const SAFETY_FACTOR = 1.35;
const SMALL_MUNICIPALITY_COUNTRIES = new Set(['FR', 'CH', 'CZ']);
const MIN_PARENT_POPULATION = 20_000;
const ARRONDISSEMENT_PATTERN = /^(Paris|Lyon|Marseille) (\d\d)\b/;
const ARRONDISSEMENT_RADII_M = { Paris: 2200, Lyon: 2800, Marseille: 4000 };

/** Radius of a municipality by its population: 20% above the median of German and Spanish borders. */
const estimateTownRadius = (population) => 2000 * Math.max(population, 500) ** 0.16;
/** Radius of a part of a municipality: a district, or a village that belongs to a town. */
const estimateDistrictRadius = (population) => Math.max(2500, 280 * population ** 0.25);

/** Returns `{ city, number }` for a municipal arrondissement of Paris, Lyon or Marseille, else null. */
export function parseArrondissement({ name, country }) {
  const match = country === 'FR' && name.match(ARRONDISSEMENT_PATTERN);
  return match ? { city: match[1], number: Number(match[2]) } : null;
}

/** Sets `parent` on every locality that is part of a larger town. */
function assignParents(localities) {
  const towns = localities.filter(({ isDistrict }) => !isDistrict);
  const townsByMunicipality = groupByKey(towns, ({ municipalityCode }) => municipalityCode);
  const largeTowns = groupByKey(
    towns,
    ({ population, country }) => population >= MIN_PARENT_POPULATION && country,
  );
  const findSurroundingTown = (district) => {
    const getCloseness = (town) => estimateTownRadius(town.population) ** 2 / getDistance(town, district);
    const surrounding = (largeTowns.get(district.country) ?? []).filter(
      (town) => getDistance(town, district) < estimateTownRadius(town.population),
    );
    return findMaximum(surrounding, getCloseness);
  };
  for (const locality of localities) {
    const seat = findMaximum(
      townsByMunicipality.get(locality.municipalityCode) ?? [],
      (town) => town.population,
    );
    const parent = seat ?? (locality.isDistrict ? findSurroundingTown(locality) : undefined);
    if (parent !== locality) locality.parent = parent;
  }
}

function getPartRadius(locality) {
  const arrondissement = parseArrondissement(locality);
  if (arrondissement) return ARRONDISSEMENT_RADII_M[arrondissement.city];
  const radius = estimateDistrictRadius(locality.population);
  return locality.isDistrict ? radius : Math.max(radius * 1.3, MIN_VILLAGE_RADIUS_M);
}

/** Radius from the town's population and the positions of its parts, for a town without a known border. */
export function estimateRadiusFromParts(town, parts) {
  const arrondissements = parts.filter(parseArrondissement);
  if (arrondissements.length > 0) return getCoveringRadius(town, arrondissements) + MEMBER_MARGIN_M;
  const circles = parts
    .filter((part) => getDistance(town, part) < MAX_EXTENT_M)
    .map((part) => ({ lat: part.lat, lng: part.lng, radius_m: MEMBER_MARGIN_M }));
  const factor = SMALL_MUNICIPALITY_COUNTRIES.has(town.country) ? 1 : SAFETY_FACTOR;
  return Math.max(factor * estimateTownRadius(town.population), getCoveringRadius(town, circles));
}

/** Distance from the town to the farthest vertex of its border; null when no border is known. */
export function measureBorderRadius(town, borders) {
  const distances = (borders.get(town.municipalityCode) ?? []).map((vertex) => getDistance(town, vertex));
  const radius = Math.max(...distances.filter((value) => value < MAX_EXTENT_M));
  return Number.isFinite(radius) ? radius : null;
}

/** Sets `parent`, `parts` and `radius_m` on the localities, in place. */
export function assignRadii(localities, borders) {
  assignParents(localities);
  const partsByTown = groupByKey(localities, ({ parent }) => parent);
  const isPart = (locality) => locality.parent || locality.isDistrict;
  for (const part of localities.filter(isPart)) {
    // GeoNames gives some districts the population of their whole town.
    if (part.isDistrict && part.population > part.parent?.population / 4) {
      part.population = Math.round(part.parent.population / 10);
    }
    part.radius_m = getPartRadius(part);
  }
  for (const town of localities.filter((locality) => !isPart(locality))) {
    town.parts = partsByTown.get(town) ?? [];
    const radius = measureBorderRadius(town, borders) ?? estimateRadiusFromParts(town, town.parts);
    town.radius_m = Math.max(radius, MIN_VILLAGE_RADIUS_M);
  }
}
