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
/** A track is sparse when most of its length is in segments longer than this. */
const MAX_DENSE_SEGMENT_METERS = 500;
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

/**
 * Returns how far the road may stray from the line. A planned route may list only its turns, and a
 * telematics track has a point every minute or so; only a dense track follows the road.
 */
const getDetourRadius = (segmentLengths, isTrack) => {
  const tracedLengths = segmentLengths.filter((length) => length <= MAX_TRACED_SEGMENT_METERS);
  const longLengths = tracedLengths.filter((length) => length > MAX_DENSE_SEGMENT_METERS);
  if (isTrack && sumValues(longLengths) <= sumValues(tracedLengths) / 2) return 0;
  return Math.ceil(DETOUR_RATIO * tracedLengths.reduce((longest, length) => Math.max(longest, length), 0));
};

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
      radius_m: tolerance + getDetourRadius(segmentLengths, isTrack),
      zone_ids: [],
    };
  }
  throw new RouteError('route_too_long');
};
