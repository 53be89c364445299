export { ProvidersScreen as default } from '../../../features/providers/nearby/ProvidersScreen';
