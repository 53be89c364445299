import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { importErrors, listImports, previewImport, runImport, type PastImport } from '@garage/core/imports/contracts';
import {
  IMPORT_LIMITS,
  megabytes,
  vehicleDetails,
  type ImportOptions,
  type VehicleChoice,
} from '@garage/core/imports/options';
import type { Preview, VehiclePreview } from '@garage/core/imports/preview';
import { api } from '../../platform/api';
import { refresh } from '../../platform/queries';
import { useGarage } from '../garage/GarageProvider';

export type TypedDetails = Record<'make' | 'model' | 'year', string>;

export interface Review {
  preview: UseQueryResult<Preview>;
  options: ImportOptions;
  /** Reads the file again with these answers added. */
  answer: (answers: ImportOptions) => void;
  /** What is typed for a new vehicle. It changes no figure, so it is sent only with the import. */
  detailsOf: (vehicle: VehiclePreview) => TypedDetails;
  setDetails: (vehicle: VehiclePreview, details: TypedDetails) => void;
  /** The details that stand in the way of the import, once it has been tried. */
  faultsOf: (vehicle: VehiclePreview) => PropertyKey[];
  submit: () => void;
  importing: UseMutationResult<PastImport, Error, VehicleChoice[]>;
}

function formOf(file: File, options: ImportOptions): FormData {
  const limitMb = /\.zip$/i.test(file.name) ? IMPORT_LIMITS.archiveMb : IMPORT_LIMITS.tableMb;
  if (file.size > megabytes(limitMb)) throw importErrors.file_too_large();
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  form.append('file', file);
  return form;
}

/** One file's way from its preview, through the owner's answers, into the garage. */
export function useReview(file: File, importId: string): Review {
  const { sync } = useGarage();
  const [options, setOptions] = useState<ImportOptions>({});
  const [typed, setTyped] = useState(new Map<string, TypedDetails>());
  const [wasTried, setWasTried] = useState(false);

  const preview = useQuery({
    queryKey: [previewImport.path, importId, options],
    async queryFn({ signal }) {
      // The server can only tell which rows the garage already has once it has them all.
      await sync.syncNow();
      return api.call(previewImport, {}, { upload: formOf(file, options), signal });
    },
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });

  const importing = useMutation({
    async mutationFn(vehicles: VehicleChoice[]) {
      await sync.syncNow();
      const done = await api.call(
        runImport,
        { params: { importId } },
        { upload: formOf(file, { ...options, vehicles }) },
      );
      // The import stands even if these fail.
      await Promise.allSettled([sync.syncNow(), refresh(listImports)]);
      return done;
    },
  });

  const detailsOf = ({ key, make, model, year }: VehiclePreview): TypedDetails =>
    typed.get(key) ?? { make, model, year: String(year ?? '') };
  const checked = (vehicle: VehiclePreview): ReturnType<typeof vehicleDetails.safeParse> | undefined =>
    vehicle.into
      ? undefined
      : vehicleDetails.safeParse({ ...detailsOf(vehicle), year: Number(detailsOf(vehicle).year) });

  return {
    preview,
    options,
    importing,
    detailsOf,
    answer: (answers) => setOptions((before) => ({ ...before, ...answers })),
    setDetails: ({ key }, details) => setTyped((before) => new Map(before).set(key, details)),
    faultsOf: (vehicle) => (wasTried && checked(vehicle)?.error?.issues.flatMap(({ path }) => path)) || [],
    submit() {
      const vehicles = preview.data?.vehicles ?? [];
      setWasTried(true);
      if (vehicles.some((vehicle) => checked(vehicle)?.error)) return;
      importing.mutate(
        vehicles.map((vehicle) => ({ key: vehicle.key, into: vehicle.into ?? 'new', ...checked(vehicle)?.data })),
      );
    },
  };
}
