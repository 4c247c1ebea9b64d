import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { useRetrySync, useSyncNow, useSyncState } from '../hooks/useSync';
import { spacing, TAB_BUTTON_OVERHANG, useTheme } from '../theme';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { Pill } from './Pill';
import { SkeletonRows } from './SkeletonRows';
import { showErrorToast } from './toast';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'onEndReached'
>;

interface SyncedListProps<Item> extends ListProps<Item> {
  items: Item[];
  /** The plural name of the records, as in "Restoring your workouts". */
  recordsName: string;
  isLoading: boolean;
  isError: boolean;
  onReload: () => void;
  emptyState: ReactElement;
}

function SyncNotice({ recordsName }: { recordsName: string }) {
  const { isRestoring, failedCount, pendingCount } = useSyncState();
  const isOnline = useIsOnline();
  const retrySync = useRetrySync();

  function getNotice() {
    if (!isOnline && (isRestoring || pendingCount > 0)) {
      return (
        <Notice icon="cloud-offline-outline">
          {isRestoring
            ? `You’re offline. Your ${recordsName} will be restored when you reconnect.`
            : 'You’re offline. Everything is saved on this phone and will sync later.'}
        </Notice>
      );
    }
    if (failedCount === 0) return null;
    return (
      <Notice
        icon="alert-circle"
        tone="error"
        actionLabel="Retry all"
        onAction={() => retrySync.mutate(undefined)}
      >
        Some changes couldn’t sync. They’re safe on this phone.
      </Notice>
    );
  }

  const notice = getNotice();
  return notice && <View style={styles.notice}>{notice}</View>;
}

/** A tab's list of synced records, with pull to refresh and its loading, error and empty states. */
export function SyncedList<Item>({
  items,
  recordsName,
  isLoading,
  isError,
  onReload,
  emptyState,
  ...listProps
}: SyncedListProps<Item>) {
  const { colors } = useTheme();
  const { isRestoring } = useSyncState();
  const isOnline = useIsOnline();
  const syncNow = useSyncNow();

  function handleRefresh() {
    syncNow.mutate(undefined, {
      onError: () => showErrorToast('Couldn’t sync just now. Check your connection.'),
    });
  }

  const refreshControl = (
    <RefreshControl
      refreshing={syncNow.isPending}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );

  function renderPlaceholder() {
    const placeholder = isError ? (
      <ErrorState title={`Couldn’t load your ${recordsName}`} onRetry={onReload} />
    ) : (
      emptyState
    );
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.placeholder]}
      >
        <SyncNotice recordsName={recordsName} />
        {!isError && (isLoading || isRestoring) ? (
          <View style={styles.skeleton}>
            <SkeletonRows count={4} />
          </View>
        ) : (
          placeholder
        )}
      </ScrollView>
    );
  }

  return (
    <>
      {isError || items.length === 0 ? (
        renderPlaceholder()
      ) : (
        <FlashList
          data={items}
          refreshControl={refreshControl}
          ListHeaderComponent={<SyncNotice recordsName={recordsName} />}
          // By default the list holds its position, which would hide a new first row above the top.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReachedThreshold={2}
          contentContainerStyle={styles.content}
          {...listProps}
        />
      )}
      {/* It floats, so that the rows stay still when the restore ends. */}
      {isRestoring && isOnline && (
        <View style={styles.restoreStatus}>
          <Pill
            variant="floating"
            icon="cloud-download-outline"
            label={`Restoring your ${recordsName}…`}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md + TAB_BUTTON_OVERHANG },
  placeholder: { flexGrow: 1 },
  notice: { paddingTop: spacing.xs, paddingBottom: spacing.xxs },
  restoreStatus: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.sm + TAB_BUTTON_OVERHANG,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  skeleton: { paddingTop: spacing.xs },
});
