export { CrashScreen as ErrorBoundary } from '../../navigation/CrashScreen';
export { StackLayout as default } from '../../navigation/StackLayout';

export const unstable_settings = { anchor: 'welcome' };
