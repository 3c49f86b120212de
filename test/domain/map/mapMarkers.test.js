import { projectPoint } from '../../../app/domain/map/projection.js';
import { buildNotice, buildZone } from '../../support/builders.js';
import { BERLIN, buildSquareZone, drawMap } from './support.js';

const buildLabel = (overrides) => ({ kind: 'city', text: 'Berlin', point: BERLIN, level: 5, ...overrides });
const getTexts = ({ labels }) => labels.map((label) => label.text);

describe('zone markers', () => {
  const neighbours = [
    buildSquareZone('west', { lng: 13.2, sizeDegrees: 0.02 }),
    buildSquareZone('east', { lng: 13.6, sizeDegrees: 0.02 }),
  ];

  test('a zone too small to see has a marker and no polygon', () => {
    const { zoneMarkers, polygons } = drawMap({ zones: [buildZone()], zoom: 5 });
    expect([zoneMarkers.length, polygons.length]).toEqual([1, 0]);
  });

  test('a zone large enough to press has no marker', () => {
    expect(drawMap({ zones: [buildZone()], zoom: 10 }).zoneMarkers).toEqual([]);
  });

  test('a banned zone keeps its marker at every size', () => {
    const { zoneMarkers } = drawMap({ zones: [buildZone()], notices: [buildNotice()], zoom: 10 });
    expect(zoneMarkers).toMatchObject([{ status: 'ban' }]);
  });

  test('neighbours with the same status form one cluster', () => {
    expect(drawMap({ zones: neighbours, zoom: 5 }).zoneMarkers).toMatchObject([{ entries: { length: 2 } }]);
  });

  test('a ban keeps its position, and its neighbour with normal rules moves aside', () => {
    const notices = [buildNotice({ zone_id: 'east' })];
    const [ban, normal] = drawMap({ zones: neighbours, notices, zoom: 5 }).zoneMarkers;
    expect(ban).toMatchObject({ status: 'ban', point: { lng: expect.closeTo(13.6) } });
    const distance = projectPoint(ban.point, 5).x - projectPoint(normal.point, 5).x;
    expect(distance).toBeGreaterThanOrEqual((ban.size.width + normal.size.width) / 2);
  });

  test('a ban moves out from under a stop', () => {
    const options = { zones: [buildZone()], notices: [buildNotice()], markedPoints: [BERLIN], zoom: 5 };
    const [{ point }] = drawMap(options).zoneMarkers;
    expect(Math.abs(projectPoint(point, 5).y - projectPoint(BERLIN, 5).y)).toBeGreaterThanOrEqual(30);
  });

  test('a cluster separates at a deeper zoom', () => {
    expect(drawMap({ zones: neighbours, zoom: 9 }).zoneMarkers).toHaveLength(2);
  });
});

describe('labels', () => {
  test('a label appears from its zoom level on', () => {
    const labels = [buildLabel({ level: 8 })];
    expect([7, 8, 13].map((zoom) => getTexts(drawMap({ labels, zoom })))).toEqual([
      [],
      ['Berlin'],
      ['Berlin'],
    ]);
  });

  test('a label out of view is left out', () => {
    const labels = [buildLabel({ point: { lat: 52.5, lng: 14.4 } })];
    expect(getTexts(drawMap({ labels, zoom: 10 }))).toEqual([]);
  });

  test('of two labels on one spot, the one of the lower zoom level stays', () => {
    const labels = [buildLabel({ text: 'Mitte', level: 9 }), buildLabel()];
    expect(getTexts(drawMap({ labels, zoom: 10 }))).toEqual(['Berlin']);
  });

  test('a place under a marker is labelled below it', () => {
    const { labels, zoneMarkers } = drawMap({ zones: [buildZone()], labels: [buildLabel()], zoom: 5 });
    expect(labels[0].offset.y).toBeGreaterThanOrEqual(
      (zoneMarkers[0].size.height + labels[0].size.height) / 2,
    );
  });

  test('a label avoids a stop', () => {
    const { labels } = drawMap({ labels: [buildLabel()], markedPoints: [BERLIN], zoom: 8 });
    expect(labels[0].offset.y).toBeGreaterThan(20);
  });

  test('a marker is named after the most important place under it only', () => {
    const labels = [buildLabel(), buildLabel({ text: 'Teltow', point: { lat: 52.4, lng: 13.3 }, level: 6 })];
    expect(getTexts(drawMap({ labels, markedPoints: [BERLIN], zoom: 6 }))).toEqual(['Berlin']);
  });

  test('a country is named in the language of the user, and only at overview zooms', () => {
    const labels = [buildLabel({ kind: 'country', text: 'DE', level: 3 })];
    expect([5, 8].map((zoom) => getTexts(drawMap({ labels, zoom })))).toEqual([['Name of DE'], []]);
  });
});
