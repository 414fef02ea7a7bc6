import { Banner, useUpdatedStamp } from '@/shared/ui';

import type { FallbackReason } from './useLiveQuery';

const MESSAGES: Record<FallbackReason, string> = {
  offline: "You're offline, so these are scheduled times.",
  failed: "Live times aren't available, so these are scheduled times.",
  waiting: 'Scheduled times, while we check for live ones.',
};

interface FallbackBannerProps {
  query: { fallbackReason: FallbackReason | undefined; timetableUpdatedAtMs: number | undefined };
}

/** Says why times come from the cached timetable, and how old it is. */
export function FallbackBanner({ query: { fallbackReason, timetableUpdatedAtMs } }: FallbackBannerProps) {
  const stamp = useUpdatedStamp(timetableUpdatedAtMs);
  if (!fallbackReason || !stamp) return null;
  const icon = fallbackReason === 'offline' ? 'cloud-offline-outline' : 'time-outline';
  return <Banner tone="neutral" icon={icon} message={`${MESSAGES[fallbackReason]} ${stamp}`} />;
}
