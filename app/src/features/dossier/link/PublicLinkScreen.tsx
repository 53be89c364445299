import { useLingui } from '@lingui/react/macro';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { getPublicLink, publishDossier, unpublishDossier } from '@garage/core/dossier/contracts';
import type { Disclosure } from '@garage/core/dossier/schemas';
import { vehicleName, type VehicleRecords } from '@garage/core/garage/tables';
import { useApiMutation, useApiQuery } from '../../../platform/queries';
import { Button } from '../../../ui/Button';
import { confirm } from '../../../ui/confirm';
import { RowGroup } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { EmptyState, Loaded } from '../../../ui/states';
import { toastError } from '../../../ui/toast';
import { OwnVehicle } from '../../garage/vehicles/OwnVehicle';
import { DisclosureSwitches } from '../DisclosureSwitches';
import { LinkCard } from './LinkCard';
import { SaleSheetCard } from './SaleSheetCard';

export const PublicLinkScreen = (): ReactNode => (
  <OwnVehicle>{(records) => <Publishing records={records} />}</OwnVehicle>
);

function Publishing({ records }: { records: VehicleRecords }): ReactNode {
  const { t } = useLingui();
  const { vehicle } = records;
  return (
    <Screen title={t`Public link`} subtitle={vehicleName(vehicle)} back={`/vehicles/${vehicle.id}/dossier`}>
      {vehicle.receivedAt ? (
        <LinkSettings records={records} />
      ) : (
        <Notice text={t`This vehicle can have a link once it has synced.`} />
      )}
    </Screen>
  );
}

function LinkSettings({ records }: { records: VehicleRecords }): ReactNode {
  const { t } = useLingui();
  const params = { vehicleId: records.vehicle.id };
  const query = useApiQuery(getPublicLink, { params });
  const publishing = useApiMutation(publishDossier, { refreshes: [getPublicLink] });
  const revoking = useApiMutation(unpublishDossier, { refreshes: [getPublicLink] });
  const [wanted, setWanted] = useState<Disclosure>();

  async function publish(body: Disclosure): Promise<void> {
    setWanted(body);
    await publishing.mutateAsync({ params, body }).catch(toastError);
    setWanted(undefined);
  }

  async function revoke(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Revoke the link?`,
      text: t`It stops working at once, and so does the QR code on every sheet that you printed.`,
      confirmLabel: t`Revoke`,
      destructive: true,
    });
    if (isConfirmed) await revoking.mutateAsync({ params }).catch(toastError);
  }

  const invitation = (
    <RowGroup>
      <EmptyState
        icon={QrCode}
        title={t`Let buyers check the history`}
        text={t`Get a link for your advert, and a for-sale sheet with its QR code. It shows the vehicle's photo, plate, VIN and history, and never your name, email or documents. Notes and costs stay hidden unless you switch them on.`}
        action={{
          label: t`Create link`,
          busy: publishing.isPending,
          onPress: () => publish({ showsNotes: false, showsCosts: false }),
        }}
      />
    </RowGroup>
  );
  return (
    <Loaded query={query}>
      {({ link }) =>
        link ? (
          <>
            <LinkCard url={link.url} />
            <DisclosureSwitches
              value={wanted ?? link}
              disabled={publishing.isPending}
              onChange={(shown) => void publish(shown)}
            />
            <SaleSheetCard records={records} />
            <Button variant="dangerSoft" label={t`Revoke link`} busy={revoking.isPending} onPress={revoke} />
          </>
        ) : (
          invitation
        )
      }
    </Loaded>
  );
}
