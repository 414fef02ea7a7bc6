export interface LiveTables {
  liveSources: {
    apiKeyName: string;
    feed: string;
    message: Buffer;
    generatedAt: Date;
    /** Unique to one stored message. */
    revision: string;
  };
}
