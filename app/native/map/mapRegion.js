import { getBoundsCamera, getViewBounds } from '../../domain/map/camera.js';

// Regions are the one camera format that means the same on both platforms: Apple Maps has no zoom level.

export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export const toCoordinates = (positions) =>
  positions.map(([longitude, latitude]) => ({ latitude, longitude }));

export const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

/** The react-native-maps region that `camera` shows in a view of `size`. */
export const toRegion = (camera, size) => {
  const [west, south, east, north] = getViewBounds(camera, size);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
};

/** Inverse of `toRegion`. */
export const toCamera = ({ latitude, longitude, latitudeDelta, longitudeDelta }, size) =>
  getBoundsCamera(
    [
      longitude - longitudeDelta / 2,
      latitude - latitudeDelta / 2,
      longitude + longitudeDelta / 2,
      latitude + latitudeDelta / 2,
    ],
    size,
  );
