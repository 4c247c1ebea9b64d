import { useEffect, useState } from 'react';

import { useLocationPermission } from '../hooks/useLocationPermission';
import { PermissionsStep } from './onboarding/PermissionsStep';

/** Permissions belong to a phone, so a returning user is asked again on a new one. */
export function WelcomeBackScreen({ onDone }: { onDone: () => void }) {
  const { permission } = useLocationPermission();
  // The first reading decides, since the permission changes while the prompts are answered.
  const [isNewPhone, setIsNewPhone] = useState<boolean>();
  if (isNewPhone === undefined && permission) setIsNewPhone(permission === 'undetermined');

  useEffect(() => {
    if (isNewPhone === false) onDone();
  }, [isNewPhone, onDone]);

  return isNewPhone ? <PermissionsStep title="Welcome back" onDone={onDone} /> : null;
}
