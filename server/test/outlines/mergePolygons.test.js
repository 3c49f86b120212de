import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { mergePolygons, normalizePolygons } from '../../src/outlines/mergePolygons.js';
import { buildSquareGeometry } from '../support/builders.js';

const buildRing = (square) => buildSquareGeometry(square).coordinates[0][0];
const parseRing = (text) => text.split(',').map((position) => position.trim().split(' ').map(Number));

describe('repairing and merging polygons', () => {
  it('rounds to five decimals, drops elevations and closes the ring', () => {
    const polygons = normalizePolygons([[parseRing('13.000004 52 30, 13.123456 52 31, 13.1 52.1 32')]]);
    assert.deepEqual(polygons, [[parseRing('13 52, 13.12346 52, 13.1 52.1, 13 52')]]);
  });

  it('removes a polygon that rounding reduces to a point', () => {
    assert.deepEqual(normalizePolygons([[buildRing({ size: 1e-6 })], [], [[]]]), []);
  });

  it('joins overlapping parts into one polygon', () => {
    const { coordinates } = mergePolygons([[buildRing({ size: 1 })], [buildRing({ lng: 13.5, size: 1 })]]);
    assert.deepEqual(coordinates, [[parseRing('13 52, 14.5 52, 14.5 53, 13 53, 13 52')]]);
  });

  it('splits a self-intersecting ring into its two areas', () => {
    const { coordinates } = mergePolygons([[parseRing('0 0, 2 2, 2 0, 0 2, 0 0')]]);
    assert.deepEqual(coordinates, [[parseRing('0 0, 1 1, 0 2, 0 0')], [parseRing('1 1, 2 0, 2 2, 1 1')]]);
  });

  it('keeps a hole', () => {
    const geometry = mergePolygons([[buildRing({ size: 3 }), buildRing({ lng: 14, lat: 53, size: 1 })]]);
    assert.equal(booleanPointInPolygon([14.5, 53.5], geometry), false);
    assert.equal(booleanPointInPolygon([13.5, 52.5], geometry), true);
  });
});
