export { CheckoutScreen as default } from '../../../features/plans/CheckoutScreen';
