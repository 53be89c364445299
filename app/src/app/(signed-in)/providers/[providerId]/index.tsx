export { ProviderScreen as default } from '../../../../features/providers/page/ProviderScreen';
