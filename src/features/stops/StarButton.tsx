import { IconButton } from '@/shared/ui';

import { formatStopLabel } from './stop-labels';
import type { Stop } from './types';
import { useStarredStops } from './useStarredStops';

export function StarButton({ stop, variant }: { stop: Stop; variant?: 'plain' }) {
  const { starredStopIds, toggleStar } = useStarredStops();
  const isStarred = starredStopIds.includes(stop.id);
  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? 'accent' : 'foreground'}
      label={`${isStarred ? 'Unstar' : 'Star'} ${formatStopLabel(stop)}`}
      variant={variant}
      onPress={() => toggleStar(stop.id)}
    />
  );
}
