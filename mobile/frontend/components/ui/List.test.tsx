import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from './List';

const listOf = (rows) => <List data={rows} renderItem={({ item }) => <Text>{item}</Text>} />;

test('a measurement that arrives after its row has gone is ignored', () => {
  render(listOf(['first', 'last']));
  let cell = screen.getByText('last');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(listOf(['first']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 0, height: 0 } } })).not.toThrow();
});
