import { isInCoverageBounds } from '../geocode/coverage.js';
import { describeConversion } from './describeFormat.js';

/** WGS84, and ETRS89, which differs from it by less than a metre. */
const ACCEPTED_CRS_PATTERN = /\b(CRS:?84|4326|4258|4979)$/i;
const COMMON_GRIDS =
  '27700 (Great Britain), 2154 (France), 25832 (Germany), 28992 (Netherlands), 3857 (web maps)';
const AXIS_SWAP_OPTION = "-ct '+proj=axisswap +order=2,1'";

const isOutOfRange = ([lng, lat]) => Math.abs(lng) > 180 || Math.abs(lat) > 90;
const isInEurope = ([lng, lat]) => isInCoverageBounds({ lat, lng });
const isSwapped = ([lng, lat]) => !isInEurope([lng, lat]) && isInEurope([lat, lng]);

function findPosition(features, predicate) {
  for (const { number, polygons } of features) {
    const position = polygons.flat(2).find(predicate);
    if (position) return `Feature ${number} has the position [${position.join(', ')}]`;
  }
  return undefined;
}

/** Returns an error message unless all positions are WGS84 longitude and latitude, in that order. */
export function describeCoordinateProblem(filePath, crs, features) {
  const crsName = crs?.properties?.name ?? crs?.properties?.code;
  if (crsName && !ACCEPTED_CRS_PATTERN.test(crsName)) {
    return `The coordinate system is ${crsName}, not WGS84. ${describeConversion(filePath)}`;
  }
  const projectedPosition = findPosition(features, isOutOfRange);
  if (projectedPosition) {
    return (
      `${projectedPosition}, which is not in degrees: the file uses a national grid that it does not name. ` +
      `Ask the publisher for its EPSG code; common ones are ${COMMON_GRIDS}. ` +
      describeConversion(filePath, '-s_srs EPSG:<code>')
    );
  }
  const swappedPosition = findPosition(features, isSwapped);
  if (swappedPosition) {
    return (
      `${swappedPosition}, whose axes are swapped: GeoJSON puts longitude before latitude. ` +
      describeConversion(filePath, AXIS_SWAP_OPTION)
    );
  }
  return undefined;
}
