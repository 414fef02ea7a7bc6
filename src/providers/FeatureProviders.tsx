import type { ReactNode } from 'react';

import { SessionProvider } from '@/features/account';
import { contactsResource } from '@/features/contacts';
import { useTimetableSync } from '@/features/departures';
import { feedResource } from '@/features/feed';
import { ReportQueueProvider } from '@/features/reports';
import { useCachedResource } from '@/shared/api/useCachedResource';

/** State and background work that features keep for as long as the app runs. */
export function FeatureProviders({ children }: { children: ReactNode }) {
  // Downloaded at launch, so that their screens work offline before they have ever been opened.
  useTimetableSync();
  useCachedResource(contactsResource);
  useCachedResource(feedResource);

  return (
    <SessionProvider>
      <ReportQueueProvider>{children}</ReportQueueProvider>
    </SessionProvider>
  );
}
