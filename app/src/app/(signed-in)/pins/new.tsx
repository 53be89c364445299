export { NewPinScreen as default } from '../../../features/pins/NewPinScreen';
