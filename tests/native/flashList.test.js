import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

// The list also updates on frames of its own, which no `act` could wrap.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

test('after a reorder, rows are in their new order for a screen reader too', async () => {
  const list = (data) => (
    <FlashList
      data={data}
      keyExtractor={(item) => item}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
  render(list(['a', 'b', 'c']));
  await screen.findByText('c');

  screen.rerender(list(['c', 'a', 'b']));

  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(['c', 'a', 'b']);
});

// The Sync queue shrinks all the time, and an uncaught error closes a release build.
test("a row's size that arrives after the row has gone crashes nothing", async () => {
  const layoutHandlers = [];
  function Cell({ index, ...props }) {
    layoutHandlers[index] = props.onLayout;
    return <View {...props} />;
  }
  const list = (data) => (
    <FlashList
      data={data}
      CellRendererComponent={Cell}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
  render(list(['a', 'b', 'c']));
  await screen.findByText('c');

  screen.rerender(list(['a']));

  expect(() =>
    layoutHandlers[2]({ nativeEvent: { layout: { width: 390, height: 80 } } }),
  ).not.toThrow();
});
