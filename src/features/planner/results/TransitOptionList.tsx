import { getErrorMessage } from '@/shared/api/api-error';
import { useIsOnline } from '@/shared/api/useIsOnline';
import { useNow } from '@/shared/time/useNow';
import { Banner, Button, showToast } from '@/shared/ui';

import { formatOptionDay, formatOtherDayNotice } from '../option-text';
import type { JourneyOption, JourneyRequest } from '../types';
import type { JourneyOptionsQuery } from '../useJourneyOptions';
import { assignTags } from './option-tags';
import { TransitOptionCard } from './TransitOptionCard';

interface TransitOptionListProps {
  query: JourneyOptionsQuery;
  request: JourneyRequest;
  selectedOptionId?: string;
  /** False puts the first option at the top, for a panel with little height. */
  hasEarlierButton?: boolean;
  onOptionPress(option: JourneyOption): void;
}

export function TransitOptionList({
  query,
  request,
  selectedOptionId,
  hasEarlierButton = true,
  onOptionPress,
}: TransitOptionListProps) {
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const options = query.data ?? [];
  const tags = assignTags(options, request, nowMs);
  const otherDayNotice = formatOtherDayNotice(options, request, nowMs);

  async function loadPage(direction: 'earlier' | 'later') {
    const result = await (direction === 'earlier' ? query.fetchPreviousPage() : query.fetchNextPage());
    if (result.error) showToast(getErrorMessage(result.error));
    else if (result.data?.length === options.length) showToast(`There are no ${direction} journeys`);
  }

  return (
    <>
      {!isOnline && <Banner tone="offline" message="You're offline. These times may have changed." />}
      {isOnline && query.isRefetchError && (
        <Banner
          message="We couldn't update these times."
          action={{ label: 'Try again', onPress: () => query.refetch() }}
        />
      )}
      {otherDayNotice ? <Banner tone="info" icon="moon-outline" message={otherDayNotice} isAnnounced /> : null}
      {hasEarlierButton && isOnline && query.hasPreviousPage && (
        <Button
          variant="quiet"
          icon="arrow-up"
          label="Earlier"
          className="-my-2"
          isLoading={query.isFetchingPreviousPage}
          onPress={() => loadPage('earlier')}
        />
      )}
      {options.map((option) => (
        <TransitOptionCard
          key={option.id}
          option={option}
          labels={[formatOptionDay(option, request.when ?? nowMs, nowMs), tags.get(option.id)]}
          nowMs={nowMs}
          isSelected={option.id === selectedOptionId}
          onPress={() => onOptionPress(option)}
        />
      ))}
      {isOnline && query.hasNextPage && (
        <Button
          variant="quiet"
          icon="arrow-down"
          label="Later"
          isLoading={query.isFetchingNextPage}
          onPress={() => loadPage('later')}
        />
      )}
    </>
  );
}
