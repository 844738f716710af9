export { CitizenLayout as default } from '../../navigation/CitizenLayout';

export const unstable_settings = { anchor: '(tabs)' };
