import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { usePlacePicker } from '@/features/places';
import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { addDays, getLondonDate } from '@/shared/time/london-time';
import { Button, DateField, PickerField, Stepper, TimeField } from '@/shared/ui';

import { toBookingPlace, type BookingFormInput, type BookingFormOutput } from './booking-form';
import { formatPlaceName } from './booking-presentation';

const { minDaysAhead, maxDaysAhead, minPassengers, maxPassengers } = DOMAIN_RULES.booking;

interface FieldsProps {
  control: Control<BookingFormInput, unknown, BookingFormOutput>;
}

function PlaceField({ control, name, label }: FieldsProps & { name: 'pickup' | 'dropoff'; label: string }) {
  const { requestPlace } = usePlacePicker();
  const { field, fieldState } = useController({ control, name });

  async function choosePlace() {
    const choice = await requestPlace({ title: label, hasCurrentLocation: false });
    if (choice) field.onChange(toBookingPlace(choice));
  }

  return (
    <PickerField
      label={label}
      icon={name === 'pickup' ? 'radio-button-off' : 'location-outline'}
      text={field.value ? formatPlaceName(field.value) : undefined}
      placeholder="Search for a place"
      error={fieldState.error?.message}
      onPress={choosePlace}
    />
  );
}

export function BookingFields({ control, nowMs }: FieldsProps & { nowMs: number }) {
  const date = useController({ control, name: 'date' });
  const outboundTime = useController({ control, name: 'outboundTime', rules: { deps: ['returnTime'] } });
  const returnTime = useController({ control, name: 'returnTime' });
  const passengers = useController({ control, name: 'passengers' });
  const today = getLondonDate(nowMs);

  return (
    <View className="gap-4">
      <PlaceField control={control} name="pickup" label="Pick-up" />
      <PlaceField control={control} name="dropoff" label="Drop-off" />
      {/* Today can be chosen, so that the traveller is told why it is too soon. */}
      <DateField
        label="Date"
        note={`${minDaysAhead} to ${maxDaysAhead} days ahead`}
        minDate={today}
        maxDate={addDays(today, maxDaysAhead)}
        value={date.field.value}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <View className="grow basis-[10rem]">
          <TimeField
            label="Outbound time"
            initialValue="08:00"
            placeholder="Choose"
            value={outboundTime.field.value}
            error={outboundTime.fieldState.error?.message}
            onChange={outboundTime.field.onChange}
          />
        </View>
        <View className="grow basis-[10rem]">
          <TimeField
            label="Return time"
            note="Optional"
            initialValue="17:00"
            placeholder="One way"
            value={returnTime.field.value}
            error={returnTime.fieldState.error?.message}
            onChange={returnTime.field.onChange}
          />
          {returnTime.field.value !== '' && (
            <Button
              variant="link"
              label="Remove return"
              className="-mb-3 self-end"
              onPress={() => returnTime.field.onChange('')}
            />
          )}
        </View>
      </View>
      <Stepper
        label="Passengers"
        hint="Including you"
        min={minPassengers}
        max={maxPassengers}
        value={passengers.field.value}
        onChange={passengers.field.onChange}
      />
    </View>
  );
}
