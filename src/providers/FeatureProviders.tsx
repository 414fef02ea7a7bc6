import type { ReactNode } from 'react';

import { SessionProvider } from '@/features/account';
import { ReportQueueProvider } from '@/features/reports';

/** State and background work that features keep for as long as the app runs. */
export function FeatureProviders({ children }: { children: ReactNode }) {
  return (
    <SessionProvider>
      <ReportQueueProvider>{children}</ReportQueueProvider>
    </SessionProvider>
  );
}
