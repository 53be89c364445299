export { HelpRequestScreen as default } from '../../../features/help/request/HelpRequestScreen';
