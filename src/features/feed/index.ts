export { feedResource } from './feed-resource';
export { FeedScreen } from './FeedScreen';
export { LatestPostCard } from './LatestPostCard';
export { Notices } from './Notices';
