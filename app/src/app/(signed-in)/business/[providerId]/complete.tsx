export { CompletionScreen as default } from '../../../../features/booking/agenda/CompletionScreen';
