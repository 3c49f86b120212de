import { compareText } from '../compareText.js';
import { createTextSearch } from '../textSearch.js';

const compareTrips = (first, second) =>
  compareText(first.date, second.date) ||
  compareText(first.name, second.name) ||
  compareText(first.id, second.id);

/** Splits `trips` at `today`. Both lists start with the day nearest to it. */
export const splitTripsByDay = (trips, today) => {
  const sortedTrips = [...trips].sort(compareTrips);
  return {
    upcomingTrips: sortedTrips.filter(({ date }) => date >= today),
    pastTrips: sortedTrips.filter(({ date }) => date < today).reverse(),
  };
};

/** Returns a function that finds trips by their name, their stops and their vehicle's plate. */
export const createTripSearch = (trips, vehicles) => {
  const platesById = new Map(vehicles.map(({ id, plate }) => [id, plate]));
  return createTextSearch(trips, ({ name, stops, vehicle_id }) =>
    [name, platesById.get(vehicle_id), ...stops.map(({ address }) => address)].join(' '),
  );
};
