export { EditCommunityScreen as default } from '../../../../features/community/communities/CommunityForm';
