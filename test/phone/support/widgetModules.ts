// Stands in for the native side of the two widget libraries.
import { homeScreen as mockHomeScreen } from './homeScreen.ts';

jest.mock('expo-widgets', () => ({
  createWidget(name, layout, placeholder) {
    Object.assign(mockHomeScreen.ios, { name, layout, placeholder });
    return { updateSnapshot: (props) => void (mockHomeScreen.ios.props = props) };
  },
}));

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 160, height: 160 }],
    drawWidgetById: (trees, name) => Object.assign(mockHomeScreen.android, trees, { name }),
  },
}));
