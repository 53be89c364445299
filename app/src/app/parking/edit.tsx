export { EditParkingScreen as default } from '../../features/parking/EditParkingScreen';
