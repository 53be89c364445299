export { OwnVehicleScreen as default } from '../../../../features/garage/vehicles/OwnVehicleScreen';
