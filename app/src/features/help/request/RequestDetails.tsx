import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { HelpRequest } from '@garage/core/help/contracts';
import { isUnderWay } from '@garage/core/help/rules';
import { SpotMap } from '../../../platform/map/SpotMap';
import { IconTile } from '../../../ui/Icon';
import { Card, Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { PROBLEMS } from '../problems';
import { WhenAndWhere } from '../WhenAndWhere';

export function RequestDetails({ request }: { request: HelpRequest }): ReactNode {
  const { t } = useLingui();
  const { icon, label } = PROBLEMS[request.type];
  return (
    <Card>
      <Row>
        <IconTile icon={icon} size={48} />
        <Stack gap="none" grow>
          <Text variant="heading">{t(label)}</Text>
          <WhenAndWhere request={request} />
        </Stack>
      </Row>
      {request.note ? <Text selectable>{request.note}</Text> : null}
      {isUnderWay(request) && (
        <>
          <SpotMap at={request.area} icon={icon} label={t`Area of the request`} />
          <Text variant="caption" color="muted">{t`The map shows the area to about 1 km, never the exact spot.`}</Text>
        </>
      )}
    </Card>
  );
}
