import RBush from 'rbush';
import { MAX_ZOOM, MIN_ZOOM } from '../../../app/domain/map/camera.js';
import { encodeLabelCells } from '../../../app/domain/map/labelCells.js';
import { getLabelSize, isLabelKindShown } from '../../../app/domain/map/labelMetrics.js';
import { getWorldSize, projectPoint } from '../../../app/domain/map/projection.js';
import { readCountryLabels, readPlaceCandidates, readRoadCandidates } from './labelCandidates.js';

/** Free space around a label in dp. It sets the density, and leaves room for zone markers. */
const LABEL_SPACINGS = { road: 24, default: 10 };
const ROAD_REPEAT_DISTANCE_DP = 300;
/** Places that first appear at this level or deeper are kept only where the level has tiles. */
const VILLAGE_LEVEL = 11;
const MAX_TEXT_LENGTH = 26;

const getBox = (label, level, spacing) => {
  const { x, y } = projectPoint(label.point, level);
  const { width, height } = getLabelSize(label.kind, label.text);
  return {
    minX: x - width / 2 - spacing,
    minY: y - height / 2 - spacing,
    maxX: x + width / 2 + spacing,
    maxY: y + height / 2 + spacing,
    label,
  };
};

const hasRoom = (candidate, level, boxTree) => {
  if (boxTree.collides(getBox(candidate, level, LABEL_SPACINGS[candidate.kind] ?? LABEL_SPACINGS.default))) {
    return false;
  }
  const repeats = boxTree.search(
    getBox(candidate, level, candidate.kind === 'road' ? ROAD_REPEAT_DISTANCE_DP : 0),
  );
  return !repeats.some(({ label }) => label.text === candidate.text);
};

const getTileAt = (point, z) => {
  const { x, y } = projectPoint(point, z);
  return { z, x: Math.floor(x / getWorldSize(0)), y: Math.floor(y / getWorldSize(0)) };
};

/** Gives each candidate the first zoom level at which it has room beside the labels that outrank it. */
const assignLevels = (candidates) => {
  const labels = [];
  const assignedCandidates = new Set();
  for (let level = MIN_ZOOM; level <= MAX_ZOOM; level += 1) {
    const shownLabels = labels.filter((label) => isLabelKindShown(label.kind, level));
    const boxTree = new RBush().load(shownLabels.map((label) => getBox(label, level, 0)));
    for (const candidate of candidates) {
      const isEligible = candidate.minLevel <= level && isLabelKindShown(candidate.kind, level);
      if (!isEligible || assignedCandidates.has(candidate)) continue;
      // A metropolis never waits for room, or a suburb's name would stand in for it.
      if (candidate.kind !== 'metropolis' && !hasRoom(candidate, level, boxTree)) continue;
      assignedCandidates.add(candidate);
      labels.push({ ...candidate, level });
      boxTree.insert(getBox(candidate, level, 0));
    }
  }
  return labels;
};

/** Builds the content of assets/mapLabels.json. */
export const buildLabels = async (naturalEarthDirectory, hasTile) => {
  const places = readPlaceCandidates().filter(
    ({ text, point, minLevel }) =>
      text.length <= MAX_TEXT_LENGTH &&
      (minLevel < VILLAGE_LEVEL || hasTile(getTileAt(point, VILLAGE_LEVEL))),
  );
  const getPlaces = (kind) => places.filter((place) => place.kind === kind);
  // The app fits country names into the space that the other labels leave.
  const labels = [
    ...(await readCountryLabels(naturalEarthDirectory)),
    ...assignLevels([
      ...getPlaces('metropolis'),
      ...getPlaces('city'),
      ...(await readRoadCandidates(naturalEarthDirectory)),
      ...getPlaces('town'),
      ...getPlaces('district'),
    ]),
  ];
  console.log(`Built ${labels.length} labels.`);
  return encodeLabelCells(labels);
};
