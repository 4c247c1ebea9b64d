import { useState } from 'react';

import { useProfile } from '../contexts/ProfileContext';
import { useLocationPermission } from '../hooks/useLocationPermission';
import { Notice } from './Notice';

interface ForegroundOnlyNoticeProps {
  /** True once leaving the app has paused the run. */
  hasPaused?: boolean;
}

/** Explains why a run records only while the app is on screen, or not at all. */
export function ForegroundOnlyNotice({ hasPaused = false }: ForegroundOnlyNoticeProps) {
  const { backgroundTracking } = useProfile();
  const { permission, requestBackground, openSettings } = useLocationPermission();
  // The system may never prompt again, and then only its settings can grant the permission.
  const [hasRequested, setHasRequested] = useState(false);
  const effect = hasPaused
    ? 'your run paused when you left the app'
    : 'your run pauses if you lock the screen or leave the app';

  function handleAllow() {
    setHasRequested(true);
    void (hasRequested ? openSettings() : requestBackground());
  }

  if (permission !== 'whileUsing' && permission !== 'always') {
    return (
      <Notice
        icon="location-outline"
        tone="error"
        actionLabel="Open settings"
        onAction={() => void openSettings()}
      >
        Hopmile needs your precise location to keep recording.
      </Notice>
    );
  }
  if (!backgroundTracking) {
    return <Notice icon="lock-open-outline">{`Background tracking is off, so ${effect}.`}</Notice>;
  }
  return (
    <Notice
      icon="lock-open-outline"
      actionLabel={hasRequested ? 'Open settings' : 'Allow always'}
      onAction={handleAllow}
    >
      {`Location is set to “while using”, so ${effect}.`}
    </Notice>
  );
}
