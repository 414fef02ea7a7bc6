import type { AccountTables } from '../modules/account/tables.js';
import type { ApiKeyTables } from '../modules/api-keys/tables.js';
import type { CarClubTables } from '../modules/car-club/tables.js';
import type { FeedTables } from '../modules/feed/tables.js';

export type Tables = AccountTables & ApiKeyTables & CarClubTables & FeedTables;
