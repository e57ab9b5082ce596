import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import { PinchZoom } from './Zoomable';

const fingers = (...xs) => ({ nativeEvent: { touches: xs.map((pageX) => ({ pageX, pageY: 0 })) } });

function gesture(from, to) {
  fireEvent(screen.root, 'responderGrant', fingers(...from));
  fireEvent(screen.root, 'responderMove', fingers(...to));
  return Object.assign({}, ...screen.toJSON().children[0].props.style.at(-1).transform);
}

test('a pinch enlarges up to four times, and a drag stops at the picture’s edge', () => {
  render(
    <PinchZoom>
      <Text>Order 4821</Text>
    </PinchZoom>,
  );
  expect(gesture([100, 200], [50, 250]).scale).toBe(2);
  expect(gesture([0], [9000]).translateX).toBe(Dimensions.get('window').width / 2);
  expect(gesture([100, 110], [0, 300]).scale).toBe(4);
  expect(gesture([0, 300], [100, 110])).toMatchObject({ scale: 1, translateX: 0 });
});
