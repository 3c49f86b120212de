import { ApiError } from '../app/api/ApiError.js';

/** Berlin and Alexanderplatz are inside the default zone of the record builders. */
export const FIXED_POINTS = [
  { label: 'Berlin, Germany', lat: 52.5, lng: 13.4, precision: 'town', radius_m: 5000, country: 'DE' },
  {
    label: 'Alexanderplatz 1, Berlin',
    lat: 52.5219,
    lng: 13.4132,
    precision: 'address',
    radius_m: 0,
    country: 'DE',
  },
  { label: 'Potsdam, Germany', lat: 52.3906, lng: 13.0645, precision: 'town', radius_m: 3000, country: 'DE' },
  { label: 'Paris, France', lat: 48.8566, lng: 2.3522, precision: 'town', radius_m: 5000, country: 'FR' },
];

/** A Geocoder that returns the `points` whose label contains the query. */
export const createFakeGeocoder = (points = FIXED_POINTS) => {
  let isOffline = false;
  return {
    search: async (query) => {
      if (isOffline) throw new ApiError({ code: 'network' });
      return points.filter(({ label }) => label.toLowerCase().includes(query.trim().toLowerCase()));
    },
    setOffline: (value) => {
      isOffline = value;
    },
  };
};
