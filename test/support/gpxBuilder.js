/** Returns `pointCount` evenly spaced `[lng, lat]` positions from `start` to `end`. */
export const buildLine = (start, end, pointCount = 100) =>
  Array.from({ length: pointCount }, (_, index) =>
    start.map((value, axis) => value + ((end[axis] - value) * index) / (pointCount - 1)),
  );

/** Returns a GPX 1.1 document with one track through the `[lng, lat]` positions. */
export const buildGpx = (positions, name = 'Planned route') =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">',
    `<trk><name>${name}</name><trkseg>`,
    ...positions.map(
      ([lng, lat]) => `<trkpt lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"><ele>34.0</ele></trkpt>`,
    ),
    '</trkseg></trk>',
    '</gpx>',
  ].join('\n');
