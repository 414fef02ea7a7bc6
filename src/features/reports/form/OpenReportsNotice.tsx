import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/features/account';
import type { Schema } from '@/shared/api/types';
import { formatDayAndMonth } from '@/shared/time/format-time';
import { Banner } from '@/shared/ui';

import { fetchOpenReports } from '../api';
import { CATEGORY_LABELS } from '../report-categories';

function describeOpenReport({ category, status, reportedOn }: Schema<'OpenReport'>): string {
  const subject = category === 'other' ? 'Another problem' : CATEGORY_LABELS[category];
  const progress = status === 'scheduled' ? 'Repair scheduled.' : 'The council has the report.';
  return `${subject} was reported here on ${formatDayAndMonth(reportedOn)}. ${progress}`;
}

/** Says what has already been reported at a stop. It is only advice, so a failure shows nothing. */
export function OpenReportsNotice({ stopId }: { stopId: string }) {
  const { session } = useSession();
  const { data: openReports = [] } = useQuery({
    queryKey: ['open-reports', stopId],
    queryFn: ({ signal }) => fetchOpenReports(stopId, signal),
    enabled: session !== undefined,
    staleTime: 0,
  });
  if (openReports.length === 0) return null;
  return (
    <Banner isAnnounced icon="information-circle-outline" message={openReports.map(describeOpenReport).join('\n')} />
  );
}
