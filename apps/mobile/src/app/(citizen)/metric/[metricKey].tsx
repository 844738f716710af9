export { MetricDetailScreen as default } from '../../../features/dashboard/MetricDetailScreen';
