import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { AppState, PixelRatio, Platform, Text } from 'react-native';
import MapView, { Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';
import { ServicesContext } from '../../app/context/ServicesContext.jsx';
import NativeMapView from '../../app/native/NativeMapView.jsx';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => destination.create());

const BERLIN_CAMERA = { center: { lat: 52.5, lng: 13.4 }, zoom: 9.5 };
const TRIANGLE = [
  [13, 52],
  [14, 52],
  [14, 53],
  [13, 52],
];
const services = { crashReporter: { reportError: jest.fn() } };

const createElement = (props) => (
  <ServicesContext value={services}>
    <NativeMapView
      size={{ width: 390, height: 844 }}
      targetCamera={BERLIN_CAMERA}
      isInteractive
      polygons={[]}
      lines={[]}
      markers={[]}
      onPress={() => {}}
      onCameraChange={() => {}}
      {...props}
    />
  </ServicesContext>
);
const fireMapEvent = (name, nativeEvent) =>
  fireEvent(screen.getByTestId('native-map'), name, { nativeEvent });
const getProps = (type) => screen.UNSAFE_getByType(type).props;

const renderMap = async (props) => {
  render(createElement(props));
  await act(async () => fireMapEvent('mapReady'));
};

const createMarkers = (...keys) =>
  keys.map((key) => ({
    key,
    point: BERLIN_CAMERA.center,
    size: { width: 80, height: 20 },
    offset: { x: 0, y: 0 },
    element: <Text>{key}</Text>,
  }));
const getMapInstance = () => screen.UNSAFE_getByType(MapView).instance;

beforeEach(() => {
  useIsFocused.mockReturnValue(true);
  AppState.currentState = 'active';
});

test('bundled tiles replace the base map, with the backdrop under the detail', async () => {
  await renderMap();
  expect(getProps(MapView).mapType).toBe('none');
  expect(screen.UNSAFE_getAllByType(UrlTile).map((tile) => tile.props)).toMatchObject([
    {
      urlTemplate: expect.stringMatching(/^(jar:)?file:.*\/backdrop\/{z}\/{x}\/{y}.png$/),
      maximumNativeZ: 8,
      zIndex: -2,
      shouldReplaceMapContent: true,
    },
    {
      urlTemplate: expect.stringMatching(/^(jar:)?file:.*\/{z}\/{x}\/{y}.png$/),
      maximumNativeZ: 12,
      zIndex: -1,
    },
  ]);
});

test('the zoom limits are given on the scale of the platform', async () => {
  await renderMap();
  const { minZoomLevel, maxZoomLevel } = getProps(MapView);
  expect([minZoomLevel, maxZoomLevel]).toEqual({ ios: [2, 13], android: [3, 14] }[Platform.OS]);
});

test('the region that the map starts with is reported as the same camera', async () => {
  const onCameraChange = jest.fn();
  await renderMap({ onCameraChange });
  fireMapEvent('regionChangeComplete', { region: getProps(MapView).initialRegion });
  expect(onCameraChange).toHaveBeenCalledWith({
    center: { lat: expect.closeTo(52.5, 6), lng: expect.closeTo(13.4, 6) },
    zoom: expect.closeTo(9.5, 6),
  });
});

test('a target camera that arrives before the map is ready is applied when it is', async () => {
  render(createElement());
  const animateToRegion = jest.spyOn(getMapInstance(), 'animateToRegion').mockReturnValue();
  screen.rerender(createElement({ targetCamera: { center: { lat: 48.85, lng: 2.35 }, zoom: 11 } }));
  expect(animateToRegion).not.toHaveBeenCalled();
  await act(async () => fireMapEvent('mapReady'));
  expect(animateToRegion.mock.calls).toMatchObject([
    [{ longitude: expect.closeTo(2.35) }, expect.any(Number)],
  ]);
});

test.each(['press', 'markerPress'])('a %s event is reported as a point', async (eventName) => {
  const onPress = jest.fn();
  await renderMap({ onPress });
  fireMapEvent(eventName, { coordinate: { latitude: 52, longitude: 13 } });
  expect(onPress).toHaveBeenCalledWith({ lat: 52, lng: 13 });
});

test('a polygon is drawn with its holes', async () => {
  await renderMap({
    polygons: [{ key: 'a', rings: [TRIANGLE, TRIANGLE], color: 'red', fillColor: 'pink', strokeWidth: 2 }],
  });
  const { coordinates, holes } = getProps(Polygon);
  expect(coordinates[1]).toEqual({ latitude: 52, longitude: 14 });
  expect(holes).toEqual([coordinates]);
});

test('a dash pattern is given in the unit of the platform', async () => {
  await renderMap({
    lines: [{ key: 'a', positions: TRIANGLE, color: 'red', strokeWidth: 2, dashPattern: [7, 4] }],
  });
  const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  expect(getProps(Polyline)).toMatchObject({ lineDashPattern: [7 * scale, 4 * scale], lineCap: 'butt' });
});

test('the offset of a marker becomes its anchor', async () => {
  const marker = {
    key: 'a',
    point: BERLIN_CAMERA.center,
    size: { width: 80, height: 20 },
    offset: { x: 20, y: -5 },
    zIndex: 1,
  };
  await renderMap({ markers: [{ ...marker, element: <Text>Berlin</Text> }] });
  expect(getProps(Marker)).toMatchObject({ anchor: { x: 0.25, y: 0.75 }, centerOffset: { x: 20, y: -5 } });
  expect(screen.getByText('Berlin')).toBeOnTheScreen();
});

test('a new child is appended, and the others keep their order', async () => {
  await renderMap({ markers: createMarkers('Berlin', 'Bonn', 'Kiel') });
  screen.rerender(createElement({ markers: createMarkers('Ulm', 'Kiel', 'Berlin') }));
  expect(screen.UNSAFE_getAllByType(Text).map(({ props }) => props.children)).toEqual([
    'Berlin',
    'Kiel',
    'Ulm',
  ]);
});

test('a map in view is kept when its children change', async () => {
  await renderMap();
  const map = getMapInstance();
  screen.rerender(createElement({ markers: createMarkers('Berlin') }));
  expect(getMapInstance() === map).toBe(true);
});

test.each([
  ['under another screen', () => useIsFocused.mockReturnValue(false)],
  ['in the background', () => Object.assign(AppState, { currentState: 'background' })],
])('only Android replaces a map whose children change %s', async (_state, hideMap) => {
  await renderMap();
  const map = getMapInstance();
  hideMap();
  screen.rerender(createElement({ markers: createMarkers('Berlin') }));
  expect(getMapInstance() !== map).toBe(Platform.OS === 'android');
});

if (Platform.OS === 'android') {
  test('a replaced map starts where the user left the previous one', async () => {
    await renderMap();
    const region = { ...getProps(MapView).initialRegion, longitude: 9 };
    fireMapEvent('regionChangeComplete', { region });
    useIsFocused.mockReturnValue(false);
    screen.rerender(createElement({ markers: createMarkers('Berlin') }));
    expect(getProps(MapView).initialRegion.longitude).toBeCloseTo(9);
  });
}
