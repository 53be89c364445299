import { vehicleName, type Vehicle } from '@garage/core/garage/tables';
import type { Option } from '../../../ui/Chip';
import { joined } from '../../../ui/format';

/** A vehicle as a choice. Its plate tells two of one model apart. */
export const vehicleOption = (vehicle: Vehicle): Option<string> => ({
  value: vehicle.id,
  label: joined(vehicleName(vehicle), vehicle.plate),
});
