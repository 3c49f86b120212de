import assert from 'node:assert/strict';
import { truncate } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { readOutlineFile } from '../../src/outlines/readOutlineFile.js';
import { buildCollection, buildFeature, setUpFixtureDirectory } from './builders.js';

describe('reading an outline file', () => {
  const writeFixture = setUpFixtureDirectory();
  const readFixture = async (contents, fileName) => readOutlineFile(await writeFixture(contents, fileName));
  const buildCrs = (name) => ({ crs: { type: 'name', properties: { name } } });
  const { geometry } = buildFeature();
  const gridFeature = buildFeature({}, { lng: 530_000, lat: 180_000, size: 2000 });

  const acceptedDocuments = {
    'a single Feature': buildFeature(),
    'a bare geometry': geometry,
    'a Polygon': { type: 'Polygon', coordinates: geometry.coordinates[0] },
    'a GeometryCollection': {
      type: 'GeometryCollection',
      geometries: [{ type: 'Point', coordinates: [13, 52] }, geometry],
    },
    'null properties': buildFeature(null),
    'a byte order mark': `\uFEFF${JSON.stringify(geometry)}`,
    'the crs EPSG:4326': buildCollection([buildFeature()], buildCrs('urn:ogc:def:crs:EPSG::4326')),
    'the crs CRS84': buildCollection([buildFeature()], buildCrs('urn:ogc:def:crs:OGC:1.3:CRS84')),
  };
  for (const [description, document] of Object.entries(acceptedDocuments)) {
    it(`reads the polygons of a file with ${description}`, async () => {
      const [feature] = await readFixture(document);
      assert.deepEqual(feature.polygons, geometry.coordinates);
    });
  }

  const refusedDocuments = {
    KML: [
      '<?xml version="1.0"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"/>',
      /is KML.*ogr2ogr -f GeoJSON/s,
    ],
    'a Shapefile': [Buffer.from([0, 0, 0x27, 0x0a, 0, 0]), /is a Shapefile.*ogr2ogr -f GeoJSON/s],
    'a ZIP archive': ['PK\u0003\u0004', /is a ZIP archive.*ogr2ogr .*\/vsizip\//s],
    'Esri JSON': [{ geometryType: 'esriGeometryPolygon', features: [] }, /is Esri JSON.*ogr2ogr/s],
    'a named national grid': [
      buildCollection([gridFeature], buildCrs('EPSG:27700')),
      /is EPSG:27700, not WGS84.*ogr2ogr/s,
    ],
    'an unnamed national grid': [gridFeature, /\[530000, 180000\].*national grid.*ogr2ogr .*-s_srs/s],
    'swapped axes': [buildFeature({}, { lng: 52, lat: 13 }), /axes are swapped.*ogr2ogr .*axisswap/s],
    'truncated JSON': ['{"type": "FeatureCollection", "features": [', /not valid JSON/],
    'other JSON': [{ elements: [] }, /JSON but not GeoJSON/],
    'Latin-1 text': [Buffer.from(JSON.stringify(buildFeature({ name: 'Köln' })), 'latin1'), /not UTF-8/],
    'text in place of coordinates': [
      { type: 'Polygon', coordinates: [[['13', '52']]] },
      /Feature 1 has malformed/,
    ],
    'a file without polygons': [{ type: 'Point', coordinates: [13, 52] }, /no Polygon or MultiPolygon/],
  };
  for (const [description, [document, message]] of Object.entries(refusedDocuments)) {
    it(`refuses ${description} and names the cause`, async () => {
      await assert.rejects(readFixture(document), { name: 'CommandError', message });
    });
  }

  it('quotes the file name in the conversion command', async () => {
    await assert.rejects(readFixture('<kml/>', "zone d'air.kml"), /zone d'\\''air\.kml'$/);
  });

  it('refuses a file above the size limit', async () => {
    const filePath = await writeFixture('{}');
    await truncate(filePath, 101e6);
    await assert.rejects(readOutlineFile(filePath), /larger than 100 MB/);
  });
});
