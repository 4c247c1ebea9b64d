import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';

import { BeerDisclaimer } from '../components/BeerDisclaimer';
import { Card } from '../components/Card';
import { DistanceUnitControl } from '../components/DistanceUnitControl';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';
import { showErrorToast } from '../components/toast';
import { useProfile } from '../contexts/ProfileContext';
import { DEFAULT_BEER } from '../domain/beers';
import { formatBodyDetails } from '../domain/bodyDetails';
import { getYear } from '../domain/calendar';
import type { Profile } from '../domain/models';
import { useCalendar } from '../hooks/useCalendar';
import { useUpdateProfile } from '../hooks/useProfileMutations';
import type { RootScreenProps } from '../navigation/types';
import { spacing } from '../theme';
import { AccountSection } from './settings/AccountSection';
import { DataSection } from './settings/DataSection';
import { HealthSection } from './settings/HealthSection';
import { RecordingSection } from './settings/RecordingSection';

const ESTIMATE_OPTIONS = [
  { value: 'standard', label: 'Standard' },
  { value: 'personalised', label: 'Personalised' },
] as const;

const ESTIMATE_HINTS = {
  standard: 'Uses your weight and how hard you worked.',
  personalised: 'Also uses your height, age and sex.',
};

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const profile = useProfile();
  const currentYear = getYear(useCalendar().today);
  const updateProfile = useUpdateProfile();
  const beer = profile.favouriteBeer ?? DEFAULT_BEER;

  function saveChanges(changes: Partial<Profile>) {
    updateProfile.mutate(changes, {
      onError: () => showErrorToast('That didn’t save. Check that your phone has free storage.'),
    });
  }

  return (
    <Screen header={<ScreenHeader title="Settings" onBack={() => navigation.goBack()} />}>
      <ListGroup>
        <ListRow
          icon="person"
          title="Your details"
          subtitle={formatBodyDetails(profile, currentYear)}
          onPress={() => navigation.navigate('BodyDetails')}
        />
        <ListRow
          icon="beer"
          title="Favourite beer"
          subtitle={`${beer.name} · ${beer.servingMl} ml · ${beer.kcalPerServing} kcal`}
          onPress={() => navigation.navigate('FavouriteBeer')}
        />
        <ListRow
          icon="people"
          title="Invite friends"
          onPress={() => navigation.navigate('Invite')}
        />
      </ListGroup>
      <Card style={styles.choices}>
        <DistanceUnitControl value={profile.units} onChange={(units) => saveChanges({ units })} />
        <SegmentedControl
          label="Calorie estimate"
          isLabelVisible
          options={ESTIMATE_OPTIONS}
          value={profile.calorieEstimate}
          hint={ESTIMATE_HINTS[profile.calorieEstimate]}
          onChange={(calorieEstimate) => saveChanges({ calorieEstimate })}
        />
      </Card>
      <RecordingSection onChange={saveChanges} />
      <HealthSection />
      <DataSection />
      <AccountSection />
      <BeerDisclaimer />
      <Text variant="caption" color="textMuted" align="center">
        Hopmile {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md },
});
