export { CompleteProfileScreen as default } from '../../features/profile/CompleteProfileScreen';
