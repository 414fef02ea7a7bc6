export interface FeedPostRow {
  id: string;
  text: string;
  url: string | null;
  postedAt: Date;
  routeNumbers: string[];
  stopIds: string[];
  startsAt: Date | null;
  endsAt: Date | null;
  withdrawnAt: Date | null;
}

export interface FeedTables {
  feedPosts: FeedPostRow;
}
