import { screen } from '@testing-library/react-native';

const TEXTS = ['Text', 'TextInput'];
const LAYOUT = { x: 0, y: 0, width: 390, height: 600 };

const isNative = ({ type }) => typeof type === 'string';
const nativeParent = (node) => (!node || isNative(node) ? node : nativeParent(node.parent));
const isControl = (node) =>
  isNative(node) &&
  node.props.accessible !== false &&
  !!(node.props.onClick || node.props.onChangeText || node.props.onChange);

/** Gives every view that asks a size, so that maps are drawn. */
export function layOut() {
  for (const { props } of screen.UNSAFE_root.findAll((node) => isNative(node) && node.props.onLayout))
    props.onLayout({ nativeEvent: { layout: LAYOUT }, persist() {} });
}

/** What a browser and the test renderer let pass, and a phone does not. */
export function nativeFaults() {
  return screen.UNSAFE_root.findAll(Boolean).flatMap((node) => {
    const bare = TEXTS.includes(nativeParent(node)?.type)
      ? []
      : node.children.filter((child) => typeof child === 'string');
    const hidden =
      isNative(node) && node.props.accessible
        ? node.findAll((inner) => inner !== node && isControl(inner))
        : [];
    return [
      ...bare.map((text) => `“${text}” is outside a Text`),
      ...hidden.map(
        ({ props }) => `VoiceOver cannot reach “${props.accessibilityLabel}” inside an accessible view`,
      ),
    ];
  });
}
