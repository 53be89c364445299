export { ApplyScreen as default } from '../../../../features/assistant/suggestions/ApplyScreen';
