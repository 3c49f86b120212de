const CONVERSION_COMMAND = 'ogr2ogr -f GeoJSON -t_srs EPSG:4326';
const HEADER_LENGTH = 2048;

/** Patterns are tested against the start of the file, decoded as Latin-1. */
const FILE_SIGNATURES = [
  { pattern: /^\0\0'\n/, format: 'a Shapefile' },
  { pattern: /^PK/, format: 'a ZIP archive (a zipped Shapefile or KMZ)', pathPrefix: '/vsizip/' },
  { pattern: /^SQLite format 3/, format: 'a GeoPackage' },
  { pattern: /^[^{]*<kml\b/i, format: 'KML' },
  { pattern: /^[^{]*<(\?xml|\w+:\w+)/i, format: 'XML, such as GML' },
];

const quoteArgument = (text) => `'${text.replaceAll("'", "'\\''")}'`;

/** Returns the sentence that tells the editor how to convert `filePath`. `options` precede the file names. */
export function describeConversion(filePath, options = '') {
  const command = [CONVERSION_COMMAND, options, 'converted.geojson', quoteArgument(filePath)];
  return `Convert it, then import converted.geojson:\n  ${command.filter(Boolean).join(' ')}`;
}

/** Returns the error message for a file that is not JSON, if its format is one that GDAL converts. */
export function describeOtherFormat(filePath, bytes) {
  const header = bytes.toString('latin1', 0, HEADER_LENGTH);
  const signature = FILE_SIGNATURES.find(({ pattern }) => pattern.test(header));
  if (!signature) return undefined;
  const conversion = describeConversion((signature.pathPrefix ?? '') + filePath);
  return `The file is ${signature.format}, not GeoJSON. If it has several layers, append one's name to the command. ${conversion}`;
}

/** Returns the error message for a JSON `document` that is not GeoJSON. */
export function describeOtherJson(filePath, document) {
  if (document?.type === 'Topology')
    return `The file is TopoJSON, not GeoJSON. ${describeConversion(filePath)}`;
  if (document?.geometryType) return `The file is Esri JSON, not GeoJSON. ${describeConversion(filePath)}`;
  return 'The file is JSON but not GeoJSON: expected a FeatureCollection, a Feature or a geometry.';
}
