export { BillDetailScreen as default } from '../../../features/tax/BillDetailScreen';
