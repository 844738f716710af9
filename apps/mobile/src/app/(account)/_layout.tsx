export { StackLayout as default } from '../../navigation/StackLayout';
