export { CatalogScreen as default } from '../../../../../features/providers/business/CatalogScreen';
