export { AgendaScreen as default } from '../../../../features/booking/agenda/AgendaScreen';
