import { useState } from 'react';
import { View } from 'react-native';

import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { addDays, getLondonDate, getLondonEpochMs, getLondonTime, MINUTE_MS } from '@/shared/time/london-time';
import { useNow } from '@/shared/time/useNow';
import { Button, DateTimeFields, FieldError, Sheet } from '@/shared/ui';

interface StartTimeSheetProps {
  /** Undefined means now. */
  startMs: number | undefined;
  onChoose(startMs: number | undefined): void;
  onClose(): void;
}

export function StartTimeSheet({ startMs, onChoose, onClose }: StartTimeSheetProps) {
  const nowMs = useNow(MINUTE_MS);
  const today = getLondonDate(nowMs);
  const [date, setDate] = useState(getLondonDate(startMs ?? nowMs));
  const [time, setTime] = useState(getLondonTime(startMs ?? nowMs));
  const chosenMs = getLondonEpochMs(date, time);
  const isPast = chosenMs < nowMs - MINUTE_MS;

  return (
    <Sheet isOpen title="Departures from when?" onClose={onClose}>
      <DateTimeFields
        date={{
          value: date,
          onChange: setDate,
          minDate: today,
          maxDate: addDays(today, DOMAIN_RULES.journey.maxFutureDays),
        }}
        time={{ value: time, onChange: setTime }}
      />
      {isPast && <FieldError message="That time has passed. Choose a later one." />}
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button variant="secondary" label="Now" className="grow" onPress={() => onChoose(undefined)} />
        <Button label="Show departures" className="grow" isDisabled={isPast} onPress={() => onChoose(chosenMs)} />
      </View>
    </Sheet>
  );
}
