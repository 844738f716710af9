export { TaxSummaryScreen as default } from '../../features/tax/TaxSummaryScreen';
