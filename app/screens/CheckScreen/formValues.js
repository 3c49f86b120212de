import { addDays } from '../../domain/dates.js';

/**
 * The value of one stop field. `place` is null until `text` has been resolved to one.
 * @typedef {{ text: string, place: import('../../domain/trips/places.js').Place | null }} StopEntry
 */

/** @returns {StopEntry} */
export const createStopEntry = (place = null) => ({ text: place?.address ?? '', place });

export const isEntryBlank = (entry) => entry.text.trim() === '';

export const isEntryUnresolved = (entry) => !entry.place && !isEntryBlank(entry);

/** Returns the values of a new check, of a saved `trip`, or of its repetition on a later day. */
export const getInitialValues = ({ trip, isRepeat, firstPlace, tomorrow }) => {
  if (!trip)
    return { vehicle_id: null, date: tomorrow, stops: [{ entry: createStopEntry(firstPlace) }], route: null };
  const repeatDate = trip.date < tomorrow ? tomorrow : addDays(trip.date, 1);
  return {
    vehicle_id: trip.vehicle_id,
    date: isRepeat ? repeatDate : trip.date,
    stops: trip.stops.map((stop) => ({ entry: createStopEntry(stop) })),
    route: trip.route,
  };
};

/** Tests whether a new check holds more than one suggestion, which takes a moment to choose again. */
export const hasUserInput = (entries, route) =>
  Boolean(route) || entries.some(isEntryUnresolved) || entries.filter((entry) => entry.place).length > 1;
