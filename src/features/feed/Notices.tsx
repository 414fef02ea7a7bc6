import { View } from 'react-native';

import { useStops } from '@/features/stops';
import { useCachedResource } from '@/shared/api/useCachedResource';
import { MINUTE_MS } from '@/shared/time/london-time';
import { useNow } from '@/shared/time/useNow';
import { Banner } from '@/shared/ui';

import { feedResource } from './feed-resource';
import { addParentStopIds, formatNotice, selectNotices, type NoticeScope } from './notice-selection';

interface NoticesProps extends NoticeScope {
  /** When the traveller will be there. The default is now. */
  at?: Date;
  /** The end of a period that starts at `at`. */
  until?: Date;
  className?: string;
}

/** The council's notices for a stop, a route or a journey leg. Renders nothing when there are none. */
export function Notices({ routeNumbers, stopIds, at, until, className = '' }: NoticesProps) {
  const nowMs = useNow(MINUTE_MS);
  const { data } = useCachedResource(feedResource);
  const stops = useStops().data?.stops ?? [];
  const scope = { routeNumbers, stopIds: addParentStopIds(stopIds, stops) };
  const notices = selectNotices(data?.posts ?? [], scope, at?.getTime() ?? nowMs, until?.getTime());
  if (notices.length === 0) return null;

  return (
    <View className={`gap-2 ${className}`}>
      {notices.map((notice) => (
        <Banner key={notice.id} message={formatNotice(notice, scope)} />
      ))}
    </View>
  );
}
