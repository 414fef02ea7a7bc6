import { useState } from 'react';

import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { addDays, getLondonDate, getLondonEpochMs, getLondonTime, MINUTE_MS } from '@/shared/time/london-time';
import { useNow } from '@/shared/time/useNow';
import { Button, DateField, Sheet, TimeField } from '@/shared/ui';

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
    <Sheet isOpen title="Departures from" onClose={onClose}>
      <DateField
        label="Date"
        value={date}
        minDate={today}
        maxDate={addDays(today, DOMAIN_RULES.journey.maxFutureDays)}
        onChange={setDate}
      />
      <TimeField
        label="Time"
        value={time}
        error={isPast ? 'That time has passed. Choose a later one.' : undefined}
        onChange={setTime}
      />
      <Button label="Show departures" isDisabled={isPast} onPress={() => onChoose(chosenMs)} />
      <Button variant="quiet" label="Leave now" onPress={() => onChoose(undefined)} />
    </Sheet>
  );
}
