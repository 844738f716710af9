export { AirQualityScreen as default } from '../../features/airQuality/AirQualityScreen';
