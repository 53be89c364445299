import { screen } from '@testing-library/react-native';
import keyValues from 'expo-sqlite/kv-store';
import { chooseLanguage } from '../../app/src/platform/language';
import { homeScreen } from './support/homeScreen.ts';
import { parkOn, widgetJourneys, widgetNameFor } from './support/widgetJourneys.tsx';

const wordsOf = ({ props, children }) => (props.text ? [props.text] : children.flatMap(wordsOf));

function look() {
  const { light } = homeScreen.android;
  const { clickAction, clickActionData } = light.props;
  return { words: wordsOf(light).join('|'), link: clickAction === 'OPEN_URI' && clickActionData.uri };
}

/** Loads the app's entry anew, with no screen, and runs the task that Android starts for a widget. */
async function restartPhone() {
  jest.doMock('expo-sqlite/kv-store', () => keyValues);
  await jest.isolateModulesAsync(async () => {
    const registering = jest.spyOn(jest.requireActual('react-native').AppRegistry, 'registerHeadlessTask');
    await import('../../app/index.ts');
    const [[, provideTask]] = registering.mock.calls;
    homeScreen.android = {};
    await provideTask()({ widgetAction: 'WIDGET_UPDATE', widgetName: 'Parking', widgetId: 1 });
  });
}

widgetJourneys(look);
afterEach(() => chooseLanguage('en'));

test("after a restart with the app closed, the widget shows the pin in light and dark and in the user's language", async () => {
  await parkOn('B2');
  await screen.unmount();
  await chooseLanguage('ka');
  expect(homeScreen.android.name).toBe(widgetNameFor('react-native-android-widget'));

  await restartPhone();

  const { light, dark } = homeScreen.android;
  expect(look().words).toMatch(/B2\|[ა-ჰ]+/);
  expect(wordsOf(dark)).toEqual(wordsOf(light));
  expect(dark.props.backgroundColor).not.toBe(light.props.backgroundColor);
});
