import { useState } from 'react';
import { View } from 'react-native';

import { usePickerResponse } from '@/navigation/result-channel';
import type { ScreenProps } from '@/navigation/routes';
import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import type { LocationFailure } from '@/shared/location/locate-user';
import { useUserLocation } from '@/shared/location/useUserLocation';
import { Button, DividedList, ListRow, Screen, ScreenHeader, SearchField, Section } from '@/shared/ui';

import { LocationFailureBanner } from './LocationFailureBanner';
import { createCurrentLocationChoice, CURRENT_LOCATION_LABEL, type PlaceChoice } from './place-choice';
import { PlaceRow } from './PlaceRow';
import { getPlaceChoice, type Place } from './saved-places';
import { SearchResults } from './SearchResults';
import { placeChannel, usePlacePicker } from './usePlacePicker';
import { useSavedPlaces } from './useSavedPlaces';

export function LocationSearchScreen({ route }: ScreenProps<'LocationSearch'>) {
  const { requestId, title, hasCurrentLocation } = route.params;
  const sendResponse = usePickerResponse(placeChannel, requestId);
  const { requestPoint } = usePlacePicker();
  const { position, isLocating, requestLocation } = useUserLocation();
  const { savedPlaces, recents, setPlace, clearRecents } = useSavedPlaces();
  const [text, setText] = useState('');
  const [locationFailure, setLocationFailure] = useState<LocationFailure>();

  function choosePlace(choice: PlaceChoice) {
    void setPlace('recent', choice);
    sendResponse(getPlaceChoice(choice));
  }

  async function chooseOnMap() {
    const choice = await requestPoint({ title });
    if (choice) choosePlace(choice);
  }

  async function chooseCurrentLocation() {
    const result = await requestLocation();
    if (result.status === 'inside') sendResponse(createCurrentLocationChoice(result.position));
    else setLocationFailure(result.status);
  }

  const renderRow = (place: Place) => (
    <PlaceRow key={place.id} place={place} trailing={null} onPress={() => choosePlace(place)} />
  );

  const header = (
    <>
      <ScreenHeader title={title} />
      <View className="px-5 pb-2">
        <SearchField
          label="Place, street, stop or postcode"
          value={text}
          onChangeText={setText}
          maxLength={DOMAIN_RULES.search.maxQueryLength}
          autoFocus
        />
      </View>
    </>
  );

  if (text.trim() !== '') {
    return (
      <Screen header={header}>
        <SearchResults text={text.trim()} position={position} onChoose={choosePlace} onChooseOnMap={chooseOnMap} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {locationFailure && <LocationFailureBanner failure={locationFailure} />}
      <DividedList>
        {hasCurrentLocation && (
          <ListRow
            icon="navigate"
            iconColor="accent"
            title={CURRENT_LOCATION_LABEL}
            subtitle={isLocating ? 'Finding where you are' : undefined}
            trailing={null}
            onPress={chooseCurrentLocation}
          />
        )}
        <ListRow icon="map-outline" iconColor="accent" title="Choose on the map" onPress={chooseOnMap} />
      </DividedList>
      {savedPlaces.length > 0 && (
        <Section title="Saved">
          <DividedList>{savedPlaces.map(renderRow)}</DividedList>
        </Section>
      )}
      {recents.length > 0 && (
        <Section
          title="Recent"
          action={
            <Button variant="link" label="Clear" accessibilityLabel="Clear recent places" onPress={clearRecents} />
          }
        >
          <DividedList>{recents.map(renderRow)}</DividedList>
        </Section>
      )}
    </Screen>
  );
}
