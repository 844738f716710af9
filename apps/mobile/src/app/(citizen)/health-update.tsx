export { HealthUpdateScreen as default } from '../../features/health/HealthUpdateScreen';
