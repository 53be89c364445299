import type { Analysis } from '@garage/core/assistant/analysis';
import type { Fields } from '@garage/core/garage/tables';
import type { Language } from '@garage/core/measures/languages';

/** Holds nothing that identifies the owner: no VIN, plate, workshop or notes. */
export interface VehicleSummary extends Pick<Fields<'vehicles'>, 'make' | 'model' | 'year' | 'fuelType'> {
  odometerKm: number | null;
  recentService: Pick<Fields<'serviceRecords'>, 'date' | 'odometerKm' | 'title'>[];
}

export interface AnalysisInput {
  mode: 'symptom' | 'damage';
  /** The language to answer in. */
  language: Language;
  vehicle: VehicleSummary;
  /** The owner's own words. Beside photos it may be empty. */
  description: string;
  /** JPEGs without metadata. */
  photos: Uint8Array[];
  /** What other owners of this car reported about the same symptom. */
  complaints: string[];
}

export interface AiAnalyzer {
  /** Whether the answers are written in advance. Such results say so on screen. */
  readonly isCanned: boolean;
  /** Rejects on an error or a refusal, and as soon as `signal` aborts. */
  analyze(input: AnalysisInput, signal: AbortSignal): Promise<Analysis>;
}
