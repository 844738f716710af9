export { CrashScreen as ErrorBoundary } from '../navigation/CrashScreen';
export { RootLayout as default } from '../navigation/RootLayout';
