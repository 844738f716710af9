export { SosPickerScreen as default } from '../features/sos/picker/SosPickerScreen';
