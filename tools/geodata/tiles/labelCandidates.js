import { groupBy } from '../../../app/domain/groupBy.js';
import { PAN_BOUNDS } from '../../../app/domain/map/camera.js';
import { readLocalities } from '../gazetteer/readLocalities.js';
import { getLines, isMotorway, readNaturalEarthLayer } from './naturalEarth.js';

// A candidate is `{ kind, text, point, minLevel }`. Each list is in order of priority.

const MIN_POPULATIONS_BY_LEVEL = [
  [3, 1_500_000],
  [4, 900_000],
  [5, 300_000],
  [6, 100_000],
  [7, 40_000],
  [8, 15_000],
  [9, 5000],
  [10, 1500],
  [11, 0],
];
const MIN_DISTRICT_LEVEL = 10;
const MIN_ROAD_LEVEL = 7;
const MARGIN_DEGREES = 5;
const ROAD_NUMBER_PATTERN = /^(A|AP|D|E|M|S)-?\d{1,3}$/;

const isNearPanBounds = ({ lat, lng }) =>
  lng > PAN_BOUNDS[0] - MARGIN_DEGREES &&
  lat > PAN_BOUNDS[1] - MARGIN_DEGREES &&
  lng < PAN_BOUNDS[2] + MARGIN_DEGREES &&
  lat < PAN_BOUNDS[3] + MARGIN_DEGREES;

/** A country's text is its ISO code, which the app turns into a name in the user's language. */
export const readCountryLabels = async (naturalEarthDirectory) =>
  (await readNaturalEarthLayer(naturalEarthDirectory, 'cultural/admin_0_countries'))
    // This layer pads its text fields with NUL characters.
    .map(({ properties }) => ({
      ...properties,
      ISO_A2_EH: properties.ISO_A2_EH.replaceAll('\0', ''),
    }))
    .filter(({ ISO_A2_EH, POP_EST }) => /^[A-Z]{2}$/.test(ISO_A2_EH) && POP_EST > 300_000)
    .sort((first, second) => second.POP_EST - first.POP_EST)
    .map(({ ISO_A2_EH, LABEL_X, LABEL_Y, POP_EST }) => ({
      kind: 'country',
      text: ISO_A2_EH,
      point: { lat: LABEL_Y, lng: LABEL_X },
      level: POP_EST > 8e6 ? 4 : 5,
    }))
    .filter(({ point }) => isNearPanBounds(point));

const getPlaceKind = (population, isDistrict) => {
  if (isDistrict) return 'district';
  if (population >= 500_000) return 'metropolis';
  return population >= 80_000 ? 'city' : 'town';
};

export const readPlaceCandidates = () => {
  const localities = readLocalities()
    .filter(isNearPanBounds)
    .sort((first, second) => second.population - first.population);
  const localitiesByMunicipality = groupBy(localities, (locality) => locality.municipalityCode);
  return localities.map((locality) => {
    const { name, lat, lng, population, municipalityCode } = locality;
    // GeoNames lists many districts as towns, with populations that would outrank real cities.
    const isDistrict =
      locality.isDistrict ||
      (municipalityCode && localitiesByMunicipality.get(municipalityCode)[0] !== locality);
    const [level] = MIN_POPULATIONS_BY_LEVEL.find(([, minPopulation]) => population >= minPopulation);
    return {
      kind: getPlaceKind(population, isDistrict),
      text: name.replace(/ \(.*\)$| \/ .*$/, '').replace(/^Paris \d\d /, ''),
      point: { lat, lng },
      minLevel: isDistrict ? Math.max(level, MIN_DISTRICT_LEVEL + (population < 50_000 ? 1 : 0)) : level,
    };
  });
};

/** One candidate at the middle vertex of each motorway segment, longest segment first. */
export const readRoadCandidates = async (naturalEarthDirectory) =>
  (await readNaturalEarthLayer(naturalEarthDirectory, 'cultural/roads'))
    .filter(isMotorway)
    .sort((first, second) => second.properties.length_km - first.properties.length_km)
    .map(({ properties, geometry }) => {
      const [line] = getLines(geometry);
      const [lng, lat] = line[Math.floor(line.length / 2)];
      const text = [properties.local, properties.label].find((number) => ROAD_NUMBER_PATTERN.test(number));
      return { kind: 'road', text, point: { lat, lng }, minLevel: MIN_ROAD_LEVEL };
    })
    .filter(({ text, point }) => text && isNearPanBounds(point));
