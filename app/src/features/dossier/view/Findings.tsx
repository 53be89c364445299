import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { findingsOf } from '@garage/core/dossier/findings';
import type { Dossier } from '@garage/core/dossier/schemas';
import { Icon } from '../../../ui/Icon';
import { Card, Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { findingText } from './findingText';
import { OdometerChart } from './OdometerChart';

const SIGNS = {
  success: { icon: CircleCheck, color: 'success' },
  warning: { icon: TriangleAlert, color: 'warning' },
  neutral: { icon: Info, color: 'muted' },
} as const;

export function Findings({ dossier }: { dossier: Dossier }): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <Text variant="heading" role="heading" aria-level={2}>{t`What the records show`}</Text>
      <Stack gap="sm">
        {findingsOf(dossier).map((finding, index) => (
          <Row key={index} gap="sm" align="flex-start">
            <Icon {...SIGNS[finding.tone]} size={18} />
            <Text variant={finding.tone === 'warning' ? 'label' : 'caption'} grow>
              {findingText(finding, dossier.vehicle.distanceUnit)}
            </Text>
          </Row>
        ))}
      </Stack>
      <OdometerChart trace={dossier.odometer} unit={dossier.vehicle.distanceUnit} />
    </Card>
  );
}
