export { SubmissionScreen as default } from '../../../features/submission/SubmissionScreen';
