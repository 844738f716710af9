export { FeedScreen as default } from '../../features/sanitation/FeedScreen';
