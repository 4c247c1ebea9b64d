/** The user's invite code and link, and how many friends have used them. */
import { StyleSheet, View } from 'react-native';

import { BeerGlass } from '../components/BeerGlass';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { InviteCodeField } from '../components/InviteCodeField';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Skeleton } from '../components/Skeleton';
import { Text } from '../components/Text';
import { formatCount } from '../domain/format';
import { useInvite } from '../hooks/useInvite';
import { useIsOnline } from '../hooks/useIsOnline';
import { useShareText } from '../hooks/useShareText';
import type { RootScreenProps } from '../navigation/types';
import { formatInviteMessage } from '../services/invites/inviteMessages';
import { radii, spacing } from '../theme';

export function InviteScreen({ navigation }: RootScreenProps<'Invite'>) {
  const { data: invite, isFetching, isError, refetch } = useInvite();
  const isOnline = useIsOnline();
  const shareText = useShareText();
  const header = <ScreenHeader title="Invite friends" onBack={navigation.goBack} />;

  if (!invite && isError && !isFetching) {
    return (
      <Screen header={header}>
        {isOnline ? (
          <ErrorState title="We couldn’t get your invite" onRetry={() => refetch()} />
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            title="You’re offline"
            message="Your invite will appear here as soon as you’re back online."
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Share invite"
          icon="share-outline"
          disabled={!invite}
          onPress={() => invite && shareText.mutate(formatInviteMessage(invite))}
        />
      }
    >
      <View style={styles.intro}>
        <View style={styles.glasses}>
          <View style={styles.leftGlass}>
            <BeerGlass fill={1} height={84} />
          </View>
          <View style={styles.rightGlass}>
            <BeerGlass fill={1} height={84} />
          </View>
        </View>
        <Text variant="title" align="center">
          Better with company
        </Text>
        <Text color="textMuted" align="center">
          Show your adult running friends what their run is worth.
        </Text>
      </View>

      {invite ? (
        <>
          <Card variant="highlight" style={styles.codeCard}>
            <Text variant="label" color="textMuted" align="center">
              Your invite code
            </Text>
            <Text
              selectable
              variant="numberLarge"
              color="accentText"
              align="center"
              style={styles.code}
            >
              {invite.code}
            </Text>
            <Text selectable variant="caption" align="center">
              {invite.url}
            </Text>
          </Card>
          <ListGroup>
            <ListRow
              icon="people-outline"
              title={
                invite.acceptedCount === 0
                  ? 'No friends have joined yet'
                  : `${formatCount(invite.acceptedCount, 'friend')} joined`
              }
              subtitle="Friends count when they use your link or code."
            />
          </ListGroup>
          {isError && (
            <Notice icon="cloud-offline-outline">
              We couldn’t update the count. You can still share your invite.
            </Notice>
          )}
          <InviteCodeField />
        </>
      ) : (
        <View accessible role="progressbar" aria-label="Loading" style={styles.skeletons}>
          <Skeleton height={126} radius={radii.lg} />
          <Skeleton height={72} radius={radii.lg} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  glasses: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
  leftGlass: { transform: [{ rotate: '12deg' }] },
  rightGlass: { transform: [{ rotate: '-12deg' }] },
  codeCard: { gap: spacing.xxs },
  code: { letterSpacing: 3 },
  skeletons: { gap: spacing.md },
});
