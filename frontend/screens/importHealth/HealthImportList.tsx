/** Other apps' recent workouts, with the new ones selected for import. */
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { showErrorToast, showSuccessToast } from '../../components/toast';
import { formatCount } from '../../domain/format';
import { useHealthImport } from '../../hooks/useHealthImport';
import { useHealthPermission } from '../../hooks/useHealthPermission';
import { IMPORT_WINDOW_DAYS } from '../../services/health/healthImport';
import { HealthImportRow } from './HealthImportRow';

interface HealthImportListProps {
  header: ReactNode;
  onImported: () => void;
}

export function HealthImportList({ header, onImported }: HealthImportListProps) {
  const { storeName, openSettings } = useHealthPermission();
  const { items, importWorkouts } = useHealthImport();
  const [deselectedIds, setDeselectedIds] = useState<string[]>([]);

  if (!items.data?.length) {
    return (
      <Screen header={header}>
        {items.isPending && <SkeletonRows count={4} />}
        {items.isError && (
          <ErrorState title={`We couldn’t read ${storeName}`} onRetry={() => items.refetch()} />
        )}
        {items.isSuccess && (
          <EmptyState
            icon="watch-outline"
            title="No workouts to import"
            message={`Runs and gym workouts from the last ${IMPORT_WINDOW_DAYS} days appear here. Missing one? Check that Hopmile may read workouts.`}
            actionLabel={`Open ${storeName}`}
            onAction={openSettings}
          />
        )}
      </Screen>
    );
  }

  const newItems = items.data.filter(({ action }) => action !== 'skip');
  const storedItems = items.data.filter(({ action }) => action === 'skip');
  const selectedWorkouts = newItems
    .map(({ healthWorkout }) => healthWorkout)
    .filter(({ id }) => !deselectedIds.includes(id));
  const selectionText = formatCount(selectedWorkouts.length, 'workout');

  const handleToggle = (id: string) =>
    setDeselectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );

  const handleImport = () =>
    importWorkouts.mutate(selectedWorkouts, {
      onSuccess: () => {
        showSuccessToast(`Imported ${selectionText}`);
        onImported();
      },
      onError: () => showErrorToast('We couldn’t import everything. Try the rest again.'),
    });

  return (
    <Screen
      header={header}
      footer={
        newItems.length > 0 && (
          <Button
            label={selectedWorkouts.length > 0 ? `Import ${selectionText}` : 'Select a workout'}
            disabled={selectedWorkouts.length === 0}
            isLoading={importWorkouts.isPending}
            onPress={handleImport}
          />
        )
      }
    >
      {newItems.length > 0 ? (
        <>
          <Text color="textMuted">{`Other apps’ workouts in ${storeName} earn beers too.`}</Text>
          <ListGroup title="Ready to import">
            {newItems.map((item) => (
              <HealthImportRow
                key={item.healthWorkout.id}
                item={item}
                selection={{
                  isSelected: !deselectedIds.includes(item.healthWorkout.id),
                  onToggle: () => handleToggle(item.healthWorkout.id),
                }}
              />
            ))}
          </ListGroup>
        </>
      ) : (
        <Notice icon="checkmark-circle-outline">
          {`You’re up to date with the last ${IMPORT_WINDOW_DAYS} days in ${storeName}.`}
        </Notice>
      )}
      {storedItems.length > 0 && (
        <ListGroup title="Already in Hopmile">
          {storedItems.map((item) => (
            <HealthImportRow key={item.healthWorkout.id} item={item} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
