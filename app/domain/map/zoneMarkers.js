import Supercluster from 'supercluster';

import { toPoint, toPosition } from '../geometry/distance.js';
import { getZoneMarkerSize } from './markerMetrics.js';
import { getWorldSize } from './projection.js';

const MIN_TAPPABLE_SIZE_DP = 36;
/** Worst status first. Each is clustered on its own, so that a red count is a count of bans. */
const CLUSTER_RADII_DP = { ban: 30, notice: 30, normal: 42 };

/** A ban or notice has a marker at every size, because colour alone must not carry the status. */
const needsMarker = ({ status, shape }, level) =>
  status !== 'normal' || shape.baseSize * 2 ** level < MIN_TAPPABLE_SIZE_DP;

const toFeature = (entry) => ({
  properties: entry,
  geometry: { type: 'Point', coordinates: toPosition(entry.shape.anchor) },
});

/** Clusters are built per level, because a zone leaves them at the level where it becomes tappable. */
const createClusterLayers = (entries, level) =>
  Object.entries(CLUSTER_RADII_DP).map(([status, radius]) => {
    const options = { minZoom: level, maxZoom: level, radius, extent: getWorldSize(0), nodeSize: 8 };
    const features = entries
      .filter((entry) => entry.status === status && needsMarker(entry, level))
      .map(toFeature);
    return { status, index: new Supercluster(options).load(features), markersById: new Map() };
  });

const createMarker = ({ properties, geometry }, { status, index }) => {
  const entries = properties.cluster
    ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
    : [properties];
  return {
    key: `${entries[0].zone.id}:${entries.length}:${status}`,
    point: toPoint(geometry.coordinates),
    size: getZoneMarkerSize(status, entries.length),
    status,
    entries,
  };
};

/** The markers within `viewBounds` at zoom `level`, worst status first. Each stands for its `entries`. */
export const getZoneMarkers = (scene, level, viewBounds) =>
  (scene.clustersByLevel[level] ??= createClusterLayers(scene.entries, level)).flatMap((layer) =>
    layer.index.getClusters(viewBounds, level).map((feature) => {
      const id = feature.properties.cluster_id ?? feature.properties.zone.id;
      if (!layer.markersById.has(id)) layer.markersById.set(id, createMarker(feature, layer));
      return layer.markersById.get(id);
    }),
  );
