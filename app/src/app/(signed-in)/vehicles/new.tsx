export { AddVehicleScreen as default } from '../../../features/garage/vehicles/VehicleFormScreens';
