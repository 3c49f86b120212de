import { getViewBounds, getZoomLevel } from './camera.js';
import { placeLabels } from './labelPlacement.js';
import { getMapShapes } from './mapShapes.js';
import { POINT_MARKER_SIZE } from './markerMetrics.js';
import { separateMarkers } from './markerPlacement.js';
import { getZoneMarkers } from './zoneMarkers.js';

// Features are prepared beyond the edge of the view, so that they are in place during the next pan.
const SHAPE_MARGIN_DP = 130;
const MARKER_MARGIN_DP = 80;
const LABEL_MARGIN_DP = 30;

/**
 * Everything to draw for one camera position.
 * @param {object} options
 * @param {object} options.scene From `createZoneScene`.
 * @param {object} options.labelSource From `createLabelSource`.
 * @param {import('./camera.js').Camera} options.camera
 * @param {{ width: number, height: number }} options.size
 * @param {object} [options.linePath] From `createPath`.
 * @param {{ lat: number, lng: number }[]} [options.markedPoints] Stops and pins, which the other markers avoid.
 * @param {(countryCode: string) => string} options.getCountryName
 */
export const getMapFeatures = ({
  scene,
  labelSource,
  camera,
  size,
  linePath,
  markedPoints = [],
  getCountryName,
}) => {
  const level = getZoomLevel(camera.zoom);
  const viewBounds = getViewBounds(camera, size, SHAPE_MARGIN_DP);
  const { polygons, line } = getMapShapes({ scene, linePath, level, viewBounds });
  const pointMarkers = markedPoints.map((point) => ({ point, size: POINT_MARKER_SIZE }));
  const zoneMarkers = separateMarkers(
    getZoneMarkers(scene, level, getViewBounds(camera, size, MARKER_MARGIN_DP)),
    pointMarkers,
    camera.zoom,
  );
  const candidates = labelSource.findLabels(level, getViewBounds(camera, size, LABEL_MARGIN_DP));
  const labels = placeLabels({
    labels: [
      ...candidates.filter(({ kind }) => kind !== 'country'),
      ...candidates
        .filter(({ kind }) => kind === 'country')
        .map((label) => ({ ...label, text: getCountryName(label.text) })),
    ],
    markers: [...pointMarkers, ...zoneMarkers],
    zoom: camera.zoom,
  });
  return { polygons, line, zoneMarkers, labels };
};
