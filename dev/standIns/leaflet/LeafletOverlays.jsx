import L from 'leaflet';
import { useEffect, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

const toLatLngs = (positions) => positions.map(([lng, lat]) => [lat, lng]);

/** Creates a layer once, and keeps it on `map` while the component is mounted. */
const useLayer = (map, createLayer) => {
  const [layer] = useState(createLayer);
  useLayoutEffect(() => {
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, layer]);
  return layer;
};

export const LeafletPolygon = ({ map, polygon: { rings, color, fillColor, strokeWidth } }) => {
  const layer = useLayer(map, () =>
    L.polygon(rings.map(toLatLngs), { interactive: false, smoothFactor: 0, className: 'map-polygon' }),
  );
  useLayoutEffect(() => {
    layer.setStyle({ color, fillColor, fillOpacity: 1, stroke: strokeWidth > 0, weight: strokeWidth });
  }, [layer, color, fillColor, strokeWidth]);
  return null;
};

export const LeafletLine = ({ map, line: { positions, color, strokeWidth, dashPattern } }) => {
  const layer = useLayer(map, () =>
    L.polyline(toLatLngs(positions), { interactive: false, smoothFactor: 0, className: 'map-line' }),
  );
  useLayoutEffect(() => {
    layer.setStyle({
      color,
      weight: strokeWidth,
      dashArray: dashPattern,
      lineCap: dashPattern ? 'butt' : 'round',
    });
  }, [layer, color, strokeWidth, dashPattern]);
  return null;
};

export const LeafletMarker = ({ map, marker: { point, size, offset, zIndex, element } }) => {
  const [container] = useState(() => document.createElement('div'));
  const layer = useLayer(map, () =>
    L.marker([point.lat, point.lng], {
      icon: L.divIcon({ html: container, className: '', iconSize: [0, 0] }),
      interactive: false,
      keyboard: false,
      zIndexOffset: zIndex * 10000,
    }),
  );
  useEffect(() => {
    layer.setLatLng([point.lat, point.lng]);
  }, [layer, point.lat, point.lng]);

  const position = { position: 'absolute', left: offset.x - size.width / 2, top: offset.y - size.height / 2 };
  return createPortal(<div style={position}>{element}</div>, container);
};
