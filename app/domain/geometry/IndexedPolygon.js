import { expandBounds, getBounds, getRingBounds } from './bounds.js';
import {
  getDistance,
  getDistanceToSegment,
  getIntersectionFraction,
  getNearestFraction,
  getOrientation,
} from './distance.js';
import { EdgeIndex } from './EdgeIndex.js';

/** Covers the difference between projections centred on a polygon and on one of its edges. */
const PROJECTION_MARGIN = 1.05;

const acceptEveryEdge = () => true;

/** One polygon with its holes. Its edges are indexed on first use: most polygons are never queried. */
export class IndexedPolygon {
  /** @param {number[][][]} rings Closed GeoJSON rings, the outer ring first. */
  constructor(rings) {
    this.rings = rings;
    this.bounds = getRingBounds(rings[0]);
    const [west, south, east, north] = this.bounds;
    this.center = [(west + east) / 2, (south + north) / 2];
    this.circleRadius = Math.max(
      getDistance(this.center, [west, south]),
      getDistance(this.center, [west, north]),
    );
    this.edgeIndex = null;
  }

  someEdge(bounds, predicate) {
    this.edgeIndex ??= new EdgeIndex(this.rings);
    return this.edgeIndex.someEdge(bounds, predicate);
  }

  /** Counts the crossings of an eastward ray. Positions on any ring, a hole's too, are inside. */
  containsPosition(position) {
    const lng = position[0];
    const lat = position[1];
    let isInside = false;
    const isOnRing = this.someEdge([lng, lat, Infinity, lat], (start, end) => {
      const orientation = getOrientation(start, end, position);
      const isUpward = end[1] > lat;
      const straddlesRay = isUpward !== start[1] > lat;
      if (straddlesRay && isUpward === orientation < 0) isInside = !isInside;
      return orientation === 0 && (start[0] <= lng || end[0] <= lng);
    });
    return isOnRing || isInside;
  }

  /**
   * Rejects a segment by the polygon's bounding circle. The bounding box of a long diagonal segment
   * contains whole polygons that are far from it, and each of their edges would be tested.
   */
  isFarFromSegment(start, end, radiusMeters) {
    return (
      getDistanceToSegment(this.center, start, end) > (this.circleRadius + radiusMeters) * PROJECTION_MARGIN
    );
  }

  isOutlineNear(position, radiusMeters) {
    return this.someEdge(
      expandBounds(getBounds([position]), radiusMeters),
      (start, end) => getDistanceToSegment(position, start, end) <= radiusMeters,
    );
  }

  /** Tests whether `position` is inside the polygon or within `radiusMeters` of its outline. */
  isNearPosition(position, radiusMeters) {
    if (this.isFarFromSegment(position, position, radiusMeters)) return false;
    return this.containsPosition(position) || this.isOutlineNear(position, radiusMeters);
  }

  /** Returns the fraction of the segment at which it first touches the outline, or null. */
  findCrossing(start, end) {
    let firstFraction = null;
    this.someEdge(getBounds([start, end]), (edgeStart, edgeEnd) => {
      const fraction = getIntersectionFraction(start, end, edgeStart, edgeEnd);
      if (fraction !== null) firstFraction = Math.min(firstFraction ?? 1, fraction);
      return false;
    });
    return firstFraction;
  }

  /** Returns a fraction of the segment that is near the outline at one of its ends or a vertex, or null. */
  findApproach(start, end, radiusMeters) {
    if (this.isOutlineNear(start, radiusMeters)) return 0;
    let nearVertex = null;
    // Every vertex of a closed ring starts an edge.
    this.someEdge(expandBounds(getBounds([start, end]), radiusMeters), (vertex) => {
      if (getDistanceToSegment(vertex, start, end) <= radiusMeters) nearVertex = vertex;
      return nearVertex !== null;
    });
    if (nearVertex) return getNearestFraction(nearVertex, start, end);
    return this.isOutlineNear(end, radiusMeters) ? 1 : null;
  }

  /**
   * Finds the first segment of a line that comes within `radiusMeters` of the polygon.
   * @returns {number | null} The line offset: that segment's index plus a fraction of it.
   */
  findLineContact(positions, lineBounds, radiusMeters) {
    if (positions.length === 2 && this.isFarFromSegment(positions[0], positions[1], radiusMeters))
      return null;
    if (this.containsPosition(positions[0])) return 0;
    if (!this.someEdge(expandBounds(lineBounds, radiusMeters), acceptEveryEdge)) return null;
    for (let index = 0; index < positions.length - 1; index++) {
      const start = positions[index];
      const end = positions[index + 1];
      if (!this.someEdge(expandBounds(getBounds([start, end]), radiusMeters), acceptEveryEdge)) continue;
      // Two segments either cross or are nearest at an end of one of them.
      const fraction =
        (radiusMeters > 0 ? this.findApproach(start, end, radiusMeters) : null) ??
        this.findCrossing(start, end);
      if (fraction !== null) return index + fraction;
    }
    return null;
  }
}
