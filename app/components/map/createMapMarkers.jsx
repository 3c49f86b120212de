import { POINT_MARKER_SIZE } from '../../domain/map/markerMetrics.js';
import LocationMarker from './LocationMarker.jsx';
import MapLabel from './MapLabel.jsx';
import MapPin, { MAP_PIN_SIZE } from './MapPin.jsx';
import MarkerFrame from './MarkerFrame.jsx';
import StopMarker from './StopMarker.jsx';
import ZoneMarker from './ZoneMarker.jsx';

// Android draws a marker into a bitmap of its frame, which would cut off the shadow and wide glyphs.
const FRAME_MARGIN = { width: 16, height: 8 };
const NO_OFFSET = { x: 0, y: 0 };
const Z_INDEXES = { label: 1, normal: 2, notice: 3, ban: 4, point: 5 };

const createMarker = ({ key, point, size, offset = NO_OFFSET }, layer, content) => {
  const frameSize = { width: size.width + FRAME_MARGIN.width, height: size.height + FRAME_MARGIN.height };
  return {
    key,
    point,
    offset,
    size: frameSize,
    zIndex: Z_INDEXES[layer],
    element: <MarkerFrame size={frameSize}>{content}</MarkerFrame>,
  };
};

/** The `markers` prop of a map view. `offset` moves a marker's centre away from its `point`, in dp. */
export const createMapMarkers = ({ features, stops, pin, userLocation }) =>
  [
    ...features.labels.map((label) =>
      createMarker(
        { ...label, key: `${label.key}:${label.text}` },
        'label',
        <MapLabel kind={label.kind} text={label.text} />,
      ),
    ),
    ...features.zoneMarkers.map((marker) =>
      createMarker(
        marker,
        marker.status,
        <ZoneMarker status={marker.status} zoneCount={marker.entries.length} />,
      ),
    ),
    ...stops.map((point, index) =>
      createMarker(
        { key: `stop-${index}`, point, size: POINT_MARKER_SIZE },
        'point',
        <StopMarker number={index + 1} />,
      ),
    ),
    userLocation &&
      createMarker(
        { key: 'location', point: userLocation, size: POINT_MARKER_SIZE },
        'point',
        <LocationMarker />,
      ),
    pin && createMarker({ key: 'pin', point: pin, size: MAP_PIN_SIZE }, 'point', <MapPin />),
  ].filter(Boolean);
