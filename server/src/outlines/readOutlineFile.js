import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { CommandError } from '../admin/CommandError.js';
import { describeCoordinateProblem } from './describeCoordinateProblem.js';
import { describeOtherFormat, describeOtherJson } from './describeFormat.js';
import { readFeatureProperties } from './featureProperties.js';

const MAX_FILE_MEGABYTES = 100;

async function readJson(filePath) {
  const stats = await stat(filePath);
  if (stats.isDirectory()) throw new CommandError(`${filePath} is a directory; expected a GeoJSON file.`);
  if (stats.size > MAX_FILE_MEGABYTES * 1e6) {
    throw new CommandError(
      `The file is larger than ${MAX_FILE_MEGABYTES} MB. Export only the zones' features.`,
    );
  }
  const bytes = await readFile(filePath);
  const formatProblem = describeOtherFormat(filePath, bytes);
  if (formatProblem) throw new CommandError(formatProblem);
  if (!isUtf8(bytes)) throw new CommandError('The file is not UTF-8 text, which GeoJSON requires.');
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new CommandError(`The file is not GeoJSON: it is not valid JSON (${error.message}).`);
  }
}

function listFeatures(filePath, document) {
  if (document?.type === 'FeatureCollection' && Array.isArray(document.features)) return document.features;
  if (document?.type === 'Feature') return [document];
  if (document?.coordinates || document?.geometries) return [{ geometry: document }];
  throw new CommandError(describeOtherJson(filePath, document));
}

function listPolygons(geometry) {
  if (geometry?.type === 'Polygon') return [geometry.coordinates];
  if (geometry?.type === 'MultiPolygon') return geometry.coordinates;
  if (geometry?.type === 'GeometryCollection') return geometry.geometries?.flatMap?.(listPolygons);
  return [];
}

const isListOf = (isItem) => (value) => Array.isArray(value) && value.every(isItem);
const isPosition = (value) => Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1]);
const isPolygonList = isListOf(isListOf(isListOf(isPosition)));

function readFeature(feature, index) {
  const number = index + 1;
  const polygons = listPolygons(feature?.geometry);
  if (!isPolygonList(polygons)) {
    throw new CommandError(
      `Feature ${number} has malformed coordinates: expected rings of [longitude, latitude] numbers.`,
    );
  }
  return { number, polygons, ...readFeatureProperties(feature ?? {}) };
}

/**
 * Reads a WGS84 GeoJSON file, or throws a `CommandError` that names the cause.
 * @returns {Promise<object[]>} Features numbered from 1. `polygons` is empty for points and lines.
 */
export async function readOutlineFile(filePath) {
  const document = await readJson(filePath);
  const features = listFeatures(filePath, document).map(readFeature);
  const coordinateProblem = describeCoordinateProblem(filePath, document.crs, features);
  if (coordinateProblem) throw new CommandError(coordinateProblem);
  if (features.every(({ polygons }) => polygons.length === 0)) {
    throw new CommandError('The file has no Polygon or MultiPolygon geometry.');
  }
  return features;
}
