import { useState } from 'react';

import { BeerPicker } from '../components/BeerPicker';
import { FormScreen } from '../components/FormScreen';
import { Text } from '../components/Text';
import { useProfile } from '../contexts/ProfileContext';
import type { Beer } from '../domain/models';
import { useUpdateProfile } from '../hooks/useProfileMutations';

export function FavouriteBeerScreen() {
  const { favouriteBeer } = useProfile();
  const [pickedBeer, setPickedBeer] = useState<Beer | null>(null);
  const updateProfile = useUpdateProfile();

  return (
    <FormScreen
      title="Favourite beer"
      saveStatus={updateProfile.status}
      isDirty={pickedBeer !== null}
      onSave={() => updateProfile.mutate(pickedBeer ? { favouriteBeer: pickedBeer } : {})}
    >
      <Text color="textMuted">New workouts count in this beer. Past ones keep theirs.</Text>
      <BeerPicker value={pickedBeer ?? favouriteBeer} onChange={setPickedBeer} />
    </FormScreen>
  );
}
