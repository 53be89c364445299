import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { today } from '../../../platform/today';
import { SuggestField } from '../../../ui/form/SuggestField';
import type { FieldBinding } from '../../../ui/form/useForm';
import { loadCatalog, modelsOf, yearsOf } from './catalog';

/** Make, model and year: picked from the bundled catalog, or typed freely. */
export function CatalogFields({
  make,
  model,
  year,
}: Record<'make' | 'model' | 'year', FieldBinding<string>>): ReactNode {
  const { t } = useLingui();
  const { data: catalog = [] } = useQuery({ queryKey: ['car-catalog'], queryFn: loadCatalog, staleTime: 'static' });
  const models = modelsOf(catalog, make.value);
  return (
    <>
      <SuggestField label={t`Make`} suggestions={catalog.map(([name]) => name)} {...make} />
      <SuggestField label={t`Model`} suggestions={models.map(([name]) => name)} {...model} />
      <SuggestField label={t`Year`} inputMode="numeric" suggestions={yearsOf(models, model.value, today())} {...year} />
    </>
  );
}
