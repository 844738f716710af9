export { FollowedComplaintScreen as default } from '../../../features/following/FollowedComplaintScreen';
