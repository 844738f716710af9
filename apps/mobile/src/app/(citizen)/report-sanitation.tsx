export { ReportSanitationScreen as default } from '../../features/sanitation/ReportSanitationScreen';
