export { PointsScreen as default } from '../../../features/help/PointsScreen';
