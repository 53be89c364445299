import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { themed } from '../ui/theme';

export interface NavigatorScreens {
  state: { index: number; routes: { key: string; name: string }[] };
  descriptors: Record<string, { render: () => ReactNode } | undefined>;
  /** The router's own view of those screens. */
  children: ReactNode;
}

/**
 * A navigator's screens, of which one shows. The router's web views will not do: its stack throws a covered screen's
 * layout away, so that going back works it all out again, and its tabs leave covered screens in reach of the keyboard.
 */
export function Layers({ state, descriptors, children }: NavigatorScreens): ReactNode {
  const styles = useStyles();
  if (Platform.OS !== 'web') return children;
  return (
    <View style={styles.pile}>
      {state.routes.map(({ key }, index) => (
        <View key={key} aria-hidden={index !== state.index} style={[styles.layer, index !== state.index && COVERED]}>
          {descriptors[key]?.render()}
        </View>
      ))}
    </View>
  );
}

const COVERED = { contentVisibility: 'hidden', zIndex: -1 };

const useStyles = themed((colors) => ({
  pile: { flex: 1 },
  layer: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
