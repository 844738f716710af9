export { SosPickerScreen as default } from '../features/sos/picker/SosPickerScreen';
export { CrashScreen as ErrorBoundary } from '../navigation/CrashScreen';
