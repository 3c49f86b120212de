import Supercluster from 'supercluster';

import { getZoneMarkerSize } from './markerMetrics.js';
import { getWorldSize } from './projection.js';
import { STATUS_ORDER } from './zoneScene.js';

const MIN_TAPPABLE_SIZE_DP = 36;
const CLUSTER_RADIUS_DP = 46;

/** A ban or notice has a marker at every size, because colour alone must not carry the status. */
const needsMarker = ({ status, shape }, level) =>
  status !== 'normal' || shape.baseSize * 2 ** level < MIN_TAPPABLE_SIZE_DP;

/** One index per level, because a zone leaves the clusters at the level where it becomes tappable. */
const createClusterIndex = (entries, level) =>
  new Supercluster({
    minZoom: level,
    maxZoom: level,
    radius: CLUSTER_RADIUS_DP,
    extent: getWorldSize(0),
    nodeSize: 8,
  }).load(
    entries
      .filter((entry) => needsMarker(entry, level))
      // Supercluster seeds clusters in input order, so each ban collects its neighbours.
      .sort((first, second) => STATUS_ORDER.indexOf(second.status) - STATUS_ORDER.indexOf(first.status))
      .map((entry) => ({
        properties: entry,
        geometry: { type: 'Point', coordinates: [entry.shape.anchor.lng, entry.shape.anchor.lat] },
      })),
  );

const getWorstStatus = (entries) =>
  STATUS_ORDER[entries.reduce((rank, entry) => Math.max(rank, STATUS_ORDER.indexOf(entry.status)), 0)];

const createMarker = ({ properties, geometry }, clusterIndex) => {
  const entries = properties.cluster
    ? clusterIndex.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
    : [properties];
  const status = getWorstStatus(entries);
  const [lng, lat] = geometry.coordinates;
  return {
    key: `${entries[0].zone.id}:${entries.length}:${status}`,
    point: { lat, lng },
    size: getZoneMarkerSize(status, entries.length),
    status,
    entries,
  };
};

/**
 * The status markers within `viewBounds` at zoom `level`. Markers that would overlap are merged into
 * one, which has the worst status of its `entries`.
 */
export const getZoneMarkers = (scene, level, viewBounds) => {
  const { clusterIndex, markersById } = (scene.clustersByLevel[level] ??= {
    clusterIndex: createClusterIndex(scene.entries, level),
    markersById: new Map(),
  });
  return clusterIndex.getClusters(viewBounds, level).map((feature) => {
    const id = feature.properties.cluster_id ?? feature.properties.zone.id;
    if (!markersById.has(id)) markersById.set(id, createMarker(feature, clusterIndex));
    return markersById.get(id);
  });
};
