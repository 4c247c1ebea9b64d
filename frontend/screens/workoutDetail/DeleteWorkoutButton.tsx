import { useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';

/** Calls `onDelete` once the runner has confirmed. */
export function DeleteWorkoutButton({ onDelete }: { onDelete: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = () => {
    setIsConfirming(false);
    onDelete();
  };

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete workout"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete this workout?"
        message="It will be removed from all your phones, along with the beers it earned."
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
