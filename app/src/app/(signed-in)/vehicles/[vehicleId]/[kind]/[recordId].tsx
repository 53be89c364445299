export { RecordFormScreen as default } from '../../../../../features/garage/records/RecordFormScreen';
