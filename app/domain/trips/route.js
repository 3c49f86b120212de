import simplify from 'simplify-js';
import { getDistance, getLongitudeScale, METERS_PER_DEGREE } from '../geometry/distance.js';
import { RouteError } from './routeError.js';

/**
 * A longer segment of a stored route is a gap: the file did not trace the road there. Simplification
 * preserves this, because it works on runs that are shorter.
 */
export const MAX_TRACED_SEGMENT_METERS = 5000;
/** How far a road is assumed to stray from a straight line, as a fraction of the line's length. */
export const DETOUR_RATIO = 0.2;
export const MAX_ROUTE_POINTS = 5000;
const MAX_RUN_METERS = 4000;
const MAX_NAME_LENGTH = 80;
const TOLERANCES_METERS = [10, 25, 50, 100, 250];

const roundDegrees = (degrees) => Math.round(degrees * 1e5) / 1e5;

/** Returns the length in metres of each segment of a line. */
export const getSegmentLengths = (positions) =>
  positions.slice(1).map((position, index) => getDistance(positions[index], position));

export const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Returns the length of a line in metres. */
export const getLineLength = (positions) => sumValues(getSegmentLengths(positions));

/** Splits a line into runs that share their end positions, each projected to metres. */
const splitIntoRuns = (positions, segmentLengths) => {
  const runs = [];
  let runStart = 0;
  let runMeters = 0;
  segmentLengths.forEach((length, index) => {
    runMeters += length;
    if (index < segmentLengths.length - 1 && runMeters + segmentLengths[index + 1] <= MAX_RUN_METERS) return;
    const metersPerDegreeEast = getLongitudeScale(positions[runStart][1]) * METERS_PER_DEGREE;
    runs.push(
      positions.slice(runStart, index + 2).map((position) => ({
        x: position[0] * metersPerDegreeEast,
        y: position[1] * METERS_PER_DEGREE,
        position,
      })),
    );
    runStart = index + 1;
    runMeters = 0;
  });
  return runs;
};

/** A planned route may list only its turns, so the road between two of them is known less exactly. */
const getPlannedRouteRadius = (segmentLengths) =>
  DETOUR_RATIO *
  segmentLengths.reduce(
    (longest, length) => (length > MAX_TRACED_SEGMENT_METERS ? longest : Math.max(longest, length)),
    0,
  );

/**
 * Builds a trip's `route` from the result of `parseGpx`, with the smallest tolerance that fits
 * `MAX_ROUTE_POINTS`. `radius_m` covers that tolerance, so simplifying never hides a zone.
 * @throws {RouteError}
 */
export const createRoute = ({ name, positions, isTrack }) => {
  const segmentLengths = getSegmentLengths(positions);
  const runs = splitIntoRuns(positions, segmentLengths);
  for (const tolerance of TOLERANCES_METERS) {
    // The margin of one metre is for the rounding of the kept positions.
    const keptPoints = runs.flatMap((run, index) =>
      simplify(run, tolerance - 1, true).slice(index === 0 ? 0 : 1),
    );
    if (keptPoints.length > MAX_ROUTE_POINTS) continue;
    return {
      name: [...name].slice(0, MAX_NAME_LENGTH).join(''),
      points: keptPoints.map(({ position }) => position.map(roundDegrees)),
      radius_m: tolerance + (isTrack ? 0 : Math.ceil(getPlannedRouteRadius(segmentLengths))),
      zone_ids: [],
    };
  }
  throw new RouteError('route_too_long');
};
