export { ServiceScreen as default } from '../../../../../features/providers/business/ServiceScreen';
