import { useLingui } from '@lingui/react/macro';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { downloadSaleSheet } from '@garage/core/dossier/contracts';
import { currentResale } from '@garage/core/dossier/dossier';
import { vehicleName, type VehicleRecords } from '@garage/core/garage/tables';
import { api } from '../../../platform/api';
import { Button } from '../../../ui/Button';
import { format, joined } from '../../../ui/format';
import { Card, RowGroup, Section } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { ErrorNotice } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { formHref, KINDS } from '../../garage/kinds';
import { CONDITION_LABELS } from '../../garage/labels';
import { useOwnPast } from '../useOwnPast';
import { pdfTexts, usePdf } from '../usePdf';

export function SaleSheetCard({ records }: { records: VehicleRecords }): ReactNode {
  const { t } = useLingui();
  const { vehicle } = records;
  const resale = currentResale(records, useOwnPast(vehicle).past);
  const name = vehicleName(vehicle);
  const pdf = usePdf(t`${name} for sale`, (language) =>
    api.download(downloadSaleSheet, { params: { vehicleId: vehicle.id }, query: { language } }),
  );

  const details = resale
    ? {
        title:
          resale.askingPriceMinor === null ? t`No price set` : format.money(resale.askingPriceMinor, resale.currency),
        subtitle: joined(t(CONDITION_LABELS[resale.condition]), resale.notes),
      }
    : { title: t(KINDS.resaleEntries.add), subtitle: t(KINDS.resaleEntries.emptyText) };
  return (
    <Section title={t`For-sale sheet`}>
      <RowGroup>
        <ListRow
          icon={KINDS.resaleEntries.icon}
          {...details}
          href={formHref(vehicle.id, 'resaleEntries', resale?.id)}
        />
        <Card>
          <Text variant="caption" color="muted">
            {t`A page for the window, with these resale details and the link's QR code.`}
          </Text>
          <ErrorNotice error={pdf.error} texts={pdfTexts} />
          <Button
            compact
            variant="secondary"
            icon={Printer}
            label={t`Get the sheet to print`}
            busy={pdf.isPending}
            onPress={() => pdf.mutate()}
          />
        </Card>
      </RowGroup>
    </Section>
  );
}
