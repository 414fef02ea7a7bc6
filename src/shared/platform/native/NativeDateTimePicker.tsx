import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, View, type ModalProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeScope';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import type { DateTimePickerProps } from '../platform';

type Mode = DateTimePickerProps['mode'];

// On an iPhone the default is portrait only, which would rotate the app under the traveller's hands.
const MODAL_ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'landscape'];

// The pickers exchange Date objects in the phone's zone; only their wall-clock fields are used. Dates are at noon and
// times are on a day with no clock change, so that no value falls in a skipped hour. That day is in the current year,
// since Hermes and the system can disagree about a zone's past offsets.
function parsePickerValue(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${new Date().getFullYear()}-01-15T${value}:00`);
}

function formatPickerValue(mode: Mode, date: Date): string {
  const pad = (field: number) => String(field).padStart(2, '0');
  return mode === 'date'
    ? `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`
    : `${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

/** A system dialog on Android, and the system calendar or wheel in a panel on iOS. */
export function NativeDateTimePicker(props: DateTimePickerProps) {
  const { mode, label, value, initialValue, spokenValue, minDate, maxDate, onChange, children } = props;
  const { scheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [draft, setDraft] = useState<Date>();

  const limits = {
    minimumDate: minDate ? parsePickerValue('date', minDate) : undefined,
    maximumDate: maxDate ? parsePickerValue('date', maxDate) : undefined,
  };
  const closePanel = () => setDraft(undefined);

  function commitValue(date: Date) {
    closePanel();
    onChange(formatPickerValue(mode, date));
  }

  function openPicker() {
    Keyboard.dismiss();
    const date = parsePickerValue(mode, value ?? initialValue);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: date,
        is24Hour: true,
        ...limits,
        onValueChange: (_, picked) => commitValue(picked),
      });
    } else {
      setDraft(date);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${spokenValue}`}
        onPress={openPicker}
        className="active:opacity-60"
      >
        {children}
      </Pressable>
      {draft && (
        <Modal transparent animationType="fade" supportedOrientations={MODAL_ORIENTATIONS} onRequestClose={closePanel}>
          <Pressable role="button" aria-label="Cancel" onPress={closePanel} className="flex-1 bg-scrim/40" />
          <View
            className="max-h-[90%] gap-3 bg-surface pt-5"
            style={{
              paddingBottom: insets.bottom + 12,
              paddingLeft: insets.left + SCREEN_MARGIN,
              paddingRight: insets.right + SCREEN_MARGIN,
            }}
            onAccessibilityEscape={closePanel}
          >
            <Text variant="title" role="heading">
              {label}
            </Text>
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="items-center">
              <SystemPicker
                mode={mode}
                value={draft}
                display={mode === 'date' ? 'inline' : 'spinner'}
                locale="en-GB"
                themeVariant={scheme}
                accentColor={colors.accent}
                onValueChange={(_, picked) => setDraft(picked)}
                {...limits}
              />
            </ScrollView>
            <Button label="Done" onPress={() => commitValue(draft)} />
          </View>
        </Modal>
      )}
    </>
  );
}
