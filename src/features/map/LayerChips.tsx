import { ScrollView, View } from 'react-native';

import type { PinKind } from '@/shared/map/map-types';
import { Chip } from '@/shared/ui';

import { PIN_KINDS, LAYERS } from './pin-presentation';

export function LayerChips({ hiddenKinds, onToggle }: { hiddenKinds: PinKind[]; onToggle(kind: PinKind): void }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="grow-0">
      <View role="group" aria-label="Map layers" className="flex-row gap-1.5 px-4 py-1">
        {PIN_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="checkbox"
            label={LAYERS[kind].name}
            icon={LAYERS[kind].icon}
            isFloating
            isSelected={!hiddenKinds.includes(kind)}
            onPress={() => onToggle(kind)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
