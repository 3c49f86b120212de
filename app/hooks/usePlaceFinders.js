import { useMemo } from 'react';

import { getZoneSearchText } from '../components/map/bundledLabels.js';
import { useServices } from '../context/ServicesContext.jsx';
import { createTextSearch } from '../domain/textSearch.js';
import { parseCoordinates } from '../domain/trips/coordinates.js';
import { createCoordinatePlace, createGeocodedPlace, createZonePlace } from '../domain/trips/places.js';
import { isZoneInForce } from '../domain/zoneStatus.js';
import { useDays } from './useDays.js';
import { useRecords } from './useRecords.js';

const MAX_ZONE_COUNT = 3;
/** The longest query that `GET /geocode` accepts. */
const MAX_QUERY_LENGTH = 300;

/**
 * Returns the two sources of places. `findLocalPlaces(query)` works offline and gives typed coordinates
 * or cached zones. `geocodePlaces(query, { signal })` rejects when the server cannot answer.
 */
export const usePlaceFinders = () => {
  const { geocoder } = useServices();
  const zones = useRecords('zones');
  const { today, tomorrow } = useDays();

  return useMemo(() => {
    // The shortest name is the closest match.
    const searchZones = createTextSearch(
      zones
        .filter((zone) => isZoneInForce(zone, today) || isZoneInForce(zone, tomorrow))
        .sort((first, second) => first.name.length - second.name.length),
      getZoneSearchText,
    );
    return {
      findLocalPlaces: (query) => {
        const point = parseCoordinates(query);
        if (point) return [createCoordinatePlace(point)];
        return /\p{L}/u.test(query) ? searchZones(query).slice(0, MAX_ZONE_COUNT).map(createZonePlace) : [];
      },
      // An address ends with its town, so an overlong text keeps its end.
      geocodePlaces: async (query, options) =>
        (await geocoder.search(query.trim().slice(-MAX_QUERY_LENGTH), options)).map(createGeocodedPlace),
    };
  }, [geocoder, zones, today, tomorrow]);
};
