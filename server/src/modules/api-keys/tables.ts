import type { Generated } from 'kysely';

export interface ApiKeyTables {
  apiKeys: { name: string; keyHash: string; createdAt: Generated<Date> };
}
