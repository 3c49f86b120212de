import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { PARSE_OPTIONS, textSchema } from './fieldSchemas.js';

const ringSchema = z
  .array(z.tuple([z.number(), z.number()]))
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), 'the first and last position must be equal');

const outlineSchema = z.object({
  properties: z.object({
    outline_source: textSchema,
    outline_accuracy_m: z.int().min(0),
  }),
  geometry: z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(ringSchema).min(1)).min(1),
  }),
});

const isWithinBounds = ([lng, lat], [west, south, east, north]) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

function describeBoundsProblem(geometry, bounds) {
  const position = geometry.coordinates.flat(2).find((candidate) => !isWithinBounds(candidate, bounds));
  if (!position) return undefined;
  return isWithinBounds(position.toReversed(), bounds)
    ? `position [${position}] has swapped coordinates; the order is [longitude, latitude]`
    : `position [${position}] is outside the country's bounds [${bounds}]`;
}

/**
 * Reads an approximate outline, whose positions must lie within `bounds` ([west, south, east, north]).
 * @returns {Promise<{ outline?: object, problem?: string }>} `outline` holds the zone's outline columns.
 */
export async function readShippedOutline(filePath, bounds) {
  let feature;
  try {
    feature = JSON.parse(await readFile(filePath, 'utf8'));
  } catch (error) {
    return { problem: error.code === 'ENOENT' ? 'the file does not exist' : error.message };
  }
  const { data, error } = outlineSchema.safeParse(feature, PARSE_OPTIONS);
  if (error) return { problem: `${error.issues[0].path.join('.')}: ${error.issues[0].message}` };
  return {
    outline: { ...data.properties, geometry: data.geometry, is_outline_approximate: true },
    problem: describeBoundsProblem(data.geometry, bounds),
  };
}
