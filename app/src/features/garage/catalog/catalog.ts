import type { Day } from '@garage/core/measures/days';

/** The last year is null while the model is still made. */
type Model = [name: string, firstYear: number, lastYear: number | null];

/** The makes most common in Georgia come first. */
export type Catalog = [make: string, models: Model[]][];

export const loadCatalog = async (): Promise<Catalog> => (await import('./bundledCars')).cars as Catalog;

const isNamed =
  (typed: string) =>
  ([name]: [string, ...unknown[]]): boolean =>
    name.toLowerCase() === typed.trim().toLowerCase();

export const modelsOf = (catalog: Catalog, make: string): Model[] => catalog.find(isNamed(make))?.[1] ?? [];

/** Newest first. */
export function yearsOf(models: Model[], model: string, today: Day): string[] {
  const found = models.find(isNamed(model));
  if (!found) return [];
  const last = found[2] ?? Number(today.slice(0, 4));
  return Array.from({ length: last - found[1] + 1 }, (_, index) => String(last - index));
}
