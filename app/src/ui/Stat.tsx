import type { ReactNode } from 'react';
import { AlignedLabel } from './AlignedLabels';
import { Stack } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  unit?: string;
  large?: boolean;
}

/** A figure under its name. */
export function Stat({ label, value, unit, large }: Props): ReactNode {
  return (
    <Stack gap="none" role="group" aria-label={label}>
      <AlignedLabel>
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </AlignedLabel>
      <Text variant={large ? 'display' : 'figure'}>
        {value}
        {unit ? <Text variant="label" color="muted" style={UNIT}>{` ${unit}`}</Text> : null}
      </Text>
    </Stack>
  );
}

const UNIT = { letterSpacing: 0 };
