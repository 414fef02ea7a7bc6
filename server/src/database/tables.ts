import type { OfficerTables } from '../modules/admin/tables.js';
import type { ApiKeyTables } from '../modules/api-keys/tables.js';
import type { AuthTables } from '../modules/auth/tables.js';
import type { CarClubTables } from '../modules/car-club/tables.js';
import type { CommunityTransportTables } from '../modules/community-transport/tables.js';
import type { FeedTables } from '../modules/feed/tables.js';
import type { LiveTables } from '../modules/live/tables.js';
import type { MailTables } from '../modules/mail/tables.js';
import type { ReportTables } from '../modules/reports/tables.js';
import type { RegionTables } from '../region/tables.js';

export type Tables = ApiKeyTables &
  AuthTables &
  CarClubTables &
  CommunityTransportTables &
  FeedTables &
  LiveTables &
  MailTables &
  OfficerTables &
  RegionTables &
  ReportTables;
