import { use } from 'react';
import { downloadFile } from '@garage/core/garage/contracts';
import { api } from '../../platform/api';
import type { FileKind } from '../../platform/files/types';
import { useShownFile, type ShownFileQuery } from '../../platform/files/useShownFile';
import { readFile, type FileSize } from '../../store/garage/files';
import { useGarage } from './GarageProvider';
import { ReadOnly } from './readOnly';

export function useVehicleFile(id: string | null, kind: FileKind, size: FileSize): ShownFileQuery {
  const garage = useGarage();
  const isReadOnly = use(ReadOnly);
  return useShownFile(id, kind, (fileId) =>
    isReadOnly ? api.download(downloadFile, { params: { fileId }, query: { size } }) : readFile(garage, fileId, size),
  );
}
