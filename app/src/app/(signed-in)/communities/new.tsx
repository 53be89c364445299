export { NewCommunityScreen as default } from '../../../features/community/communities/CommunityForm';
