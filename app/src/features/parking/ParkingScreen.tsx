import type { ReactNode } from 'react';
import { NavigateScreen } from './navigate/NavigateScreen';
import { SaveParkingScreen } from './saving/SaveParkingScreen';
import { WithPin } from './WithPin';

export const ParkingScreen = (): ReactNode => (
  <WithPin>{(pin) => (pin ? <NavigateScreen pin={pin} /> : <SaveParkingScreen />)}</WithPin>
);
