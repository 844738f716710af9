export { CitizenLayout as default } from '../../navigation/CitizenLayout';
export { CrashScreen as ErrorBoundary } from '../../navigation/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };
