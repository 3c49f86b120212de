import { getBounds } from '../geometry/bounds.js';
import { toPosition } from '../geometry/distance.js';
import { doBoundsIntersect } from './bounds.js';
import { MAX_ZOOM } from './camera.js';
import { getMetersPerPixel, projectPoint } from './projection.js';

// Half of a 48 dp touch target.
const TOUCH_RADIUS_DP = 24;
const EDGE_TOLERANCE_DP = 8;
const MAX_CLUSTER_ZOOM_STEP = 3;

const findPressedMarker = (zoneMarkers, point, zoom) => {
  const pixel = projectPoint(point, zoom);
  return zoneMarkers
    .map((marker) => {
      const { x, y } = projectPoint(marker.point, zoom);
      return { marker, distance: Math.hypot(x - pixel.x, y - pixel.y) };
    })
    .filter(({ marker, distance }) => distance <= Math.max(TOUCH_RADIUS_DP, marker.size.width / 2))
    .sort((first, second) => first.distance - second.distance)[0]?.marker;
};

/** Zones that overlap, such as the two of one city, do not separate at any zoom. */
const canSeparateByZoom = (entries, zoom) =>
  zoom < MAX_ZOOM - 1 &&
  !entries.every(({ shape }) =>
    entries.every((other) => doBoundsIntersect(shape.bounds, other.shape.bounds)),
  );

const getClusterFocus = (entries, zoom) => ({
  bounds: getBounds(entries.map(({ shape }) => toPosition(shape.anchor))),
  maxZoom: zoom + MAX_CLUSTER_ZOOM_STEP,
});

const findZonesUnderPress = (zoneIndex, point, zoom, isShown) => {
  const metersPerPixel = getMetersPerPixel({ center: point, zoom });
  const findNearZones = (radiusDp) =>
    zoneIndex.findZonesNearPoint(point, radiusDp * metersPerPixel).filter(isShown);
  const highwayZones = findNearZones(TOUCH_RADIUS_DP).filter((zone) => zone.type === 'highway');
  const zones = [...zoneIndex.findZonesAtPoint(point).filter(isShown), ...highwayZones];
  return zones.length > 0 ? zones : findNearZones(EDGE_TOLERANCE_DP);
};

/**
 * Decides what a press at `point` means: `{ focus }` to zoom into a cluster, or `{ zones }`, which is
 * empty when nothing was hit. Hit tests use the full outlines of `zoneIndex`, not the drawn ones.
 */
export const resolveMapPress = ({ point, zoom, scene, zoneMarkers, zoneIndex }) => {
  const isShown = (zone) => scene.zoneIds.has(zone.id);
  const marker = findPressedMarker(zoneMarkers, point, zoom);
  if (marker && canSeparateByZoom(marker.entries, zoom))
    return { focus: getClusterFocus(marker.entries, zoom) };

  const zones = marker
    ? marker.entries.flatMap(({ zone, shape }) => [
        zone,
        ...zoneIndex.findZonesAtPoint(shape.anchor).filter(isShown),
      ])
    : findZonesUnderPress(zoneIndex, point, zoom, isShown);
  return { zones: [...new Map(zones.map((zone) => [zone.id, zone])).values()] };
};
