export { MapTab as default } from '../../../shell/MapTab';
