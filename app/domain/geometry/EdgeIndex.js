import Flatbush from 'flatbush';
import { getBounds } from './bounds.js';

/** Consecutive edges are neighbours, so one R-tree entry per block makes the build much cheaper. */
const EDGES_PER_BLOCK = 8;
const TREE_NODE_SIZE = 8;

/** An R-tree over the edges of closed GeoJSON rings. */
export class EdgeIndex {
  constructor(rings) {
    this.blocks = [];
    for (const ring of rings) {
      for (let index = 0; index < ring.length - 1; index += EDGES_PER_BLOCK) {
        this.blocks.push(ring.slice(index, index + EDGES_PER_BLOCK + 1));
      }
    }
    this.tree = new Flatbush(this.blocks.length, TREE_NODE_SIZE);
    for (const block of this.blocks) this.tree.add(...getBounds(block));
    this.tree.finish();
  }

  /**
   * Calls `predicate(start, end)` for each edge whose bounding box intersects `bounds`, in no particular
   * order, until it returns true. Returns whether it did.
   */
  someEdge(bounds, predicate) {
    const west = bounds[0];
    const south = bounds[1];
    const east = bounds[2];
    const north = bounds[3];
    return this.tree.collides(west, south, east, north, (blockIndex) => {
      const block = this.blocks[blockIndex];
      for (let index = 1; index < block.length; index++) {
        const start = block[index - 1];
        const end = block[index];
        if ((start[1] < south && end[1] < south) || (start[1] > north && end[1] > north)) continue;
        if ((start[0] < west && end[0] < west) || (start[0] > east && end[0] > east)) continue;
        if (predicate(start, end)) return true;
      }
      return false;
    });
  }
}
