import type { Schema } from '@/shared/api/types';
import { computeDistanceM, type Coordinate } from '@/shared/geo/coordinate';
import { formatDistance, formatSpokenDistance } from '@/shared/geo/format-distance';
import { useRegion } from '@/shared/platform/PlatformProvider';
import { formatCount } from '@/shared/text/format-count';
import { joinParts, joinSpokenParts } from '@/shared/text/join-parts';
import type { ColorToken } from '@/shared/theme/palette';
import {
  DeferredUpdates,
  DividedList,
  ListRow,
  QueryView,
  SkeletonRows,
  StateCard,
  Text,
  useAnnouncement,
  type IconName,
} from '@/shared/ui';

import type { PlaceChoice } from './place-choice';
import { PlaceRow } from './PlaceRow';
import { getPlaceTitle } from './saved-places';
import { usePlaceSearch } from './usePlaceSearch';
import { useSavedPlaces } from './useSavedPlaces';

const RESULT_ICONS: Record<Schema<'PlaceKind'>, { icon: IconName; iconColor?: ColorToken }> = {
  stop: { icon: 'bus-outline', iconColor: 'accent' },
  station: { icon: 'train-outline', iconColor: 'info' },
  parkride: { icon: 'car-outline', iconColor: 'park-and-ride' },
  locality: { icon: 'map-outline' },
  street: { icon: 'trail-sign-outline' },
  pointOfInterest: { icon: 'location-outline' },
  address: { icon: 'business-outline' },
  postcode: { icon: 'mail-outline' },
};

/** Moves a stop's qualifier, as in "High Street (Stand A)", to the second line so that names are quick to scan. */
function getRowText({ kind, label, description }: Schema<'PlaceResult'>) {
  const [, name, qualifier] = (kind === 'stop' && /^(.+) \(([^()]+)\)$/.exec(label)) || [];
  return { title: name ?? label, subtitle: joinParts(description, qualifier) };
}

interface SearchResultsProps {
  text: string;
  position: Coordinate | undefined;
  onChoose(choice: PlaceChoice): void;
  onChooseOnMap(): void;
}

export function SearchResults({ text, position, onChoose, onChooseOnMap }: SearchResultsProps) {
  const region = useRegion();
  const query = usePlaceSearch(text, position);
  const { savedPlaces } = useSavedPlaces();
  const savedMatches = savedPlaces.filter((place) => getPlaceTitle(place).toLowerCase().startsWith(text.toLowerCase()));
  useAnnouncement(query.data?.length ? formatCount(query.data.length, 'place') : undefined);

  function renderResult(result: Schema<'PlaceResult'>) {
    const distanceM = position && computeDistanceM(position, result);
    return (
      <ListRow
        key={result.id}
        {...RESULT_ICONS[result.kind]}
        {...getRowText(result)}
        trailing={distanceM === undefined ? null : <Text variant="supporting">{formatDistance(distanceM)}</Text>}
        accessibilityLabel={joinSpokenParts(
          result.label,
          result.description,
          distanceM !== undefined && `${formatSpokenDistance(distanceM)} away`,
        )}
        onPress={() => onChoose(result)}
      />
    );
  }

  const mapAction = { label: 'Choose on the map', variant: 'secondary', onPress: onChooseOnMap } as const;
  // Offline, the previous text's results would otherwise stay as if they matched this text.
  const data = query.isPaused && query.isPlaceholderData ? undefined : query.data;
  return (
    <DividedList>
      {savedMatches.map((place) => (
        <PlaceRow key={place.id} place={place} trailing={null} onPress={() => onChoose(place)} />
      ))}
      <DeferredUpdates>
        <QueryView
          query={{ ...query, data }}
          skeleton={<SkeletonRows rowCount={5} label="Searching" />}
          failed={{ title: "Search isn't available" }}
          offline={{ message: 'Search needs a signal. Your saved places and the map still work.', action: mapAction }}
        >
          {(results) =>
            results.length > 0 ? (
              <DividedList>{results.map(renderResult)}</DividedList>
            ) : (
              savedMatches.length === 0 && (
                <StateCard
                  icon="search-outline"
                  title="No places found"
                  message={`We only search inside ${region.name}. Try a street, a stop or a postcode.`}
                  action={mapAction}
                />
              )
            )
          }
        </QueryView>
      </DeferredUpdates>
    </DividedList>
  );
}
