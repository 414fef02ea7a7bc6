import { useState } from 'react';

import { openTab, useAppNavigation } from '@/navigation/routes';
import {
  Button,
  Card,
  DividedList,
  IconButton,
  ListRow,
  Screen,
  ScreenHeader,
  Section,
  Sheet,
  showToast,
  StateCard,
} from '@/shared/ui';

import { toJourneyPoint } from './place-choice';
import { PlaceRow } from './PlaceRow';
import { RenamePlaceForm } from './RenamePlaceForm';
import { getPlaceSubtitle, getPlaceTitle, type Place } from './saved-places';
import { UnsetPlaceRow } from './UnsetPlaceRow';
import { useSavedPlacePicker } from './useSavedPlacePicker';
import { useSavedPlaces } from './useSavedPlaces';

export function SavedPlacesScreen() {
  const navigation = useAppNavigation();
  const choosePlace = useSavedPlacePicker();
  const { home, work, favourites, recents, isLoaded, setPlace, renamePlace, removePlace, clearRecents } =
    useSavedPlaces();
  const [editedPlace, setEditedPlace] = useState<Place>();
  const [renamedPlaceId, setRenamedPlaceId] = useState<string>();

  function planJourney(place: Place) {
    openTab(navigation, 'Plan', { to: toJourneyPoint({ ...place, label: getPlaceTitle(place) }), shouldSubmit: true });
  }

  function renderRow(place: Place) {
    const title = getPlaceTitle(place);
    if (place.id === renamedPlaceId) {
      const closeForm = () => setRenamedPlaceId(undefined);
      return (
        <RenamePlaceForm
          key={place.id}
          place={place}
          onSave={(name) => renamePlace(place.id, name).then(closeForm)}
          onCancel={closeForm}
        />
      );
    }
    const action =
      place.kind === 'recent' ? (
        <IconButton
          variant="plain"
          icon="star-outline"
          label={`Add ${title} to favourites`}
          onPress={() => setPlace('favourite', place)}
        />
      ) : (
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={`Edit ${title}`}
          onPress={() => setEditedPlace(place)}
        />
      );
    return <PlaceRow key={place.id} place={place} actions={action} onPress={() => planJourney(place)} />;
  }

  function renderEditSheet(place: Place) {
    const { id, kind } = place;
    const title = getPlaceTitle(place);
    const closeSheet = () => setEditedPlace(undefined);
    const closeSheetAnd = (action: () => void) => () => {
      closeSheet();
      action();
    };
    return (
      <Sheet isOpen onClose={closeSheet} title={title} subtitle={getPlaceSubtitle(place)}>
        <DividedList>
          <ListRow icon="pencil-outline" title="Rename" onPress={closeSheetAnd(() => setRenamedPlaceId(id))} />
          {(kind === 'home' || kind === 'work') && (
            <ListRow
              icon="location-outline"
              title="Change the place"
              onPress={closeSheetAnd(() => choosePlace(kind))}
            />
          )}
          <ListRow
            icon="trash-outline"
            iconColor="error"
            titleColor="error"
            title="Remove"
            trailing={null}
            onPress={closeSheetAnd(() => removePlace(id).then(() => showToast(`${title} removed`)))}
          />
        </DividedList>
      </Sheet>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Saved places" subtitle="Kept on this phone only" />}
      footer={!renamedPlaceId && <Button icon="add" label="Add a favourite" onPress={() => choosePlace('favourite')} />}
    >
      {isLoaded && (
        <>
          <Card padding="rows">
            <DividedList>
              {home ? renderRow(home) : <UnsetPlaceRow kind="home" />}
              {work ? renderRow(work) : <UnsetPlaceRow kind="work" />}
            </DividedList>
          </Card>
          <Section title="Favourites">
            {favourites.length > 0 ? (
              <Card padding="rows">
                <DividedList>{favourites.map(renderRow)}</DividedList>
              </Card>
            ) : (
              <StateCard
                icon="star-outline"
                title="No favourites yet"
                message="Add the places you go to often, and we'll offer them in every search."
              />
            )}
          </Section>
        </>
      )}
      {recents.length > 0 && (
        <Section
          title="Recent"
          action={
            <Button variant="link" label="Clear" accessibilityLabel="Clear recent places" onPress={clearRecents} />
          }
        >
          <Card padding="rows">
            <DividedList>{recents.map(renderRow)}</DividedList>
          </Card>
        </Section>
      )}
      {editedPlace && renderEditSheet(editedPlace)}
    </Screen>
  );
}
