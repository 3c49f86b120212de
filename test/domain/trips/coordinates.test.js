import { formatCoordinates, parseCoordinates } from '../../../app/domain/trips/coordinates.js';

const expectPoint = (text, lat, lng) =>
  expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });

test.each([
  '48.1375, 11.575',
  '48.1375,11.575',
  ' 48.1375\t11.575\n',
  '48,1375 11,575',
  '48,1375; 11,575',
  '48,1375, 11,575',
  '(48.1375, 11.575)',
  '11.575, 48.1375',
  'Lat: 48.1375 Lon: 11.575',
  'Longitude 11.575, Latitude 48.1375',
  '48.1375°, 11.575°',
  '48.1375° N, 11.575° E',
  'n48.1375 e11.575',
  '11.575E 48.1375N',
  `48°08'15.0"N 11°34'30.0"E`,
  '48° 8′ 15″ N, 11° 34′ 30″ E',
  'N 48° 08.250 E 011° 34.500',
  'geo:48.1375,11.575?z=12',
  'https://maps.example.com/?q=48.1375%2C11.575',
  'https://maps.example.com/maps/@48.1375,11.575,15z',
  'https://maps.example.com/maps/place/Depot/@48.2,11.6,15z/data=!3d48.1375!4d11.575',
  'https://maps.example.com/?mlat=48.1375&mlon=11.575#map=15/48.2/11.6',
])('%j is the centre of Munich', (text) => {
  expectPoint(text, 48.1375, 11.575);
});

test.each(['51.5, -0.125', '51.5, −0.125', '51.5N 0.125W', `51°30'N 0°7'30"W`])(
  '%j is west of Greenwich',
  (text) => {
    expectPoint(text, 51.5, -0.125);
  },
);

test('labels decide the order where both orders lie in Europe', () => {
  expectPoint('lon 29.1 lat 41.0', 41, 29.1);
});

test.each([
  '',
  '10115 Berlin',
  '48,137',
  '48 11',
  'N7 E45',
  '95.5, 200.1',
  '48.1N 11.5N',
  `48°75'N 11°34'E`,
  // O is east in German and west in French, Spanish and Italian.
  '48.1N 11.5O',
  'https://maps.example.com/maps/dir/Munich/Verona/@46.7,11.2,8z',
  'https://maps.example.com/maps/search/Depot/@48.1,11.5,9z',
  'geo:0.0,0.0?q=Rue+de+Rivoli',
])('%j is not read as coordinates', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('formatted coordinates read back as the same point', () => {
  expectPoint(formatCoordinates({ lat: 38.7, lng: -9.14 }), 38.7, -9.14);
});
