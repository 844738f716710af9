export { HealthFormScreen as default } from '../../features/health/HealthFormScreen';
