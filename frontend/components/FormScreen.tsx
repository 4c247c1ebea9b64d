import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export type SaveStatus = 'idle' | 'pending' | 'error' | 'success';

interface FormScreenProps {
  title: string;
  saveLabel?: string;
  saveStatus: SaveStatus;
  isDirty: boolean;
  onSave: () => void;
  /** Leaves the screen after a successful save. Defaults to going back. */
  onSaved?: () => void;
  children: ReactNode;
}

/** A form with a save button. It shows a failed save and asks before dropping edits. */
export function FormScreen({
  title,
  saveLabel = 'Save',
  saveStatus,
  isDirty,
  onSave,
  onSaved,
  children,
}: FormScreenProps) {
  const navigation = useNavigation();
  const isSaved = saveStatus === 'success';
  const leaveScreen = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));

  // An effect, so that the guard is already off when the screen is removed.
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  return (
    <Screen
      header={<ScreenHeader title={title} onClose={() => navigation.goBack()} />}
      footer={
        <>
          {saveStatus === 'error' && (
            <Notice icon="alert-circle" tone="error">
              That didn’t save. Check that your phone has free storage, then try again.
            </Notice>
          )}
          <Button
            label={saveLabel}
            isLoading={saveStatus === 'pending' || isSaved}
            onPress={onSave}
          />
        </>
      }
    >
      {children}
      <DiscardGuard isActive={isDirty && !isSaved} />
    </Screen>
  );
}
