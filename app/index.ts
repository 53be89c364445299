import './src/platform/validation';
import './src/shell/start';
import { startWidget } from './src/features/parking/widget/startWidget';

// Not in a layout: Android also runs this file for the widget alone, with no screen.
startWidget();
