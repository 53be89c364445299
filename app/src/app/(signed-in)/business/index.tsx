export { BusinessScreen as default } from '../../../features/providers/business/BusinessScreen';
