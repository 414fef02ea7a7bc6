import { useState } from 'react';
import { View } from 'react-native';

import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { addDays, getLondonDate, getLondonEpochMs, getLondonTime, MINUTE_MS } from '@/shared/time/london-time';
import { useNow } from '@/shared/time/useNow';
import { Button, DateTimeFields, FieldError, SegmentedControl, Sheet } from '@/shared/ui';

import { findTimeError, type JourneyTime } from './plan-request';

const WHEN_TYPES = [
  { value: 'depart', label: 'Depart at' },
  { value: 'arrive', label: 'Arrive by' },
] as const;

const DEFAULT_TIME_STEP_MS = 5 * MINUTE_MS;

interface TimeSheetProps {
  value: JourneyTime;
  onChange(value: JourneyTime): void;
  onClose(): void;
}

export function TimeSheet({ value, onChange, onClose }: TimeSheetProps) {
  const nowMs = useNow();
  const initialWhen = value?.when ?? Math.ceil(nowMs / DEFAULT_TIME_STEP_MS) * DEFAULT_TIME_STEP_MS;
  const [whenType, setWhenType] = useState(value?.whenType ?? 'depart');
  const [date, setDate] = useState(getLondonDate(initialWhen));
  const [time, setTime] = useState(getLondonTime(initialWhen));

  const when = new Date(getLondonEpochMs(date, time)).toISOString();
  const error = findTimeError(when, nowMs);
  const { maxPastMinutes, maxFutureDays } = DOMAIN_RULES.journey;

  function commitValue(newValue: JourneyTime) {
    onChange(newValue);
    onClose();
  }

  return (
    <Sheet isOpen onClose={onClose} title="When are you travelling?">
      <SegmentedControl label="Depart or arrive" options={WHEN_TYPES} value={whenType} onChange={setWhenType} />
      <DateTimeFields
        date={{
          value: date,
          onChange: setDate,
          minDate: getLondonDate(nowMs - maxPastMinutes * MINUTE_MS),
          maxDate: addDays(getLondonDate(nowMs), maxFutureDays),
        }}
        time={{ value: time, onChange: setTime }}
      />
      {error ? <FieldError message={error} /> : null}
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button variant="secondary" label="Leave now" className="grow" onPress={() => commitValue(undefined)} />
        <Button
          label="Set time"
          className="grow"
          isDisabled={error !== undefined}
          onPress={() => commitValue({ when, whenType })}
        />
      </View>
    </Sheet>
  );
}
