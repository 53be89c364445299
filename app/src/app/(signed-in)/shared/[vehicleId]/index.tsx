export { SharedVehicleScreen as default } from '../../../../features/sharing/SharedVehicleScreen';
