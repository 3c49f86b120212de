import { act, fireEvent, screen } from '@testing-library/react-native';
import MapView, { Polygon } from 'react-native-maps';
import { toCoordinate, toRegion } from '../../app/native/map/mapRegion.js';

const MAP_SIZE = { width: 390, height: 844 };
const HIDDEN = { includeHiddenElements: true };

const fireMapEvent = (name, nativeEvent) =>
  act(async () => fireEvent(screen.getByTestId('native-map', HIDDEN), name, { nativeEvent }));

/** Lays out the one mounted map and reports it ready. Returns the spy that receives its camera moves. */
export async function showMap() {
  fireEvent(await screen.findByTestId('zone-map', HIDDEN), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  const animateToRegion = jest
    .spyOn(screen.UNSAFE_getByType(MapView).instance, 'animateToRegion')
    .mockReturnValue();
  await fireMapEvent('mapReady');
  return animateToRegion;
}

/** Reports the end of a pan or pinch at `camera`. */
export const moveMap = (camera) =>
  fireMapEvent('regionChangeComplete', { region: toRegion(camera, MAP_SIZE) });

export const pressMap = (point) => fireMapEvent('press', { coordinate: toCoordinate(point) });

export const getPolygonProps = () => screen.UNSAFE_queryAllByType(Polygon).map((polygon) => polygon.props);
