import { useLingui } from '@lingui/react/macro';
import QrCode from 'lucide-react-native/icons/qr-code';
import { use, useMemo, type ReactNode } from 'react';
import { compileDossier, IN_FULL } from '@garage/core/dossier/dossier';
import type { VehiclePast } from '@garage/core/dossier/schemas';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useIsDesktop } from '../../ui/theme';
import { formHref, KINDS } from '../garage/kinds';
import { ReadOnly } from '../garage/readOnly';
import { VehiclePhoto } from '../garage/vehicles/VehiclePhoto';
import { ExportButton } from './ExportButton';
import { DossierView } from './view/DossierView';

interface Props {
  records: VehicleRecords;
  past: VehiclePast | undefined;
  isLoading: boolean;
}

/** The dossier for someone who may read all the records: their owner, or a viewer of the garage. */
export function DossierOfRecords({ records, past, isLoading }: Props): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const isOwner = !use(ReadOnly);
  const dossier = useMemo(() => compileDossier(records, past, IN_FULL), [records, past]);
  const { vehicle } = records;

  const exporting = <ExportButton vehicle={vehicle} />;
  const publishing = isOwner && (
    <Button
      compact
      variant="secondary"
      icon={QrCode}
      label={t`Public link`}
      href={`/vehicles/${vehicle.id}/dossier/link`}
    />
  );
  return (
    <Screen
      title={t`History dossier`}
      back={`/${isOwner ? 'vehicles' : 'shared'}/${vehicle.id}`}
      width="wide"
      scroll={false}
      actions={
        isDesktop && (
          <Row gap="sm">
            {publishing}
            {exporting}
          </Row>
        )
      }
      footer={
        !isDesktop && (
          <ButtonRow>
            {publishing}
            {exporting}
          </ButtonRow>
        )
      }
    >
      <DossierView dossier={dossier} photo={<VehiclePhoto photoId={vehicle.photoId} />}>
        {!past && !isLoading && (
          <Notice
            tone="neutral"
            text={t`Changes of owner and removed entries will show once the server can be reached.`}
          />
        )}
        {isOwner && dossier.counts.services === 0 && (
          <Notice
            text={t(KINDS.serviceRecords.emptyText)}
            action={{ label: t(KINDS.serviceRecords.add), href: formHref(vehicle.id, 'serviceRecords') }}
          />
        )}
      </DossierView>
    </Screen>
  );
}
