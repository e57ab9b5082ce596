import '@/locales';
import { distanceMeters } from '@quadhop/contract';
import { act, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { DeviceProvider } from '@/context/DeviceContext';
import { fit, isInView, toPoint, toScreen } from './camera';
import { MapDrawing } from './MapDrawing';
import { MapView } from './MapView';

const size = { width: 320, height: 400 };
const area = { centerLat: 38.988, centerLng: -76.943, radiusKm: 3 };
const library = { name: 'Library', lat: 38.986, lng: -76.945 };
const pins = [
  { kind: 'pickup', label: 'Diner', lat: 38.983, lng: -76.9436 },
  { kind: 'dropoff', label: 'Dorm', lat: 38.993, lng: -76.9502 },
];

function show(map, TileMap = null) {
  render(map, {
    wrapper: ({ children }) => <DeviceProvider device={{ TileMap }}>{children}</DeviceProvider>,
  });
  return act(async () => screen.root.props.onLayout({ nativeEvent: { layout: size } }));
}

const drawing = () => screen.UNSAFE_queryByType(MapDrawing);
const spotOf = (point) => toScreen(point, drawing().props.camera, size);

/** Each frame lists where the fingers are. */
function touch(...frames) {
  const send = (name, fingers) =>
    act(() => {
      const touches = fingers.map(({ x, y }) => ({ pageX: x, pageY: y }));
      drawing().parent.props[name]({
        nativeEvent: { touches, locationX: fingers[0].x, locationY: fingers[0].y },
      });
    });
  frames.forEach((fingers, index) => send(index ? 'onResponderMove' : 'onResponderGrant', fingers));
  send('onResponderRelease', frames.at(-1));
}

test('a fitted map shows every pin, and a tap on one finds its place again', () => {
  const within = (reach) => fc.double({ min: -reach, max: reach, noNaN: true });
  const offsets = fc.array(fc.tuple(within(0.05), within(0.05)), { minLength: 1 });
  fc.assert(
    fc.property(within(70), within(170), offsets, (lat, lng, steps) => {
      const points = steps.map(([north, east]) => ({ lat: lat + north, lng: lng + east }));
      const camera = fit(points, size);
      for (const point of points) {
        const spot = toScreen(point, camera, size);
        expect(isInView(spot, size)).toBe(true);
        expect(distanceMeters(toPoint(spot, camera, size), point)).toBe(0);
      }
    }),
    { seed: 1 },
  );
});

test('pins are drawn until the tiles arrive', async () => {
  const TileMap = jest.fn(() => null);
  await show(<MapView pins={pins} line />, TileMap);
  expect(drawing().props.pins).toEqual(pins);

  act(() => TileMap.mock.lastCall[0].onLoaded());
  expect(drawing()).toBeNull();
  expect(screen.getByText('1.3 km')).toBeVisible();
});

test('a tap beside a place picks it; a drag or a pinch only moves the map', async () => {
  const onPick = jest.fn();
  await show(<MapView pins={[]} area={area} places={[library]} onPick={onPick} />);
  const before = { ...spotOf(library), ...drawing().props.camera };
  const at = (x) => ({ x, y: 100 });

  touch([at(100)], [at(140)]);
  expect(spotOf(library).x).toBeCloseTo(before.x + 40);
  touch([at(100), at(150)], [at(100), at(200)]);
  expect(drawing().props.camera.metersPerPoint).toBeCloseTo(before.metersPerPoint / 2);
  expect(onPick).not.toHaveBeenCalled();

  touch([{ x: spotOf(library).x + 8, y: spotOf(library).y }]);
  expect(onPick).toHaveBeenCalledWith({ lat: library.lat, lng: library.lng }, library);
});

test('the map follows a pin that is moved out of view', async () => {
  await show(<MapView pins={[pins[0]]} onPick={jest.fn()} />);
  expect(isInView(spotOf(pins[1]), size)).toBe(false);
  screen.rerender(<MapView pins={[pins[1]]} onPick={jest.fn()} />);
  expect(isInView(spotOf(pins[1]), size)).toBe(true);
});
