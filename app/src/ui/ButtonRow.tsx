import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';

/** Buttons that share a line by the length of their labels. One that does not fit takes the next line, unbroken. */
export const ButtonRow = ({ children }: { children: ReactNode }): ReactNode => (
  <Row gap="sm" wrap>
    {Children.map(children, (child) => child && <View style={styles.place}>{child}</View>)}
  </Row>
);

const styles = StyleSheet.create({ place: { flexGrow: 1, maxWidth: '100%' } });
