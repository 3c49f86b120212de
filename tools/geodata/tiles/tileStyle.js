import { palette } from '../../../app/constants/theme.js';

const colors = {
  land: palette.mapLand,
  water: palette.mapWater,
  urban: '#EDECE8',
  river: '#BBD2E0',
  motorway: '#F3DFB4',
  motorwayCasing: '#DFC795',
  road: '#FFFFFF',
  roadCasing: '#DDDBD5',
  border: '#B9AEB8',
};

/** Every tile uses these 16 colours, so that neighbours match and a pixel takes 4 bits. Seven are edge blends. */
export const TILE_PALETTE = [
  ...Object.values(colors),
  '#F2F2EE',
  '#E5E3DE',
  '#E7EDEE',
  '#D9E4EA',
  '#F5EDD9',
  '#EADDBF',
  '#D2CBD0',
];

export const LAND_COLOR = colors.land;

/** Line width in dp by zoom. The last width also applies to the zooms after it. */
const createWidths = (minZoom, widths) => ({
  minZoom,
  getWidth: (zoom) => widths[Math.min(zoom - minZoom, widths.length - 1)],
});

/** In drawing order. An entry with `getWidth` is stroked; the others are filled and make up the backdrop. */
export const TILE_STYLE = [
  { layer: 'urban', color: colors.urban, minZoom: 5 },
  { layer: 'river', color: colors.river, ...createWidths(5, [0.5, 0.7, 1, 1.4, 2, 3, 4, 5]) },
  { layer: 'sea', color: colors.water, minZoom: 0 },
  { layer: 'lake', color: colors.water, minZoom: 3 },
  { layer: 'railway', color: colors.roadCasing, ...createWidths(11, [0.9, 1]) },
  { layer: 'minorRoad', color: colors.roadCasing, ...createWidths(9, [0.8, 2.4, 2.8]) },
  { layer: 'mainRoad', color: colors.roadCasing, ...createWidths(7, [0.7, 1, 1.4, 2.8, 3.2]) },
  { layer: 'minorRoad', color: colors.road, ...createWidths(10, [1.4, 1.8]) },
  { layer: 'mainRoad', color: colors.road, ...createWidths(10, [1.8, 2.2]) },
  { layer: 'motorway', color: colors.motorwayCasing, ...createWidths(5, [0.4, 0.6, 0.8, 2, 2.6, 3.2, 3.8]) },
  { layer: 'motorway', color: colors.motorway, ...createWidths(8, [1.1, 1.6, 2.2, 2.8]) },
  { layer: 'border', color: colors.border, ...createWidths(2, [0.5, 0.5, 0.6, 0.7, 0.8, 1, 1.2]) },
];
