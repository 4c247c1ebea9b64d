import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** While `isActive`, asks before the screen is left, by any button or gesture. */
export function DiscardGuard({ isActive }: { isActive: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function handleDiscard() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title="Leave without saving?"
      message="What you’ve entered here will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
