export const FeedScreen = () => null;
