import type { Generated } from 'kysely';

export interface LiveTables {
  liveSources: {
    apiKeyName: string;
    feed: string;
    message: Buffer;
    generatedAt: Date;
    revision: Generated<number>;
  };
}
