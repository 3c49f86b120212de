import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM } from '../domain/map/camera.js';
import BundledTiles from './map/BundledTiles.jsx';
import { toCamera, toPoint, toRegion } from './map/mapRegion.js';
import { NativeLine, NativeMarker, NativePolygon } from './map/NativeOverlays.jsx';

const ANIMATION_DURATION_MS = 400;
// On Apple Maps the library derives its zoom limits from 512 dp tiles, so they count one level lower.
const ZOOM_LIMIT_OFFSET = Platform.OS === 'ios' ? -1 : 0;

/** `services.MapView` on react-native-maps. It only draws; docs/map.md describes the props. */
const NativeMapView = ({
  size,
  targetCamera,
  isInteractive,
  polygons,
  lines,
  markers,
  onPress,
  onCameraChange,
}) => {
  const mapRef = useRef(null);
  const [initialCamera] = useState(targetCamera);
  const [initialRegion] = useState(() => toRegion(targetCamera, size));
  const [isReady, setIsReady] = useState(false);

  const moveCamera = useEffectEvent((camera) =>
    mapRef.current.animateToRegion(toRegion(camera, size), ANIMATION_DURATION_MS),
  );
  useEffect(() => {
    if (isReady && targetCamera !== initialCamera) moveCamera(targetCamera);
  }, [isReady, targetCamera, initialCamera]);

  // A marker consumes the press on both platforms, and reports its own coordinate instead.
  const handlePress = ({ nativeEvent }) => onPress(toPoint(nativeEvent.coordinate));

  return (
    <MapView
      ref={mapRef}
      testID="native-map"
      style={StyleSheet.absoluteFill}
      mapType="none"
      userInterfaceStyle="light"
      initialRegion={initialRegion}
      minZoomLevel={MIN_ZOOM + ZOOM_LIMIT_OFFSET}
      maxZoomLevel={MAX_ZOOM + ZOOM_LIMIT_OFFSET}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onMarkerPress={handlePress}
      onRegionChangeComplete={(region) => onCameraChange(toCamera(region, size))}
    >
      <BundledTiles />
      {polygons.map((polygon) => (
        <NativePolygon key={polygon.key} polygon={polygon} />
      ))}
      {lines.map((line) => (
        <NativeLine key={line.key} line={line} />
      ))}
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
};

export default NativeMapView;
