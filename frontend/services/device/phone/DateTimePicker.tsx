import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useTheme } from '../../../theme';
import type { DateTimePickerProps } from '../datePicker';

function IosPicker({ value, maximumDate, onConfirm, onCancel }: DateTimePickerProps) {
  const { isDark } = useTheme();
  const [draft, setDraft] = useState(value);
  return (
    <Sheet isVisible title="When did you start?" onClose={onCancel}>
      <NativePicker
        mode="datetime"
        display="spinner"
        themeVariant={isDark ? 'dark' : 'light'}
        value={draft}
        maximumDate={maximumDate}
        onValueChange={(_, date) => setDraft(date)}
        style={styles.spinner}
      />
      <Button label="Set" onPress={() => onConfirm(draft)} />
    </Sheet>
  );
}

/** Android has no combined dialog, so it asks for the date and then for the time. */
function AndroidPicker({ value, maximumDate, onConfirm, onCancel }: DateTimePickerProps) {
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  const mode = pickedDate ? 'time' : 'date';

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: pickedDate ?? value,
      maximumDate,
      onValueChange: (_, date) => (pickedDate ? onConfirm(date) : setPickedDate(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => openDialog(), [mode]);

  return null;
}

export function DateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'ios' ? <IosPicker {...props} /> : <AndroidPicker {...props} />;
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
