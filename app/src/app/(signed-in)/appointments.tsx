export { AppointmentsScreen as default } from '../../features/booking/appointments/AppointmentsScreen';
