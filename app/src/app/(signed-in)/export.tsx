export { ExportScreen as default } from '../../features/imports/export/ExportScreen';
