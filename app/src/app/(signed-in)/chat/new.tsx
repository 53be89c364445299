export { NewChatScreen as default } from '../../../features/community/people/NewChatScreen';
