import { parseGpx } from '../../../app/domain/trips/gpx.js';
import { buildGpx, buildLine } from '../../support/gpxBuilder.js';

const buildPoints = (tagName, ...longitudes) =>
  longitudes.map((lng) => `<${tagName} lat="50" lon="${lng}"/>`).join('');
const buildTrack = (...longitudes) => `<trk><trkseg>${buildPoints('trkpt', ...longitudes)}</trkseg></trk>`;
const readLongitudes = async (body) => (await parseGpx(`<gpx>${body}</gpx>`)).positions.map(([lng]) => lng);

test('a track gives its name and its positions', async () => {
  const positions = [
    [11.5, 48.1],
    [-0.12, 51.5],
  ];
  expect(await parseGpx(buildGpx(positions, 'Depot &amp; back'))).toEqual({
    name: 'Depot & back',
    positions,
    isTrack: true,
  });
});

test.each([
  [
    'several segments',
    `<trk><trkseg>${buildPoints('trkpt', 1)}</trkseg><trkseg>${buildPoints('trkpt', 2, 3)}</trkseg></trk>`,
  ],
  ['several tracks', buildTrack(1, 2) + buildTrack(3)],
  ['a route', `<rte>${buildPoints('rtept', 1, 2, 3)}</rte>`],
  ['a track beside a route', `<rte>${buildPoints('rtept', 7, 8)}</rte>${buildTrack(1, 2, 3)}`],
  ['a route beside a short log', `<rte>${buildPoints('rtept', 1, 2, 3)}</rte>${buildTrack(1, 1.1)}`],
  ['a name in an unknown element', `<constructor><name>Depot</name></constructor>${buildTrack(1, 2, 3)}`],
  ['a track beside waypoints', buildPoints('wpt', 9) + buildTrack(1, 2, 3)],
  [
    "Garmin's road points",
    `<rte><rtept lat="50" lon="1"><extensions>${buildPoints('gpxx:rpt', 2, 3)}</extensions></rtept></rte>`,
  ],
  ['a point without a fix', `<trk><trkpt lat="0" lon="0"/>${buildPoints('trkpt', 1, 2, 3)}</trk>`],
  ['a commented-out point', `<!-- ${buildPoints('trkpt', 9)} -->${buildTrack(1, 2, 3)}`],
  ['decimal commas', buildTrack('1,0', '2,0', '3,0')],
])('a file with %s gives one line in file order', async (_, body) => {
  expect(await readLongitudes(body)).toEqual([1, 2, 3]);
});

test('a file longer than one chunk is read whole', async () => {
  const { positions } = await parseGpx(`\uFEFF${buildGpx(buildLine([10, 50], [11, 50], 3000))}`);
  expect(positions).toHaveLength(3000);
});

test.each([
  ['an empty file', '', 'not_gpx'],
  ['a spreadsheet', 'lat,lon\n50,10', 'not_gpx'],
  ['a KML file', '<kml><Document/></kml>', 'not_gpx'],
  ['endlessly nested tags', `<gpx>${'<trk>'.repeat(100)}`, 'not_gpx'],
  ['a truncated file', `<gpx>${buildTrack(1, 2)}`, 'incomplete_file'],
  ['a file of waypoints', `<gpx>${buildPoints('wpt', 1, 2)}</gpx>`, 'no_route'],
  ['a single point', `<gpx>${buildTrack(1)}</gpx>`, 'no_route'],
])('%s is rejected', async (_, text, code) => {
  await expect(parseGpx(text)).rejects.toMatchObject({ code });
});

test.each(['', 'east', '200'])('a longitude of %j is rejected with its line number', async (longitude) => {
  await expect(parseGpx(`<gpx>\n${buildTrack(1, longitude)}</gpx>`)).rejects.toMatchObject({
    code: 'invalid_point',
    details: { lineNumber: 2 },
  });
});
