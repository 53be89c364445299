import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { vehicleName } from '@garage/core/garage/tables';
import { endShare, listSharedGarages, type SharedGarage } from '@garage/core/sharing/contracts';
import { useApiMutation } from '../../platform/queries';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { format } from '../../ui/format';
import { Row, RowGroup, Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { ReadOnly } from '../garage/readOnly';
import { Plate } from '../garage/vehicles/Plate';
import { VehiclePhoto } from '../garage/vehicles/VehiclePhoto';

const SHOWN_AT_FIRST = 5;

export function SharedGarageSection({ shareId, owner: { username }, vehicles }: SharedGarage): ReactNode {
  const { t } = useLingui();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const ending = useApiMutation(endShare, { refreshes: [listSharedGarages] });

  async function leave(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Leave the garage of @${username}?`,
      text: t`You will not see their vehicles until they share them again.`,
      confirmLabel: t`Leave garage`,
      destructive: true,
    });
    if (isConfirmed) await ending.mutateAsync({ params: { shareId } }).catch(toastError);
  }

  return (
    <Section
      title={t`Shared by @${username}`}
      action={<Button compact variant="plain" label={t`Leave`} busy={ending.isPending} onPress={leave} />}
    >
      {vehicles.length === 0 && <Text color="muted">{t`This garage has no vehicles.`}</Text>}
      <ReadOnly value>
        <RowGroup>
          {vehicles.slice(0, shown).map(({ id, photoId, plate, odometerKm, distanceUnit, ...vehicle }) => (
            <ListRow
              key={id}
              href={`/shared/${id}`}
              leading={<VehiclePhoto photoId={photoId} />}
              title={vehicleName(vehicle)}
              subtitle={odometerKm === null ? undefined : format.odometer(odometerKm, distanceUnit)}
            >
              {plate ? (
                <Row>
                  <Plate plate={plate} />
                </Row>
              ) : null}
            </ListRow>
          ))}
          {vehicles.length > shown && (
            <Button variant="plain" label={t`Show more`} onPress={() => setShown(shown * 4)} />
          )}
        </RowGroup>
      </ReadOnly>
    </Section>
  );
}
