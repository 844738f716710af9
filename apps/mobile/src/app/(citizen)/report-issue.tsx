export { ReportIssueScreen as default } from '../../features/reporting/ReportIssueScreen';
