import 'leaflet/dist/leaflet.css';
import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { TILE_LAYERS } from '../../app/constants/tileLayers.js';
import { MAX_ZOOM, MIN_ZOOM } from '../../app/domain/map/camera.js';
import { LeafletLine, LeafletMarker, LeafletPolygon } from './leaflet/LeafletOverlays.jsx';

const createMap = (container, tileBaseUrl, { center, zoom }) => {
  const map = L.map(container, {
    center,
    zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    wheelPxPerZoomLevel: 30,
    zoomControl: false,
    attributionControl: false,
  });
  for (const { pathTemplate, minZoom, maxNativeZoom } of TILE_LAYERS) {
    L.tileLayer(`${tileBaseUrl}/${pathTemplate}`, {
      minZoom,
      maxNativeZoom,
      errorTileUrl: L.Util.emptyImageUrl,
    }).addTo(map);
  }
  return map;
};

/** Creates `services.MapView` for the browser preview, over the tiles that `tileBaseUrl` serves. */
export const createLeafletMapView = ({ tileBaseUrl }) => {
  const LeafletMapView = ({
    size,
    targetCamera,
    isInteractive,
    polygons,
    lines,
    markers,
    onPress,
    onCameraChange,
  }) => {
    const containerRef = useRef(null);
    const [initialCamera] = useState(targetCamera);
    const [map, setMap] = useState(null);

    const handleClick = useEffectEvent(({ latlng }) => onPress({ lat: latlng.lat, lng: latlng.lng }));
    const handleMoveEnd = useEffectEvent(({ target }) => {
      const { lat, lng } = target.getCenter();
      onCameraChange({ center: { lat, lng }, zoom: target.getZoom() });
    });

    useEffect(() => {
      const createdMap = createMap(containerRef.current, tileBaseUrl, initialCamera);
      createdMap.on('click', (event) => handleClick(event));
      createdMap.on('moveend', (event) => handleMoveEnd(event));
      setMap(createdMap);
      return () => {
        createdMap.remove();
      };
    }, [initialCamera]);

    useEffect(() => {
      map?.invalidateSize();
    }, [map, size]);

    useEffect(() => {
      // Leaflet drops a view change that arrives during a zoom animation.
      map?.setView(targetCamera.center, targetCamera.zoom, { animate: false });
    }, [map, targetCamera]);

    return (
      <div
        style={{ position: 'absolute', inset: 0, zIndex: 0, pointerEvents: isInteractive ? 'auto' : 'none' }}
      >
        <div ref={containerRef} style={{ height: '100%', background: 'none', outline: 'none' }} />
        {map && polygons.map((polygon) => <LeafletPolygon key={polygon.key} map={map} polygon={polygon} />)}
        {map && lines.map((line) => <LeafletLine key={line.key} map={map} line={line} />)}
        {map && markers.map((marker) => <LeafletMarker key={marker.key} map={map} marker={marker} />)}
      </div>
    );
  };
  return LeafletMapView;
};
