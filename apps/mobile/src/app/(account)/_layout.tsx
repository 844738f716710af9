export { CrashScreen as ErrorBoundary } from '../../navigation/CrashScreen';
export { StackLayout as default } from '../../navigation/StackLayout';
