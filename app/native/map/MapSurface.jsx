import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/map/camera.js';
import { toCamera, toPoint, toRegion } from './mapRegion.js';

const ANIMATION_DURATION_MS = 400;
// On Apple Maps the library derives its zoom limits from 512 dp tiles, so they count one level lower.
const ZOOM_LIMIT_OFFSET = Platform.OS === 'ios' ? -1 : 0;

/** One native map. It starts at `initialCamera`, and moves to each later `targetCamera`. */
const MapSurface = ({
  size,
  initialCamera,
  targetCamera,
  isInteractive,
  onPress,
  onCameraChange,
  children,
}) => {
  const mapRef = useRef(null);
  const [initialTarget] = useState(targetCamera);
  const [initialRegion] = useState(() => toRegion(initialCamera, size));
  const [isReady, setIsReady] = useState(false);

  const moveCamera = useEffectEvent((camera) =>
    mapRef.current.animateToRegion(toRegion(camera, size), ANIMATION_DURATION_MS),
  );
  useEffect(() => {
    if (isReady && targetCamera !== initialTarget) moveCamera(targetCamera);
  }, [isReady, targetCamera, initialTarget]);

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
      {children}
    </MapView>
  );
};

export default MapSurface;
