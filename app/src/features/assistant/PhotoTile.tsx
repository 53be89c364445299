import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { radius, themed } from '../../ui/theme';

interface Props {
  uri: string | undefined;
  number: number;
  /** Controls that lie over the photo. */
  children: ReactNode;
}

/** A square, of which four fill a row. */
export function PhotoTile({ uri, number, children }: Props): ReactNode {
  const { t } = useLingui();
  return (
    <View style={useStyles().tile}>
      {uri ? <Image source={{ uri }} aria-label={t`Photo ${number}`} style={StyleSheet.absoluteFill} /> : null}
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    width: '25%',
    flexShrink: 1,
    aspectRatio: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
}));
