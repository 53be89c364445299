export { EventScreen as default } from '../../../features/community/events/EventScreen';
