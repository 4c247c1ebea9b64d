import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  value: Date;
  maximumDate: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal date and time picker that is open for as long as it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
