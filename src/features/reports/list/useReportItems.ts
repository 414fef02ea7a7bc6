import { useMemo } from 'react';

import { useAccountResource, useSession } from '@/features/account';
import { usePlatform } from '@/shared/platform/PlatformProvider';

import { useReportQueue } from '../queue/ReportQueueProvider';
import { mergeReports, summariseReports } from './report-items';

/** The account's queued and sent reports. `query` is the state of the sent ones. */
export function useReportItems() {
  const { files } = usePlatform();
  const token = useSession().session?.token ?? '';
  const { queuedReports } = useReportQueue();
  const query = useAccountResource('reports');
  const items = useMemo(
    () => mergeReports(queuedReports, query.data?.reports ?? [], files, token),
    [queuedReports, query.data, files, token],
  );
  return { items, query };
}

export function useReportSummary(): string {
  return summariseReports(useReportItems().items);
}
