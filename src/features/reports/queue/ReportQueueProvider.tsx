import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useMemo, type ReactNode } from 'react';

import { subscribeToAccountDeletion, useSession } from '@/features/account';
import { usePlatform } from '@/shared/platform/PlatformProvider';
import { useStoredValue } from '@/shared/storage/useStoredValue';
import { MINUTE_MS } from '@/shared/time/london-time';
import { showToast } from '@/shared/ui';

import { deliverReport } from './deliver-report';
import { ReportQueue, type QueuedReport } from './report-queue';

interface ReportQueueState {
  /** The signed-in account's queue. It is empty while signed out. */
  queue: ReportQueue;
  queuedReports: QueuedReport[];
  /** The report that is being sent now. */
  sendingReportId: string | undefined;
  /** True if the last attempt to send the oldest pending report failed. */
  hasFailed: boolean;
  retryDelivery(): void;
  /** For a form that may have signed the traveller in since it last rendered. */
  openQueue(userId: string): ReportQueue;
}

const NO_REPORTS: QueuedReport[] = [];
const ReportQueueContext = createContext<ReportQueueState | undefined>(undefined);

/** Sends the signed-in account's pending reports, oldest first, whichever screen is open. */
export function ReportQueueProvider({ children }: { children: ReactNode }) {
  const { files } = usePlatform();
  const queryClient = useQueryClient();
  const userId = useSession().session?.userId ?? 'signed-out';
  const openQueue = useCallback(
    (ownerId: string) => new ReportQueue(ownerId, files, queryClient),
    [files, queryClient],
  );
  const queue = useMemo(() => openQueue(userId), [openQueue, userId]);
  const { value: queuedReports } = useStoredValue(queue.storage, NO_REPORTS);
  const nextReport = queuedReports.find((report) => !report.refusalMessage);

  // Delivery is idempotent, so it can be a query. That pauses it offline, repeats it on reconnection and on return
  // to the app, and aborts it at sign-out. Once a report is sent or refused, the key moves to the next one.
  const { isFetching, isError, refetch } = useQuery({
    queryKey: ['report-delivery', userId, nextReport?.id],
    queryFn: nextReport
      ? async ({ signal }) => {
          const outcome = await deliverReport(queue, nextReport, signal);
          showToast(outcome === 'sent' ? 'Report sent. Thank you.' : "A report wasn't sent. See My reports.");
          return outcome;
        }
      : skipToken,
    staleTime: 0,
    gcTime: 0,
    retry: false,
    refetchInterval: MINUTE_MS,
  });

  useEffect(() => subscribeToAccountDeletion((deletedUserId) => openQueue(deletedUserId).eraseReports()), [openQueue]);

  const state = useMemo(
    () => ({
      queue,
      queuedReports,
      sendingReportId: isFetching ? nextReport?.id : undefined,
      hasFailed: isError && !isFetching,
      retryDelivery: () => void refetch(),
      openQueue,
    }),
    [queue, queuedReports, isFetching, nextReport, isError, refetch, openQueue],
  );
  return <ReportQueueContext value={state}>{children}</ReportQueueContext>;
}

export function useReportQueue(): ReportQueueState {
  const state = useContext(ReportQueueContext);
  if (!state) throw new Error('useReportQueue requires a ReportQueueProvider ancestor');
  return state;
}
