/** Tiles are 256 dp drawn at twice the density. */
export const TILE_PIXEL_SIZE = 512;

/**
 * The bundled tile layers, bottom first. Beyond `maxNativeZoom` a map view enlarges that zoom's tiles.
 * `backdrop` has only land, water and built-up areas, so it can be enlarged wherever `detail` has no tile.
 */
export const TILE_LAYERS = [
  { name: 'backdrop', pathTemplate: 'backdrop/{z}/{x}/{y}.png', minZoom: 8, maxNativeZoom: 8 },
  { name: 'detail', pathTemplate: '{z}/{x}/{y}.png', minZoom: 0, maxNativeZoom: 12 },
];
