import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

const SHRINKING = { flexShrink: 1 };

export const FigureLine = ({ label, value }: { label: string; value: string }): ReactNode => (
  <Row role="group" aria-label={label} justify="space-between">
    <Text variant="caption" color="muted" style={SHRINKING}>
      {label}
    </Text>
    <Text variant="label" align="right" tabular style={SHRINKING}>
      {value}
    </Text>
  </Row>
);
