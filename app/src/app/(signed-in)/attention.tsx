export { AttentionScreen as default } from '../../features/garage/sync/AttentionScreen';
