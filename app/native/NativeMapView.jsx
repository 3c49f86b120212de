import { useState } from 'react';
import MapSurface from './map/MapSurface.jsx';
import { NativeLine, NativeMarker, NativePolygon } from './map/NativeOverlays.jsx';
import { useMapChildren } from './map/useMapChildren.js';
import { useTileOverlays } from './map/useTileOverlays.jsx';

/** `services.MapView` on react-native-maps. It only draws; docs/map.md describes the props. */
const NativeMapView = ({ targetCamera, polygons, lines, markers, onCameraChange, ...surfaceProps }) => {
  const { children, mapKey } = useMapChildren([
    ...useTileOverlays(),
    ...polygons.map((polygon) => <NativePolygon key={`polygon:${polygon.key}`} polygon={polygon} />),
    ...lines.map((line) => <NativeLine key={`line:${line.key}`} line={line} />),
    ...markers.map((marker) => <NativeMarker key={`marker:${marker.key}`} marker={marker} />),
  ]);

  // A new map starts where the user left the previous one, unless the target has changed since.
  const [lastMove, setLastMove] = useState(null);
  const handleCameraChange = (camera) => {
    setLastMove({ camera, targetCamera });
    onCameraChange(camera);
  };

  return (
    <MapSurface
      key={mapKey}
      initialCamera={lastMove?.targetCamera === targetCamera ? lastMove.camera : targetCamera}
      targetCamera={targetCamera}
      onCameraChange={handleCameraChange}
      {...surfaceProps}
    >
      {children}
    </MapSurface>
  );
};

export default NativeMapView;
