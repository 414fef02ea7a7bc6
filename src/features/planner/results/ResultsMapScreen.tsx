import { useState } from 'react';

import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button, MapPanelLayout } from '@/shared/ui';

import { findProfileOption } from '../cycle/cycle-profiles';
import { CycleRoutePanel } from '../cycle/CycleRoutePanel';
import { JourneyMap } from '../JourneyMap';
import type { JourneyOption } from '../types';
import { useJourneyOptions } from '../useJourneyOptions';
import { OptionStates } from './OptionStates';
import { TransitOptionList } from './TransitOptionList';
import { ViewToggle } from './ViewToggle';

export function ResultsMapScreen({ route }: ScreenProps<'ResultsMap'>) {
  const { request } = route.params;
  const navigation = useAppNavigation();
  const query = useJourneyOptions(request);
  const [transitOptionId, setTransitOptionId] = useState<string>();
  const [profile, setProfile] = useState(request.cycleProfile ?? 'balanced');

  const isCycle = request.mode === 'cycle';
  const options = query.data ?? [];
  const findOption = (optionId: string | undefined) => options.find(({ id }) => id === optionId);
  const selectedOption = (isCycle ? findProfileOption(options, profile) : findOption(transitOptionId)) ?? options[0];
  const openOption = (option: JourneyOption) => navigation.navigate('RouteDetail', { option, request });

  function selectOption(optionId: string) {
    if (isCycle) setProfile(findOption(optionId)?.cycleProfiles?.[0] ?? profile);
    else setTransitOptionId(optionId);
  }

  return (
    <MapPanelLayout
      restingFraction={isCycle ? 0.53 : 0.44}
      headerTrailing={<ViewToggle view="map" onToggle={() => navigation.goBack()} />}
      footer={selectedOption && <Button label="See directions" onPress={() => openOption(selectedOption)} />}
      renderMap={(padding) => (
        <JourneyMap
          request={request}
          option={selectedOption}
          options={query.data}
          padding={padding}
          onOptionPress={selectOption}
        />
      )}
    >
      <OptionStates query={query} request={request}>
        {() =>
          isCycle && selectedOption ? (
            <CycleRoutePanel option={selectedOption} options={options} profile={profile} onProfileChange={setProfile} />
          ) : (
            <TransitOptionList
              query={query}
              request={request}
              selectedOptionId={selectedOption?.id}
              hasEarlierButton={false}
              onOptionPress={(option) => (option === selectedOption ? openOption(option) : selectOption(option.id))}
            />
          )
        }
      </OptionStates>
    </MapPanelLayout>
  );
}
