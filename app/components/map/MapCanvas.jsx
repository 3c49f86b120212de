import { useEffect, useEffectEvent, useMemo } from 'react';
import { useServices } from '../../context/ServicesContext.jsx';
import { EUROPE_FOCUS } from '../../domain/map/camera.js';
import { resolveMapPress } from '../../domain/map/mapPress.js';
import { getMetersPerPixel } from '../../domain/map/projection.js';
import { useZoneIndex } from '../../hooks/useZoneIndex.js';
import { createMapMarkers } from './createMapMarkers.jsx';
import { createMapShapes } from './createMapShapes.js';
import { useMapCamera } from './useMapCamera.js';
import { useMapFeatures } from './useMapFeatures.js';
import { useZoneScene } from './useZoneScene.js';

const NO_STOPS = [];

/** The content of ZoneMap, once its `size` is known. ZoneMap documents the props. */
const MapCanvas = ({
  size,
  date,
  zoneIds,
  zoneTypes,
  selectedZoneId,
  stops = NO_STOPS,
  line,
  pin,
  userLocation,
  focus = EUROPE_FOCUS,
  padding,
  isInteractive = true,
  onZonesPress,
  onPress,
  onCameraChange,
}) => {
  const { MapView } = useServices();
  const zoneIndex = useZoneIndex();
  const scene = useZoneScene({ date, zoneIds, zoneTypes });
  const { camera, targetCamera, moveToFocus, handleCameraChange } = useMapCamera({
    focus,
    size,
    padding,
    zoneIndex,
  });
  const features = useMapFeatures({
    scene,
    camera,
    size,
    linePoints: line?.points,
    stops,
    pin,
    userLocation,
  });

  const isLineDashed = line?.isDashed;
  const { polygons, lines } = useMemo(
    () => createMapShapes({ features, selectedZoneId, isLineDashed }),
    [features, selectedZoneId, isLineDashed],
  );
  const markers = useMemo(
    () => createMapMarkers({ features, stops, pin, userLocation }),
    [features, stops, pin, userLocation],
  );

  const reportCamera = useEffectEvent(() =>
    onCameraChange?.({ ...camera, metersPerPixel: getMetersPerPixel(camera) }),
  );
  useEffect(() => {
    reportCamera();
  }, [camera]);

  const handlePress = (point) => {
    const { zoneMarkers } = features;
    const result =
      onZonesPress && resolveMapPress({ point, zoom: camera.zoom, scene, zoneMarkers, zoneIndex });
    if (result?.focus) moveToFocus(result.focus);
    else if (result?.zones.length > 0) onZonesPress(result.zones);
    else onPress?.(point);
  };

  return (
    <MapView
      size={size}
      targetCamera={targetCamera}
      isInteractive={isInteractive}
      polygons={polygons}
      lines={lines}
      markers={markers}
      onPress={handlePress}
      onCameraChange={handleCameraChange}
    />
  );
};

export default MapCanvas;
