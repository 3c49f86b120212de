import { useEffect, useMemo, useState } from 'react';

import { usePlaceFinders } from './usePlaceFinders.js';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 250;
const NO_RESPONSE = { query: null, places: [], hasFailed: false };

/**
 * Suggests places for `query`: typed coordinates and cached zones at once, then the geocoder's results.
 * The previous results stay while the next ones load, so that the list does not jump at each key.
 * @returns {{
 *   query: string,
 *   places: import('../domain/trips/places.js').Place[],
 *   status: 'idle' | 'searching' | 'done' | 'needs_connection',
 *   retry: () => void,
 * }}
 */
export const usePlaceSearch = (query) => {
  const { findLocalPlaces, geocodePlaces } = usePlaceFinders();
  const [response, setResponse] = useState(NO_RESPONSE);
  const trimmedQuery = query.trim();
  const isIdle = trimmedQuery.length < MIN_QUERY_LENGTH;
  const localPlaces = useMemo(
    () => (isIdle ? [] : findLocalPlaces(trimmedQuery)),
    [isIdle, findLocalPlaces, trimmedQuery],
  );
  const usesGeocoder = !isIdle && localPlaces[0]?.precision !== 'coordinates';
  const isSearching = usesGeocoder && response.query !== trimmedQuery;

  if (!usesGeocoder && response !== NO_RESPONSE) setResponse(NO_RESPONSE);

  useEffect(() => {
    if (!isSearching) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const places = await geocodePlaces(trimmedQuery, { signal: controller.signal }).catch(() => null);
      if (!controller.signal.aborted)
        setResponse({ query: trimmedQuery, places: places ?? [], hasFailed: !places });
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isSearching, geocodePlaces, trimmedQuery]);

  const getStatus = () => {
    if (isIdle) return 'idle';
    if (isSearching) return 'searching';
    return response.hasFailed ? 'needs_connection' : 'done';
  };
  return {
    query: trimmedQuery,
    places: [...localPlaces, ...response.places],
    status: getStatus(),
    retry: () => setResponse(NO_RESPONSE),
  };
};
