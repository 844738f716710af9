export { ScanBinScreen as default } from '../../features/bins/ScanBinScreen';
