export { GarageTab as default } from '../../../shell/GarageTab';
