export { TaxAccountsScreen as default } from '../../features/tax/TaxAccountsScreen';
