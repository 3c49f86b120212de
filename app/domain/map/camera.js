import { getWorldSize, projectPoint, unprojectPixel } from './projection.js';

/** @typedef {{ center: { lat: number, lng: number }, zoom: number }} Camera */

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 14;
const MAX_RURAL_ZOOM = 11;
const DETAIL_RADIUS_M = 12_000;
/** A map view can end a move slightly off the requested zoom. */
const ZOOM_TOLERANCE = 0.25;

/** The area that the centre of the map stays in. The tile set extends half a screen beyond it. */
export const PAN_BOUNDS = [-11, 34.5, 32, 70];

/** The part of Europe that has zones. */
export const EUROPE_FOCUS = { bounds: [-4, 41, 17, 56] };

const FOCUS_INSET = 28;
const MIN_FOCUS_SIZE = 60;
const DEFAULT_FOCUS_MAX_ZOOM = 13;

const clamp = (value, min, max) => Math.max(min, Math.min(max, value));

/** `camera`, moved into the pan bounds and the zoom range. */
export const constrainCamera = ({ center, zoom }) => ({
  center: {
    lat: clamp(center.lat, PAN_BOUNDS[1], PAN_BOUNDS[3]),
    lng: clamp(center.lng, PAN_BOUNDS[0], PAN_BOUNDS[2]),
  },
  zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
});

/** Whether `camera` is outside the pan bounds by more than a map view's rounding error. */
export const isOutsidePanBounds = (camera) => {
  const actual = projectPoint(camera.center, camera.zoom);
  const constrained = projectPoint(constrainCamera(camera).center, camera.zoom);
  return Math.hypot(actual.x - constrained.x, actual.y - constrained.y) > 2;
};

/**
 * `camera`, zoomed out to MAX_RURAL_ZOOM if it is deeper than that with no zone nearby. Only zones have
 * detailed tiles around them, so a deeper view elsewhere would be empty.
 */
export const limitRuralZoom = (camera, zoneIndex) =>
  camera.zoom > MAX_RURAL_ZOOM + ZOOM_TOLERANCE &&
  zoneIndex.findZonesNearPoint(camera.center, DETAIL_RADIUS_M).length === 0
    ? { ...camera, zoom: MAX_RURAL_ZOOM }
    : camera;

/** The camera that shows all of `bounds` in a view of `size`. Its zoom is not constrained. */
export const getBoundsCamera = ([west, south, east, north], size) => {
  const topLeft = projectPoint({ lat: north, lng: west }, 0);
  const bottomRight = projectPoint({ lat: south, lng: east }, 0);
  const scale = Math.min(size.width / (bottomRight.x - topLeft.x), size.height / (bottomRight.y - topLeft.y));
  return {
    center: unprojectPixel({ x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 }, 0),
    zoom: Math.log2(scale),
  };
};

/**
 * The camera that puts `focus` in the middle of the part of the view that overlays leave free.
 * @param {{ bounds: number[], maxZoom?: number } | Camera} focus
 * @param {{ width: number, height: number }} size
 * @param {{ top?: number, bottom?: number }} [padding] Heights of the overlays in dp.
 * @returns {Camera}
 */
export const getFocusCamera = (focus, size, { top = 0, bottom = 0 } = {}) => {
  const freeHeight = size.height - top - bottom;
  const freeSize = {
    width: Math.max(MIN_FOCUS_SIZE, size.width - 2 * FOCUS_INSET),
    height: Math.max(MIN_FOCUS_SIZE, freeHeight - 2 * FOCUS_INSET, 0.8 * freeHeight),
  };
  const camera = focus.bounds ? getBoundsCamera(focus.bounds, freeSize) : focus;
  const maxZoom = focus.bounds ? (focus.maxZoom ?? DEFAULT_FOCUS_MAX_ZOOM) : MAX_ZOOM;
  const zoom = clamp(camera.zoom, MIN_ZOOM, Math.min(maxZoom, MAX_ZOOM));
  const { x, y } = projectPoint(camera.center, zoom);
  return constrainCamera({ center: unprojectPixel({ x, y: y + (bottom - top) / 2 }, zoom), zoom });
};

/** Bounds of what `camera` shows in a view of `size`, extended by `margin` dp on each side. */
export const getViewBounds = ({ center, zoom }, size, margin = 0) => {
  const { x, y } = projectPoint(center, zoom);
  const halfWidth = Math.min(size.width / 2 + margin, getWorldSize(zoom) / 2);
  const halfHeight = size.height / 2 + margin;
  const southWest = unprojectPixel({ x: x - halfWidth, y: y + halfHeight }, zoom);
  const northEast = unprojectPixel({ x: x + halfWidth, y: y - halfHeight }, zoom);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
};

/** The whole zoom level for which clusters, labels and simplified outlines are cached. */
export const getZoomLevel = (zoom) => clamp(Math.round(zoom), MIN_ZOOM, MAX_ZOOM);
