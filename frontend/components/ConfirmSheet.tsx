import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps} onClose={isLoading ? undefined : onCancel}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" disabled={isLoading} onPress={onCancel} />
    </Sheet>
  );
}
