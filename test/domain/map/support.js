import { createLabelSource, encodeLabelCells } from '../../../app/domain/map/labelCells.js';
import { getMapFeatures } from '../../../app/domain/map/mapFeatures.js';
import { createZoneScene } from '../../../app/domain/map/zoneScene.js';
import { buildSquareGeometry, buildZone, TEST_DATE } from '../../support/builders.js';

export const BERLIN = { lat: 52.5, lng: 13.4 };
export const PHONE_SIZE = { width: 390, height: 844 };

export const buildSquareZone = (id, square, overrides) =>
  buildZone({ id, name: id, geometry: buildSquareGeometry(square), ...overrides });

/** A motorway of 70 km by 110 m that runs east from 47.3 N, 11 E. */
export const buildHighwayZone = () => {
  const ring = [
    [11, 47.3],
    [12, 47.3],
    [12, 47.301],
    [11, 47.301],
    [11, 47.3],
  ];
  return buildZone({
    id: 'highway',
    type: 'highway',
    geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
  });
};

/** A closed ring around `center`. Every second vertex is `toothDepth` degrees further out. */
export const buildRing = ({ center = BERLIN, radius = 0.1, vertexCount, toothDepth = 0 }) => {
  const positions = Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const distance = radius + (index % 2) * toothDepth;
    return [center.lng + distance * Math.cos(angle), center.lat + distance * Math.sin(angle)];
  });
  return [...positions, positions[0]];
};

export const buildRingZone = (rings, overrides) =>
  buildZone({ geometry: { type: 'MultiPolygon', coordinates: [rings] }, ...overrides });

/** The scene of `zones` on TEST_DATE, and its features on a phone. */
export const drawMap = ({ zones = [], notices = [], labels = [], center = BERLIN, zoom, ...options }) => {
  const scene = createZoneScene({ zones, notices, date: TEST_DATE });
  const features = getMapFeatures({
    scene,
    labelSource: createLabelSource(encodeLabelCells(labels)),
    camera: { center, zoom },
    size: PHONE_SIZE,
    getCountryName: (code) => `Name of ${code}`,
    ...options,
  });
  return { scene, ...features };
};
