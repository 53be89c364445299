import { t } from '@lingui/core/macro';

export const commonJobs = (): string[] => [
  t`Oil change`,
  t`Technical inspection`,
  t`Tyre change`,
  t`Brake pads`,
  t`Air filter`,
  t`Wheel alignment`,
  t`Gearbox oil`,
  t`Timing belt`,
];
