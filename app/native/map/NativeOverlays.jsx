import { useMemo, useState } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Marker, Polygon, Polyline } from 'react-native-maps';
import { palette } from '../../constants/theme.js';
import { toCoordinate, toCoordinates } from './mapRegion.js';

// A shape's key changes with its vertices, so each is converted once. iOS also needs the remount: it
// does not redraw a polygon whose holes change.

export const NativePolygon = ({ polygon: { rings, color, fillColor, strokeWidth } }) => {
  const [{ coordinates, holes }] = useState(() => ({
    coordinates: toCoordinates(rings[0]),
    holes: rings.slice(1).map(toCoordinates),
  }));
  return (
    <Polygon
      holes={holes}
      coordinates={coordinates}
      fillColor={fillColor}
      strokeColor={strokeWidth > 0 ? color : palette.transparent}
      strokeWidth={strokeWidth}
      tappable={false}
    />
  );
};

export const NativeLine = ({ line: { positions, color, strokeWidth, dashPattern } }) => {
  const [coordinates] = useState(() => toCoordinates(positions));
  // Android takes the pattern in physical pixels, and turns each dash into a dot if the cap is round.
  const lineDashPattern = useMemo(
    () => (Platform.OS === 'android' ? dashPattern?.map(PixelRatio.getPixelSizeForLayoutSize) : dashPattern),
    [dashPattern],
  );
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={strokeWidth}
      lineDashPattern={lineDashPattern}
      lineCap={dashPattern ? 'butt' : 'round'}
      lineJoin="round"
      zIndex={1}
      tappable={false}
    />
  );
};

/** Android positions a marker by `anchor`, iOS by `centerOffset`. */
export const NativeMarker = ({ marker: { point, size, offset, zIndex, element } }) => (
  <Marker
    coordinate={toCoordinate(point)}
    anchor={{ x: 0.5 - offset.x / size.width, y: 0.5 - offset.y / size.height }}
    centerOffset={offset}
    zIndex={zIndex}
  >
    {element}
  </Marker>
);
