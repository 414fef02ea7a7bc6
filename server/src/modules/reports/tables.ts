import type { Generated, Selectable } from 'kysely';
import type { ReportCategory, ReportStatus } from './rules.js';

export interface ReportTables {
  reports: {
    id: string;
    /** Null once the account has been deleted. */
    userId: string | null;
    stopId: string;
    stopName: string;
    lat: number;
    lon: number;
    category: ReportCategory;
    description: string;
    status: ReportStatus;
    /** Incremented by every status change. */
    version: Generated<number>;
    createdAt: Date;
    /** When the photos were stored. Officers never see a report while this is null. */
    submittedAt: Date | null;
  };
  reportPhotos: {
    id: Generated<string>;
    reportId: string;
    photoIndex: number;
    image: Buffer;
    thumbnail: Buffer;
  };
  reportStatusChanges: {
    id: Generated<number>;
    reportId: string;
    status: ReportStatus;
    note: string | null;
    /** Null for the traveller's submission. */
    officerEmail: string | null;
    changedAt: Date;
  };
}

export type ReportRow = Selectable<ReportTables['reports']>;
