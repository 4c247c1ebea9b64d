import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { BeerDisclaimer } from '../components/BeerDisclaimer';
import { BeerPicker } from '../components/BeerPicker';
import { BodyFields } from '../components/BodyFields';
import { Button } from '../components/Button';
import { DistanceUnitControl } from '../components/DistanceUnitControl';
import { InviteCodeField } from '../components/InviteCodeField';
import { showErrorToast } from '../components/toast';
import { DEFAULT_BEER } from '../domain/beers';
import { createEmptyBodyForm } from '../domain/bodyDetails';
import { getYear } from '../domain/calendar';
import type { Beer, DistanceUnit } from '../domain/models';
import { useBodyForm } from '../hooks/useBodyForm';
import { useCalendar } from '../hooks/useCalendar';
import { useCreateProfile } from '../hooks/useProfileMutations';
import { useSignOut } from '../hooks/useSession';
import { PermissionsStep } from './onboarding/PermissionsStep';
import { StepLayout } from './onboarding/StepLayout';

const DEFAULT_SETTINGS = {
  calorieEstimate: 'standard',
  backgroundTracking: true,
  voiceCues: false,
  autoPause: false,
} as const;

export function OnboardingScreen() {
  const [{ measurementSystem }] = useLocales();
  const isUsLocale = measurementSystem === 'us';
  const form = useBodyForm(
    createEmptyBodyForm(isUsLocale ? 'imperial' : 'metric'),
    getYear(useCalendar().today),
  );
  const [stepNumber, setStepNumber] = useState(1);
  const [units, setUnits] = useState<DistanceUnit>(
    isUsLocale || measurementSystem === 'uk' ? 'mi' : 'km',
  );
  const [favouriteBeer, setFavouriteBeer] = useState<Beer | null>(null);
  const createProfile = useCreateProfile();
  const signOut = useSignOut();

  useEffect(() => {
    if (stepNumber === 1) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepNumber(stepNumber - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepNumber]);

  const handleBodySubmit = form.handleSubmit(() => setStepNumber(2));
  const handleFinish = form.handleSubmit((bodyDetails) =>
    createProfile.mutate(
      { ...DEFAULT_SETTINGS, ...bodyDetails, units, favouriteBeer },
      { onError: () => showErrorToast('Couldn’t save your details. Free up some storage.') },
    ),
  );

  if (stepNumber === 1) {
    return (
      <StepLayout
        key="body"
        stepNumber={1}
        title="A little about you"
        message="We use these to count your calories, so every beer is honestly earned."
        footer={<Button label="Continue" onPress={() => void handleBodySubmit()} />}
      >
        <BodyFields form={form} />
        <Button
          label="Use another email"
          variant="text"
          size="small"
          onPress={() => signOut.mutate()}
        />
      </StepLayout>
    );
  }

  if (stepNumber === 2) {
    return (
      <StepLayout
        key="beer"
        stepNumber={2}
        title="What are you running for?"
        message={`Pick a favourite and we’ll count workouts in it, or skip to use a ${DEFAULT_BEER.kcalPerServing} kcal beer.`}
        onBack={() => setStepNumber(1)}
        footer={
          <>
            <Button
              label={favouriteBeer ? 'Continue' : 'Skip for now'}
              variant={favouriteBeer ? 'primary' : 'secondary'}
              onPress={() => setStepNumber(3)}
            />
            <BeerDisclaimer />
          </>
        }
      >
        <DistanceUnitControl value={units} onChange={setUnits} />
        <BeerPicker value={favouriteBeer} onChange={setFavouriteBeer} />
      </StepLayout>
    );
  }

  return (
    <PermissionsStep
      stepNumber={3}
      title="Ready to record"
      isSaving={createProfile.isPending}
      onBack={() => setStepNumber(2)}
      onDone={() => void handleFinish()}
    >
      <InviteCodeField />
    </PermissionsStep>
  );
}
