import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';
import { TILE_PIXEL_SIZE } from '../../../app/constants/tileLayers.js';
import { getWorldSize } from '../../../app/domain/map/projection.js';
import { LAND_COLOR, TILE_PALETTE } from './tileStyle.js';

const PIXELS_PER_DP = TILE_PIXEL_SIZE / getWorldSize(0);
const MIN_STEP_PX = 0.5;
const MIN_RING_SIZE_PX = 1.5;

const context = createCanvas(TILE_PIXEL_SIZE, TILE_PIXEL_SIZE).getContext('2d');
const paletteChannels = TILE_PALETTE.map((color) => Buffer.from(`${color.slice(1)}FF`, 'hex'));
const paletteColorsByPixel = new Map();

const traceShape = ({ positions, bounds, isRing }, { z, x, y }) => {
  const scale = 2 ** z * PIXELS_PER_DP;
  if (isRing && Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]) * scale < MIN_RING_SIZE_PX) return;
  let previous = null;
  positions.forEach((position, index) => {
    const pixel = [position[0] * scale - x * TILE_PIXEL_SIZE, position[1] * scale - y * TILE_PIXEL_SIZE];
    const step = previous && Math.abs(pixel[0] - previous[0]) + Math.abs(pixel[1] - previous[1]);
    if (previous && step < MIN_STEP_PX && index < positions.length - 1) return;
    context[previous ? 'lineTo' : 'moveTo'](pixel[0], pixel[1]);
    previous = pixel;
  });
};

const drawStyleEntry = ({ layer, color, getWidth }, shapes, tile) => {
  context.beginPath();
  for (const shape of shapes) if (shape.layer === layer) traceShape(shape, tile);
  Object.assign(context, { fillStyle: color, strokeStyle: color, lineCap: 'round', lineJoin: 'round' });
  if (getWidth) {
    context.lineWidth = getWidth(tile.z) * PIXELS_PER_DP;
    context.stroke();
  } else {
    context.fill('evenodd');
  }
};

const findPaletteColor = (pixel) => {
  if (!paletteColorsByPixel.has(pixel)) {
    const channels = new Uint8Array(Uint32Array.of(pixel).buffer);
    const distances = paletteChannels.map((color) =>
      Math.hypot(...channels.map((value, index) => Math.abs(value - color[index]))),
    );
    paletteColorsByPixel.set(
      pixel,
      paletteChannels[distances.indexOf(Math.min(...distances))].readUInt32LE(),
    );
  }
  return paletteColorsByPixel.get(pixel);
};

/** Draws `shapes` with the entries of `style`, and returns RGBA pixels in the tile palette. */
export const renderTile = (shapes, tile, style) => {
  context.reset();
  context.fillStyle = LAND_COLOR;
  context.fillRect(0, 0, TILE_PIXEL_SIZE, TILE_PIXEL_SIZE);
  for (const entry of style) if (tile.z >= entry.minZoom) drawStyleEntry(entry, shapes, tile);
  const { data } = context.getImageData(0, 0, TILE_PIXEL_SIZE, TILE_PIXEL_SIZE);
  const pixels = new Uint32Array(data.buffer.slice(0));
  let sourcePixel = null;
  let paletteColor = null;
  for (let index = 0; index < pixels.length; index += 1) {
    if (pixels[index] !== sourcePixel) paletteColor = findPaletteColor((sourcePixel = pixels[index]));
    pixels[index] = paletteColor;
  }
  return pixels;
};

/** Encodes the result of `renderTile` as an indexed PNG. */
export const encodeTile = (pixels) =>
  sharp(Buffer.from(pixels.buffer), { raw: { width: TILE_PIXEL_SIZE, height: TILE_PIXEL_SIZE, channels: 4 } })
    .removeAlpha()
    .png({ palette: true, colours: TILE_PALETTE.length, dither: 0, effort: 7, compressionLevel: 9 })
    .toBuffer();
