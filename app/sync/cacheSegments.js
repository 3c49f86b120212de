import { addChecksum, parseWithChecksum } from './checksum.js';
import { MAX_ROW_LENGTH, packItems, readRows } from './storageRows.js';

/**
 * A segment is one immutable JSON text with its checksum, in one row or, above `MAX_ROW_LENGTH`, in several.
 *
 * @typedef {{ keys: string[], length: number }} SegmentLocation
 * @typedef {{ location: SegmentLocation, records: object[] }} Segment
 */

/** Small enough that a change to one record rewrites little. */
const TARGET_SEGMENT_LENGTH = 128_000;

const isHighSurrogate = (codeUnit) => codeUnit >= 0xd800 && codeUnit <= 0xdbff;

const splitText = (text) => {
  const parts = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_ROW_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
};

/** Collects the `[key, value]` rows of new segments, under keys that start with `keyPrefix`. */
export const createSegmentWriter = (keyPrefix) => {
  const rows = [];
  const addRow = (value) => {
    const key = `${keyPrefix}${rows.length}`;
    rows.push([key, value]);
    return key;
  };
  /** @returns {SegmentLocation} */
  const addSegment = (json) => ({ keys: splitText(addChecksum(json)).map(addRow), length: json.length });

  return { rows, addSegment };
};

/**
 * Reads and parses segments.
 *
 * @param {SegmentLocation[]} locations
 * @throws If a row is missing or damaged.
 */
export const readSegments = async (storage, locations) => {
  const valuesByKey = await readRows(
    storage,
    locations.flatMap(({ keys }) => keys),
  );
  return locations.map(({ keys }) => {
    const value = parseWithChecksum(keys.map((key) => valuesByKey.get(key)).join(''));
    if (value === null) throw new Error(`Cache segment ${keys[0]} does not match its checksum`);
    return value;
  });
};

/**
 * Returns the segments that hold `recordsById`, reusing the stored ones whose records are all
 * unchanged and adding the others to `writer`.
 *
 * @param {{ collection: string, recordsById: Map<string, object>, storedSegments: Segment[],
 *   writer: ReturnType<typeof createSegmentWriter> }} options
 * @returns {Segment[]}
 */
export const updateSegments = ({ collection, recordsById, storedSegments, writer }) => {
  // Each zone has its own segment, since an outline is large and rarely changes.
  const targetLength = collection === 'zones' ? 0 : TARGET_SEGMENT_LENGTH;
  // Short segments are repacked with the new records, or each sync would add a row.
  const reusedSegments = storedSegments.filter(
    ({ location, records }) =>
      location.length >= targetLength / 2 && records.every((record) => recordsById.get(record.id) === record),
  );
  const storedRecords = new Set(reusedSegments.flatMap(({ records }) => records));
  const unstoredRecords = [...recordsById.values()].filter((record) => !storedRecords.has(record));
  const newSegments = packItems(unstoredRecords, targetLength).map(({ items, text }) => ({
    location: writer.addSegment(text),
    records: items,
  }));
  return [...reusedSegments, ...newSegments];
};
