import { z } from 'zod';

import type { PinKind } from '@/shared/map/map-types';
import { defineStoredValue } from '@/shared/storage/stored-value';
import { useStoredValue } from '@/shared/storage/useStoredValue';

import { PIN_KINDS } from './pin-presentation';

const storedHiddenKinds = defineStoredValue({
  key: 'hidden-map-layers',
  version: 1,
  schema: z.array(z.enum(PIN_KINDS)),
});
const NO_KINDS: PinKind[] = [];

export function useMapLayers() {
  const { value: hiddenKinds, updateValue } = useStoredValue(storedHiddenKinds, NO_KINDS);

  function toggleLayer(kind: PinKind) {
    void updateValue((kinds) => (kinds.includes(kind) ? kinds.filter((other) => other !== kind) : [...kinds, kind]));
  }

  return { hiddenKinds, toggleLayer };
}
