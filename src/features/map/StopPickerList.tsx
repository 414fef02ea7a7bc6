import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { findNearestStops, formatStopDirection, searchStops } from '@/features/stops';
import type { Schema } from '@/shared/api/types';
import type { Coordinate } from '@/shared/geo/coordinate';
import { Card, DividedList, SearchField, Section, StateCard } from '@/shared/ui';

import { PinRow } from './PinRow';

const MAX_ROW_COUNT = 25;

interface StopPickerListProps {
  stops: Schema<'Stop'>[];
  origin: Coordinate;
  selectedStopId: string | undefined;
  onChoose(stop: Schema<'Stop'>): void;
}

export function StopPickerList({ stops, origin, selectedStopId, onChoose }: StopPickerListProps) {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const rows = findNearestStops(isSearching ? searchStops(stops, searchText) : stops, origin, { limit: MAX_ROW_COUNT });
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-5 pb-6">
        <SearchField label="Stop name or code" value={searchText} onChangeText={setSearchText} />
        {rows.length === 0 ? (
          <StateCard
            icon="search"
            title="No stops found"
            message="Check the spelling, or try the code on the stop's sign."
          />
        ) : (
          <Section title={isSearching ? 'Matching stops' : 'Nearest stops'}>
            <Card padding="rows">
              <DividedList>
                {rows.map(({ stop, distanceM }) => (
                  <PinRow
                    key={stop.id}
                    kind="bus"
                    title={stop.name}
                    subtitle={formatStopDirection(stop) ?? stop.locality}
                    distanceM={distanceM}
                    isSelected={stop.id === selectedStopId}
                    onPress={() => onChoose(stop)}
                  />
                ))}
              </DividedList>
            </Card>
          </Section>
        )}
      </View>
    </ScrollView>
  );
}
