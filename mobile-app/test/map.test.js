import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import { moved, ORIGIN } from '../../test/support/tracks';
import GoogleRouteMap from '../src/components/trips/GoogleRouteMap';
import '../src/i18n';
import { Scheme } from '../src/theme';

const north = (km) => moved(ORIGIN, { north: km * 1000 });
const LINES = [[north(0), north(10)]];
const [dhaba, falls] = ['Dhaba', 'Falls'].map((name, index) => ({ id: name, name, ...north(index + 1) }));

const mapOf = ({ scheme = 'light', ...props }) => (
  <Scheme value={scheme}>
    <GoogleRouteMap lines={LINES} places={[]} {...props} />
  </Scheme>
);
const map = () => screen.UNSAFE_getByType(MapView).instance;
const drawn = () => [...map().drawn.values()].map(({ type, props }) => props.title ?? type).sort();

test('as places and gaps come and go, the map shows just those that there are', () => {
  render(mapOf({}));
  for (const places of [[falls], [dhaba, falls], [dhaba]]) screen.update(mapOf({ places }));
  expect(drawn()).toEqual(['Dhaba', 'End', 'Polyline', 'Start']);

  const lines = [...LINES, [15, 20].map((km) => ({ ...north(km), stretch: 1 }))];
  screen.update(mapOf({ lines, places: [dhaba] }));
  screen.update(mapOf({ lines }));
  expect(drawn()).toEqual(['End', 'Polyline', 'Polyline', 'Polyline', 'Start']);
});

test('the map follows a growing route, stays where its owner puts it when a pin is dropped, and can go back', () => {
  const lines = [[north(0), north(40)]];
  const closeUp = { latitude: dhaba.lat, longitude: dhaba.lng, latitudeDelta: 0.002, longitudeDelta: 0.002 };
  render(mapOf({}));
  screen.update(mapOf({ lines }));
  expect(map().region.latitude).toBeCloseTo(north(20).lat, 4);

  act(() => map().drag(closeUp));
  screen.update(mapOf({ lines, places: [dhaba] }));
  expect(map().region).toEqual(closeUp);
  fireEvent.press(screen.getByText('Whole route'));
  expect(map().region.latitude).toBeCloseTo(north(20).lat, 4);
});

test('the map turns dark with the phone at dusk', () => {
  render(mapOf({}));
  screen.update(mapOf({ scheme: 'dark' }));
  expect(map().scheme).toBe('dark');
});
