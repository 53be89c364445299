import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { waitFor } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { homeScreen } from './support/homeScreen.ts';
import { parkOn, widgetJourneys, widgetNameFor } from './support/widgetJourneys.tsx';

const jsx = (type, props) => ({ type, ...props });
const views = Object.fromEntries(['HStack', 'Image', 'Spacer', 'Text', 'VStack'].map((name) => [name, name]));
const extension = { ...modifiers, ...views, _jsx: jsx, _jsxs: jsx, _jsxDEV: jsx, _jsxFileName: '' };

/** As the extension does: from the stored source and props alone, with none of the app's code. */
const draw = (props, colorScheme = 'light') =>
  runInNewContext(`(${homeScreen.ios.layout})(...${JSON.stringify([props, { colorScheme }])})`, extension);

const wordsOf = ({ type, children = [] }) => (type === 'Text' ? [children] : children.flatMap(wordsOf));

function look() {
  const widget = draw(homeScreen.ios.props);
  return { words: wordsOf(widget).join('|'), link: widget.modifiers.find(({ url }) => url).url };
}

widgetJourneys(look);

test('what iOS keeps across a restart draws the widget in light and dark, and has no null or position', async () => {
  await parkOn('B2');
  await waitFor(() => expect(look().words).toContain('B2'));

  const { name, props, placeholder } = homeScreen.ios;
  expect(name).toBe(widgetNameFor('expo-widgets'));
  expect(JSON.stringify([props, placeholder])).not.toMatch(/null|41\.7/);
  expect(wordsOf(draw(props, 'dark'))).toContain('B2');
  expect(draw(props, 'dark').modifiers).not.toEqual(draw(props).modifiers);
  expect(wordsOf(draw(placeholder)).join('')).toBe('');
});
