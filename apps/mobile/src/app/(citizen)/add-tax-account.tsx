export { AddTaxAccountScreen as default } from '../../features/tax/AddTaxAccountScreen';
