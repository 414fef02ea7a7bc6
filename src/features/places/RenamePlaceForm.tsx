import { useState } from 'react';
import { View } from 'react-native';

import { Button, TextField } from '@/shared/ui';

import { getPlaceTitle, MAX_NAME_LENGTH, type Place } from './saved-places';

interface RenamePlaceFormProps {
  place: Place;
  onSave(name: string): void;
  onCancel(): void;
}

export function RenamePlaceForm({ place, onSave, onCancel }: RenamePlaceFormProps) {
  const [name, setName] = useState(getPlaceTitle(place));
  return (
    <View className="gap-3 py-3">
      <TextField
        label="Name"
        hint={place.label}
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => onSave(name)}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <View className="flex-row flex-wrap gap-2">
        <Button variant="secondary" label="Cancel" className="grow" onPress={onCancel} />
        <Button label="Save name" className="grow" onPress={() => onSave(name)} />
      </View>
    </View>
  );
}
