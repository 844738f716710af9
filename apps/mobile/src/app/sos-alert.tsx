export { SosAlertScreen as default } from '../features/sos/status/SosAlertScreen';
