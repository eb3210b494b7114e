/** The route's map on a phone. The map library's own JavaScript runs, over a fake of its native code. */
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { RouteMap } from '../../src/components/map/RouteMap.js';
import { openDirections } from '../../src/utils/device/directions.js';
import { canDrawStreets } from '../../src/utils/device/streetMaps.js';
import { MAPBOX_HOST } from '../../src/utils/rules/drive.js';
import '../../src/utils/state/language.js';
import { CAMERA_MODES, linkMapbox, mapbox, mapEvent } from './fakes/mapbox.js';

const stop = (sequence, lat) => ({
  status: 'scheduled',
  id: `stop-${sequence}`,
  sequence,
  customerName: `Yard ${sequence}`,
  lat,
  lng: -97.75,
});
const STOPS = [stop(1, 30.2), stop(2, 30.3), stop(3, 30.3001)];
const NOT_SET_UP = { phase: 'notSetUp', mapbox: null, drive: null, locale: 'en-US', attempt: '' };
const ANSWERED = {
  ...NOT_SET_UP,
  phase: 'answered',
  mapbox: { url: 'http://127.0.0.1:9', token: 'pk.made-up' },
  drive: { seconds: 3900, meters: 37_000, line: STOPS.map(({ lng, lat }) => [lng, lat]) },
};

const views = (name) => screen.UNSAFE_root.findAll(({ type }) => type === `RNMBX${name}`);
const pins = () => screen.getAllByRole('button', { name: /^Stop \d/ });

function show(map) {
  const onOpen = jest.fn();
  const header = <Text>Today</Text>;
  render(<RouteMap map={map} stops={STOPS} header={header} nextStopId="stop-1" onOpen={onOpen} />);
  return onOpen;
}

/** The library makes its native view once its frame has been laid out. */
async function nativeMap() {
  const frame = await waitFor(() => screen.UNSAFE_getByProps({ projection: 'mercator' }));
  const layout = { width: 390, height: 360 };
  fireEvent(frame.children[0], 'layout', { nativeEvent: { layout } });
  return views('MapView')[0];
}

test('without a token the pins show and open their stop, and the library is never loaded', () => {
  expect(canDrawStreets()).toBe(false);
  linkMapbox();
  expect(canDrawStreets()).toBe(true);
  const onOpen = show(NOT_SET_UP);
  screen.getByText('Estimate unavailable');
  fireEvent.press(screen.getByRole('button', { name: 'Stop 2, Yard 2, scheduled' }));
  expect(onOpen).toHaveBeenCalledWith('stop-2');
  expect(mapbox.libraryLoaded).toBe(false);
});

test('the map is made after the token is set and telemetry is off, and then takes the pins', async () => {
  linkMapbox();
  const onOpen = show(ANSWERED);
  screen.getByText('1 h 5 min · 23 mi');
  expect(screen.UNSAFE_queryByProps({ projection: 'mercator' })).toBeNull();
  const map = await nativeMap();
  expect(mapbox).toEqual({ token: 'pk.made-up', telemetry: false, libraryLoaded: true });
  expect(map.props.styleURL).toContain('http://127.0.0.1:9/styles/v1/mapbox/streets-v12/tiles/');
  expect([pins().length, views('MarkerView').length]).toEqual([3, 0]);

  fireEvent(map, 'mapChange', mapEvent('DidFinishLoadingMap'));
  expect([pins().length, views('MarkerView').length]).toEqual([3, 3]);
  expect(JSON.parse(views('ShapeSource')[0].props.shape).coordinates).toEqual([
    ANSWERED.drive.line,
  ]);
  fireEvent.press(screen.getByRole('button', { name: 'Stop 1, Yard 1, next stop' }));
  expect(onOpen).toHaveBeenCalledWith('stop-1');

  const latitudeOfPin = (n) => views('MarkerView')[n].props.coordinate[1];
  expect(map.props.scrollEnabled).toBe(false);
  expect(latitudeOfPin(2)).not.toBeCloseTo(30.3001, 3);
  fireEvent(map, 'mapChange', mapEvent('MapIdle', { properties: { zoom: 20 } }));
  expect(latitudeOfPin(2)).toBeCloseTo(30.3001, 6);
  expect(map.props.scrollEnabled).toBe(true);

  fireEvent(map, 'mapChange', mapEvent('MapLoadingError'));
  expect(views('MarkerView')).toHaveLength(3);
});

test('the camera goes to the route at once, without a flight', async () => {
  linkMapbox();
  show(ANSWERED);
  await nativeMap();
  expect(views('Camera')[0].props.stop.mode).toBe(CAMERA_MODES.Move);
});

test('streets that fail to load leave the pins and straight lines', async () => {
  linkMapbox();
  show({ ...ANSWERED, mapbox: { url: MAPBOX_HOST, token: 'pk.made-up' } });
  const map = await nativeMap();
  expect(map.props.styleURL).toBe('mapbox://styles/mapbox/streets-v12');
  fireEvent(map, 'mapChange', mapEvent('MapLoadingError'));
  screen.getByText(/The streets didn't load/);
  expect([pins().length, views('MapView').length]).toEqual([3, 0]);
});

test('Navigate keeps to the address when the position was only looked up', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const place = { lat: 30.25, lng: -97.75, addressLine: '12 Sample St #4 & rear' };
  await openDirections({ ...place, positionFound: false });
  await openDirections({ ...place, positionFound: true });
  expect(openURL.mock.calls.map(([url]) => url)).toEqual([
    expect.stringContaining('=30.25,-97.75'),
    expect.stringContaining('=12%20Sample%20St%20%234%20%26%20rear'),
  ]);
});
