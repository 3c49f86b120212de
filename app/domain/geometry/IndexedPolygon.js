import Flatbush from 'flatbush';
import { expandBounds, getBounds } from './bounds.js';
import {
  getDistanceToSegment,
  getIntersectionFraction,
  getNearestFraction,
  getOrientation,
} from './distance.js';

const indexEdges = (rings) => {
  const starts = rings.flatMap((ring) => ring.slice(0, -1));
  const ends = rings.flatMap((ring) => ring.slice(1));
  const tree = new Flatbush(starts.length, 8);
  for (let index = 0; index < starts.length; index++) {
    const start = starts[index];
    const end = ends[index];
    tree.add(
      Math.min(start[0], end[0]),
      Math.min(start[1], end[1]),
      Math.max(start[0], end[0]),
      Math.max(start[1], end[1]),
    );
  }
  tree.finish();
  return { starts, ends, tree };
};

/** One polygon with its holes. The R-tree of its edges is built on first use: most are never queried. */
export class IndexedPolygon {
  /** @param {number[][][]} rings Closed GeoJSON rings, the outer ring first. */
  constructor(rings) {
    this.rings = rings;
    this.bounds = getBounds(rings[0]);
    this.edges = null;
  }

  getEdges() {
    return (this.edges ??= indexEdges(this.rings));
  }

  /** Counts the crossings of an eastward ray. Positions on any ring, a hole's too, are inside. */
  containsPosition(position) {
    const { starts, ends, tree } = this.getEdges();
    const lng = position[0];
    const lat = position[1];
    const edgeIndexes = tree.search(lng, lat, Infinity, lat);
    let isInside = false;
    for (let index = 0; index < edgeIndexes.length; index++) {
      const start = starts[edgeIndexes[index]];
      const end = ends[edgeIndexes[index]];
      const orientation = getOrientation(start, end, position);
      if (orientation === 0 && (start[0] <= lng || end[0] <= lng)) return true;
      const isUpward = end[1] > lat;
      if (isUpward !== start[1] > lat && isUpward === orientation < 0) isInside = !isInside;
    }
    return isInside;
  }

  /** Tests whether the bounding box of any edge intersects `bounds` and satisfies `predicate`. */
  hasEdgeInBounds(bounds, predicate) {
    const { starts, ends, tree } = this.getEdges();
    const filterEdge = predicate && ((index) => predicate(starts[index], ends[index]));
    return tree.collides(bounds[0], bounds[1], bounds[2], bounds[3], filterEdge);
  }

  /** Tests whether `position` is inside the polygon or within `radiusMeters` of its outline. */
  isNearPosition(position, radiusMeters) {
    return (
      this.containsPosition(position) ||
      this.hasEdgeInBounds(
        expandBounds(getBounds([position]), radiusMeters),
        (start, end) => getDistanceToSegment(position, start, end) <= radiusMeters,
      )
    );
  }

  /** Returns the fraction of the segment at which it first touches the outline, or null. */
  findCrossing(start, end) {
    const { starts, ends, tree } = this.getEdges();
    const fractions = tree
      .search(...getBounds([start, end]))
      .map((index) => getIntersectionFraction(start, end, starts[index], ends[index]))
      .filter((fraction) => fraction !== null);
    return fractions.length > 0 ? Math.min(...fractions) : null;
  }

  /** Returns a fraction of the segment that is within `radiusMeters` of the outline, or null. */
  findApproach(start, end, radiusMeters) {
    let fraction = null;
    // Two segments that do not cross are nearest at an end of one of them. `edgeEnd` is tested as the
    // start of the next edge.
    const isEdgeNear = (edgeStart, edgeEnd) => {
      if (getDistanceToSegment(start, edgeStart, edgeEnd) <= radiusMeters) fraction = 0;
      else if (getDistanceToSegment(edgeStart, start, end) <= radiusMeters) {
        fraction = getNearestFraction(edgeStart, start, end);
      } else if (getDistanceToSegment(end, edgeStart, edgeEnd) <= radiusMeters) fraction = 1;
      return fraction !== null;
    };
    this.hasEdgeInBounds(expandBounds(getBounds([start, end]), radiusMeters), isEdgeNear);
    return fraction;
  }

  /**
   * Finds where the line through `positions` first comes within `radiusMeters` of the polygon.
   * @returns {number | null} The line offset: a segment's index plus a fraction of that segment.
   */
  findLineContact(positions, lineBounds, radiusMeters) {
    if (this.containsPosition(positions[0])) return 0;
    if (!this.hasEdgeInBounds(expandBounds(lineBounds, radiusMeters))) return null;
    for (let index = 0; index < positions.length - 1; index++) {
      const start = positions[index];
      const end = positions[index + 1];
      const fraction =
        this.findCrossing(start, end) ??
        (radiusMeters > 0 ? this.findApproach(start, end, radiusMeters) : null);
      if (fraction !== null) return index + fraction;
    }
    return null;
  }
}
