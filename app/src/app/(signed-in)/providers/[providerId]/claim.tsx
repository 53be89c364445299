export { ClaimScreen as default } from '../../../../features/providers/business/ClaimScreen';
