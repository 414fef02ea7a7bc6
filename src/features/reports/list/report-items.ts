import type { ImageSource } from 'expo-image';

import type { FileAdapter } from '@/shared/platform/platform';
import { formatCount } from '@/shared/text/format-count';
import { joinParts } from '@/shared/text/join-parts';
import type { Tone } from '@/shared/ui';

import { getPhotoUrl, type Report } from '../api';
import type { QueuedReport } from '../queue/report-queue';

export type ItemStatus = Report['status'] | 'pending' | 'refused';

/** A sent or a queued report, as the screens show it. */
export interface ReportItem extends Pick<
  Report,
  'id' | 'category' | 'stopName' | 'description' | 'createdAt' | 'history'
> {
  status: ItemStatus;
  photos: { full: ImageSource; thumbnail: ImageSource }[];
  /** Present while the report is only on this phone. */
  queuedReport?: QueuedReport;
}

export const STATUS_STYLES: Record<ItemStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  refused: { label: 'Not sent', tone: 'error' },
  submitted: { label: 'Submitted', tone: 'info' },
  acknowledged: { label: 'Acknowledged', tone: 'info' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  resolved: { label: 'Resolved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'neutral' },
};

function convertSentReport(report: Report, token: string): ReportItem {
  const headers = { Authorization: `Bearer ${token}` };
  const photos = report.photoUrls.map((path) => ({
    full: { uri: getPhotoUrl(path, 'full'), headers },
    thumbnail: { uri: getPhotoUrl(path, 'thumbnail'), headers },
  }));
  return { ...report, photos };
}

function convertQueuedReport(queuedReport: QueuedReport, files: FileAdapter): ReportItem {
  const sources = queuedReport.photoFileNames.map((fileName) => ({ uri: files.getFileUri(fileName) }));
  return {
    ...queuedReport,
    status: queuedReport.refusalMessage ? 'refused' : 'pending',
    history: [],
    photos: sources.map((source) => ({ full: source, thumbnail: source })),
    queuedReport,
  };
}

/** Unsent reports and then sent ones, each newest first. A report counts as sent once the server has its photos. */
export function mergeReports(
  queuedReports: QueuedReport[],
  reports: Report[],
  files: FileAdapter,
  token: string,
): ReportItem[] {
  const sentReports = reports.filter((report) => !report.pendingUpload);
  const unsentReports = queuedReports.filter(({ id }) => !sentReports.some((report) => report.id === id));
  return [
    ...unsentReports.reverse().map((report) => convertQueuedReport(report, files)),
    ...sentReports.map((report) => convertSentReport(report, token)),
  ];
}

/** One line for the Services hub: "1 waiting to send · 1 repair scheduled". */
export function summariseReports(items: ReportItem[]): string {
  const countItems = (...statuses: ItemStatus[]) => items.filter(({ status }) => statuses.includes(status)).length;
  const [refusedCount, pendingCount, scheduledCount] = [
    countItems('refused'),
    countItems('pending'),
    countItems('scheduled'),
  ];
  const waitingCount = countItems('submitted', 'acknowledged');
  const parts = [
    refusedCount > 0 && `${refusedCount} not sent`,
    pendingCount > 0 && `${pendingCount} waiting to send`,
    scheduledCount > 0 && `${formatCount(scheduledCount, 'repair')} scheduled`,
    waitingCount > 0 && `${waitingCount} with the council`,
  ].filter(Boolean);
  if (parts.length > 0) return joinParts(...parts.slice(0, 2));
  return items.length > 0 ? `${formatCount(items.length, 'report')}, none open` : 'Follow the repairs you ask for';
}
