import { View } from 'react-native';

import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { useNow } from '@/shared/time/useNow';
import { Screen, ScreenHeader } from '@/shared/ui';

import { CycleOptionCard } from '../cycle/CycleOptionCard';
import { formatRequestSubtitle, formatRequestTitle } from '../request-text';
import type { JourneyOption } from '../types';
import { useJourneyOptions } from '../useJourneyOptions';
import { OptionStates } from './OptionStates';
import { TransitOptionList } from './TransitOptionList';
import { ViewToggle } from './ViewToggle';

export function ResultsScreen({ route }: ScreenProps<'Results'>) {
  const { request } = route.params;
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const query = useJourneyOptions(request);
  const openOption = (option: JourneyOption) => navigation.navigate('RouteDetail', { option, request });

  const header = (
    <>
      <ScreenHeader title={formatRequestTitle(request)} subtitle={formatRequestSubtitle(request, nowMs)} />
      <View className="px-5 pb-2">
        <ViewToggle view="list" onToggle={() => navigation.navigate('ResultsMap', { request })} />
      </View>
    </>
  );

  return (
    <Screen header={header}>
      <OptionStates query={query} request={request}>
        {(options) =>
          request.mode === 'transit' ? (
            <TransitOptionList query={query} request={request} onOptionPress={openOption} />
          ) : (
            options.map((option) => (
              <CycleOptionCard key={option.id} option={option} options={options} onPress={() => openOption(option)} />
            ))
          )
        }
      </OptionStates>
    </Screen>
  );
}
