export { PersonScreen as default } from '../../../features/community/people/PersonScreen';
