export { ToiletsScreen as default } from '../../features/toilets/ToiletsScreen';
