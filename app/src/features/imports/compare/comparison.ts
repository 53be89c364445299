import type { Vehicle } from '@garage/core/garage/tables';
import type { RunningCosts } from '@garage/core/imports/compare/runningCosts';

export interface Compared extends RunningCosts {
  /** With the comparison's units in place of its own, so that its figures can stand beside the others'. */
  vehicle: Vehicle;
}

export interface Comparison {
  vehicles: Compared[];
  currency: string;
}
