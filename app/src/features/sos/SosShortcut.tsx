import { useLingui } from '@lingui/react/macro';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, type ReactNode } from 'react';
import { vehicleName } from '@garage/core/garage/tables';
import { onReconnect } from '../../platform/connection';
import { onForeground } from '../../platform/foreground';
import { Button } from '../../ui/Button';
import { useVehicles } from '../garage/GarageProvider';
import { refreshStaleRescuers, useKeptCars } from './kept';

/** The garage's way to SOS. It also keeps ready what SOS will need with no signal. */
export function SosShortcut(): ReactNode {
  const { t } = useLingui();
  const vehicles = useVehicles();

  useEffect(() => {
    const cars = vehicles.map(({ vehicle }) => ({ id: vehicle.id, name: vehicleName(vehicle), plate: vehicle.plate }));
    if (JSON.stringify(cars) !== JSON.stringify(useKeptCars.getState().cars)) useKeptCars.setState({ cars });
  }, [vehicles]);

  useEffect(refreshStaleRescuers, []);
  useEffect(() => onForeground(refreshStaleRescuers), []);
  useEffect(() => onReconnect(refreshStaleRescuers), []);

  return <Button variant="dangerSoft" icon={Siren} label={t`SOS`} href="/sos" />;
}
