import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useHealthPermission } from '../../hooks/useHealthPermission';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { StepLayout } from './StepLayout';

interface PermissionsStepProps {
  stepNumber?: number;
  title: string;
  isSaving?: boolean;
  onBack?: () => void;
  /** Called whatever the answers were. */
  onDone: () => void;
  children?: ReactNode;
}

export function PermissionsStep({
  isSaving = false,
  onDone,
  children,
  ...layoutProps
}: PermissionsStepProps) {
  const location = useLocationPermission();
  const health = useHealthPermission();
  const hasHealthStore = health.permission !== 'unavailable';

  const requestPermissions = useMutation({
    mutationFn: async () => {
      // Background location is last: on Android its request leaves the app for system settings.
      const foregroundAnswer = await location.requestForeground();
      if (hasHealthStore) await health.requestPermission();
      if (foregroundAnswer === 'whileUsing') await location.requestBackground();
    },
    onSettled: () => onDone(),
  });
  const isBusy = requestPermissions.isPending || isSaving;

  return (
    <StepLayout
      {...layoutProps}
      message="Your phone will ask for these next. You can change your mind in Settings."
      footer={
        <>
          <Button label="Continue" isLoading={isBusy} onPress={() => requestPermissions.mutate()} />
          <Button label="Not now" variant="text" size="small" disabled={isBusy} onPress={onDone} />
        </>
      }
    >
      <ListGroup>
        <ListRow
          icon="navigate"
          title="Location while you use the app"
          subtitle="Draws your path, measures your distance and finds good beer nearby."
        />
        <ListRow
          icon="lock-closed"
          title="Location in the background"
          subtitle="Choose “Always” to keep recording with the screen locked. GPS runs only during a run, and can drain your battery heavily."
        />
        {hasHealthStore && (
          <ListRow
            icon="heart"
            title={health.storeName}
            subtitle="Shows your heart rate, reads workouts from your watch and saves the ones you do here."
          />
        )}
      </ListGroup>
      {children}
    </StepLayout>
  );
}
