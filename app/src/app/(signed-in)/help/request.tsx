export { RequestHelpScreen as default } from '../../../features/help/RequestHelpScreen';
