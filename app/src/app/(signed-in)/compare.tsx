export { CompareScreen as default } from '../../features/imports/compare/CompareScreen';
