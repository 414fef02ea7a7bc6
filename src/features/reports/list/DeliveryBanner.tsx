import { useIsOnline } from '@/shared/api/useIsOnline';
import { Banner } from '@/shared/ui';

import { useReportQueue } from '../queue/ReportQueueProvider';

/** Says why pending reports have not been sent yet. */
export function DeliveryBanner({ pendingCount }: { pendingCount: number }) {
  const isOnline = useIsOnline();
  const { hasFailed, retryDelivery } = useReportQueue();
  const subject = pendingCount === 1 ? 'report' : 'reports';
  if (!isOnline) return <Banner tone="offline" message={`You're offline. We'll send your ${subject} later.`} />;
  if (!hasFailed) return null;
  return (
    <Banner
      isAnnounced
      message={`We couldn't send your ${subject} yet. We'll keep trying.`}
      action={{ label: 'Try now', onPress: retryDelivery }}
    />
  );
}
