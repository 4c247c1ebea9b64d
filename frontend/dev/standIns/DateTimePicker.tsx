/** A typed date and time, in place of the native picker. */
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import type { DateTimePickerProps } from '../../services/device/datePicker';

const PATTERN = 'yyyy-MM-dd HH:mm';

export function DateTimePicker({ value, onConfirm, onCancel }: DateTimePickerProps) {
  const [text, setText] = useState(format(value, PATTERN));
  const date = parse(text.trim(), PATTERN, value);
  return (
    <Sheet isVisible title="When did you start?" onClose={onCancel}>
      <TextField
        label="Date and time"
        value={text}
        onChangeText={setText}
        error={isValid(date) ? undefined : `Type it like ${format(value, PATTERN)}.`}
      />
      <Button label="Set" disabled={!isValid(date)} onPress={() => onConfirm(date)} />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </Sheet>
  );
}
