export { ListingScreen as default } from '../../../../features/providers/business/ListingScreen';
