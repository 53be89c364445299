import { useMutation } from '@tanstack/react-query';
import { vehicleName, type Table, type Vehicle } from '@garage/core/garage/tables';
import { CSV_NAMES, exportArchive, exportTable, type Separator } from '@garage/core/imports/export/contracts';
import { api } from '../../../platform/api';
import { handOver } from '../../../platform/files/showing';
import { today } from '../../../platform/today';
import type { ButtonProps } from '../../../ui/Button';
import { toastError } from '../../../ui/toast';
import { useGarage } from '../../garage/GarageProvider';
import { sendEverything, sendingTexts } from '../../garage/sync/sendEverything';

type Content = Table | 'archive';

/** Gives a button what it needs to download a vehicle's records, or with no vehicle, the whole garage's. */
export function useDownload(
  vehicle: Vehicle | undefined,
  separator: Separator,
): (content: Content) => Pick<ButtonProps, 'onPress' | 'busy'> {
  const garage = useGarage();
  const download = useMutation({
    async mutationFn(content: Content) {
      await sendEverything(garage);
      const query = { vehicleId: vehicle?.id, separator };
      const name = `${vehicle ? vehicleName(vehicle) : 'Garage'} ${today()}`;
      if (content === 'archive')
        return handOver(await api.download(exportArchive, { query }), `${name}.zip`, 'application/zip');
      const csv = await api.download(exportTable, { params: { table: content }, query });
      return handOver(csv, `${name} ${CSV_NAMES[content]}`, 'text/csv');
    },
    onError: (error) => toastError(error, sendingTexts),
  });
  return (content) => ({
    onPress: () => download.mutate(content),
    busy: download.isPending && download.variables === content,
  });
}
