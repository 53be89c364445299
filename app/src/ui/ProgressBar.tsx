import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themed } from './theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share, color }: { label: string; share: number; color?: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, share || 0) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }, color ? { backgroundColor: color } : null]} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.sunken, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
