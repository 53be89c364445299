import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themed } from '../../ui/theme';

/** What one side wrote to the other. Nothing if they wrote nothing. */
export function Remark({ label, text }: { label: string; text: string }): ReactNode {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Stack gap="none" style={styles.remark}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  remark: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.background },
}));
