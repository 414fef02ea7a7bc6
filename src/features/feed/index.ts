export { feedResource } from './feed-resource';
export { FeedScreen } from './FeedScreen';
export { Notices } from './Notices';
