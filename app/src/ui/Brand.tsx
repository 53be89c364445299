import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { themed } from './theme';

export const Brand = (): ReactNode => (
  <Row>
    <View style={useStyles().mark}>
      <Icon icon={CarFront} color="onAccent" />
    </View>
    <Text variant="heading">Garage Roadside</Text>
  </Row>
);

const useStyles = themed((colors) => ({
  mark: {
    width: 34,
    height: 34,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
