import { zoneStatusStyles } from '../../constants/statusStyles.js';
import { palette, tones } from '../../constants/theme.js';
import { getBounds } from '../../domain/geometry/bounds.js';

const OUTLINE_DASH_PATTERN = [7, 4];
const LEG_DASH_PATTERN = [5, 6];

// Hexadecimal alpha suffixes for the theme's #RRGGBB colours.
const FILL_ALPHA = '21';
const SELECTED_FILL_ALPHA = '38';

const getStrokeWidth = (zone, isSelected) => (zone.type === 'highway' ? 4 : 2) + (isSelected ? 1 : 0);

const createZoneShapes = ({ key, rings, zone, status }, selectedZoneId) => {
  const isSelected = zone.id === selectedZoneId;
  const color = tones[zoneStatusStyles[status].tone].solid;
  const strokeWidth = getStrokeWidth(zone, isSelected);
  const polygon = {
    key,
    rings,
    color,
    fillColor: color + (isSelected ? SELECTED_FILL_ALPHA : FILL_ALPHA),
    strokeWidth: zone.is_outline_approximate ? 0 : strokeWidth,
  };
  // A polygon's own stroke cannot be dashed on Android.
  const lines = (zone.is_outline_approximate ? rings : []).map((positions, ringIndex) => ({
    key: `${key}:${ringIndex}`,
    positions,
    color,
    strokeWidth,
    dashPattern: OUTLINE_DASH_PATTERN,
  }));
  return { polygon, lines };
};

/** Zones that share an outline and a status are drawn once, because their fills would add up and hide the map. */
const removeRepeatedPolygons = (polygons, selectedZoneId) => {
  const polygonsByOutline = new Map();
  for (const polygon of polygons) {
    const [outerRing] = polygon.rings;
    const outlineKey = `${polygon.status}:${polygon.rings.length}:${outerRing.length}:${getBounds(outerRing)}`;
    if (!polygonsByOutline.has(outlineKey) || polygon.zone.id === selectedZoneId)
      polygonsByOutline.set(outlineKey, polygon);
  }
  return [...polygonsByOutline.values()];
};

/** The `polygons` and `lines` props of a map view. A shape's key changes whenever its vertices do. */
export const createMapShapes = ({ features, selectedZoneId, isLineDashed }) => {
  const zoneShapes = removeRepeatedPolygons(features.polygons, selectedZoneId).map((polygon) =>
    createZoneShapes(polygon, selectedZoneId),
  );
  const lines = zoneShapes.flatMap((shapes) => shapes.lines);
  if (features.line) {
    lines.push({
      key: `line:${features.line.version}`,
      positions: features.line.positions,
      color: palette.accent,
      strokeWidth: isLineDashed ? 3 : 4,
      dashPattern: isLineDashed ? LEG_DASH_PATTERN : undefined,
    });
  }
  return { polygons: zoneShapes.map((shapes) => shapes.polygon), lines };
};
