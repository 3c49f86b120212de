import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../constants/theme.js';
import MapCanvas from './map/MapCanvas.jsx';

/**
 * The map of cached zones, coloured by their status on `date`. It fills its parent. Keep array and object
 * props referentially stable: a new `focus` object moves the camera, and the others recompute the features.
 * @param {object} props
 * @param {string} props.date
 * @param {string[]} [props.zoneIds] Draws only these zones.
 * @param {string[]} [props.zoneTypes] Draws only zones of these types.
 * @param {string} [props.selectedZoneId]
 * @param {{ lat: number, lng: number }[]} [props.stops] Numbered from 1.
 * @param {{ points: number[][], isDashed?: boolean }} [props.line] `points` are `[lng, lat]` pairs.
 * @param {{ lat: number, lng: number }} [props.pin]
 * @param {{ lat: number, lng: number }} [props.userLocation]
 * @param {{ bounds: number[], maxZoom?: number } | { center: object, zoom: number }} [props.focus]
 * @param {{ top?: number, bottom?: number }} [props.padding] Overlay heights that `focus` keeps clear of.
 * @param {boolean} [props.isInteractive]
 * @param {(zones: object[]) => void} [props.onZonesPress] Receives the one or more zones under a press.
 * @param {(point: object) => void} [props.onPress] Receives the presses that `onZonesPress` does not.
 * @param {(camera: { center: object, zoom: number, metersPerPixel: number }) => void} [props.onCameraChange]
 */
const ZoneMap = ({ accessibilityLabel, style, ...canvasProps }) => {
  const [size, setSize] = useState(null);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A screen that is hidden behind another one can be laid out with no size.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  };

  return (
    <View
      testID="zone-map"
      accessible={Boolean(accessibilityLabel)}
      role={accessibilityLabel ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={[styles.map, style]}
      onLayout={handleLayout}
    >
      {size && <MapCanvas size={size} {...canvasProps} />}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: palette.mapLand },
});

export default ZoneMap;
