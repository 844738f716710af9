export { ServiceRequestScreen as default } from '../../features/reporting/ServiceRequestScreen';
