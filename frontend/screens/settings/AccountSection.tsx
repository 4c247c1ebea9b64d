import { useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/toast';
import { useAccount } from '../../contexts/AccountContext';
import { formatCount } from '../../domain/format';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRunStatus } from '../../hooks/useRunStatus';
import { useDeleteAccount, useSignOut } from '../../hooks/useSession';
import { useSyncState } from '../../hooks/useSync';

export function AccountSection() {
  const { email } = useAccount();
  const isOnline = useIsOnline();
  const isRunActive = useRunStatus() !== 'idle';
  const { pendingCount, failedCount } = useSyncState();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const unsyncedCount = pendingCount + failedCount;

  function handleSignOut() {
    signOut.mutate(undefined, { onError: () => showErrorToast('Couldn’t sign out. Try again.') });
  }

  function handleDeleteRequest() {
    if (isOnline) setOpenSheet('delete');
    else showErrorToast('You need a connection to delete your account.');
  }

  function handleDelete() {
    deleteAccount.mutate(undefined, {
      onError: () => showErrorToast('Couldn’t delete your account. Check your connection.'),
    });
  }

  if (isRunActive) {
    return (
      <ListGroup title="Account">
        <ListRow icon="mail" title={email} subtitle="Save or discard your run to sign out." />
      </ListGroup>
    );
  }

  return (
    <>
      <ListGroup title="Account">
        <ListRow
          icon="log-out"
          title="Sign out"
          subtitle={email}
          onPress={unsyncedCount > 0 ? () => setOpenSheet('signOut') : handleSignOut}
        />
        <ListRow icon="trash" title="Delete account" isDestructive onPress={handleDeleteRequest} />
      </ListGroup>
      <ConfirmSheet
        isVisible={openSheet === 'signOut'}
        title="Sign out before syncing?"
        message={`This phone holds ${formatCount(unsyncedCount, 'unsynced change')}. Syncing continues when you next sign in here as ${email}.`}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        isDestructive
        isLoading={signOut.isPending}
        onConfirm={handleSignOut}
        onCancel={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title="Delete your account?"
        message="Your details, workouts, tracks and routes will be removed from Hopmile and from this phone. This can’t be undone."
        confirmLabel="Delete everything"
        isDestructive
        isLoading={deleteAccount.isPending}
        onConfirm={handleDelete}
        onCancel={() => setOpenSheet(null)}
      />
    </>
  );
}
