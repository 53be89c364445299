export { FuelPricesScreen as default } from '../../features/providers/nearby/FuelPricesScreen';
