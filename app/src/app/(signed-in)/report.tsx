export { ReportScreen as default } from '../../features/community/ReportScreen';
