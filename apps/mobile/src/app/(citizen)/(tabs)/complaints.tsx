export { MyComplaintsScreen as default } from '../../../features/complaints/MyComplaintsScreen';
