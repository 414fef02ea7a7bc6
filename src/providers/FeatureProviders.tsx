import type { ReactNode } from 'react';

import { useTimetableSync } from '@/features/departures';

import { SessionProvider } from '@/features/account';
import { ReportQueueProvider } from '@/features/reports';

/** State and background work that features keep for as long as the app runs. */
export function FeatureProviders({ children }: { children: ReactNode }) {
  useTimetableSync();
  return (
    <SessionProvider>
      <ReportQueueProvider>{children}</ReportQueueProvider>
    </SessionProvider>
  );
}
