import { View } from 'react-native';

import { useCachedResource } from '@/shared/api/useCachedResource';
import { MINUTE_MS } from '@/shared/time/london-time';
import { useNow } from '@/shared/time/useNow';
import { Banner } from '@/shared/ui';

import { feedResource } from './feed-resource';
import { formatNotice, selectNotices, type NoticeScope } from './notice-selection';

interface NoticesProps extends NoticeScope {
  /** When the traveller will be there. The default is now. */
  at?: Date;
  className?: string;
}

/** The council's notices for a stop, a route or a journey leg. Renders nothing when there are none. */
export function Notices({ at, className = '', ...scope }: NoticesProps) {
  const nowMs = useNow(MINUTE_MS);
  const { data } = useCachedResource(feedResource);
  const notices = selectNotices(data?.posts ?? [], scope, at?.getTime() ?? nowMs);
  if (notices.length === 0) return null;

  return (
    <View className={`gap-2 ${className}`}>
      {notices.map((notice) => (
        <Banner key={notice.id} message={formatNotice(notice, scope)} />
      ))}
    </View>
  );
}
