export { ComplaintDetailScreen as default } from '../../../features/complaints/ComplaintDetailScreen';
