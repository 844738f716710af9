export { SosAlertScreen as default } from '../features/sos/status/SosAlertScreen';
export { CrashScreen as ErrorBoundary } from '../navigation/CrashScreen';
