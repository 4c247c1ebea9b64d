import { useState } from 'react';

import { BodyFields } from '../components/BodyFields';
import { FormField } from '../components/FormField';
import { FormScreen } from '../components/FormScreen';
import { Text } from '../components/Text';
import { useProfile } from '../contexts/ProfileContext';
import { createBodyForm, getBodyChanges } from '../domain/bodyDetails';
import { getYear } from '../domain/calendar';
import { useBodyForm } from '../hooks/useBodyForm';
import { useCalendar } from '../hooks/useCalendar';
import { useUpdateProfile } from '../hooks/useProfileMutations';

export function BodyDetailsScreen() {
  const [initialProfile] = useState(useProfile());
  const currentYear = getYear(useCalendar().today);
  const form = useBodyForm(createBodyForm(initialProfile, currentYear), currentYear);
  const updateProfile = useUpdateProfile();
  const handleSave = form.handleSubmit((details) =>
    updateProfile.mutate(getBodyChanges(initialProfile, details)),
  );

  return (
    <FormScreen
      title="Your details"
      saveStatus={updateProfile.status}
      isDirty={form.formState.isDirty}
      onSave={() => void handleSave()}
    >
      <FormField
        control={form.control}
        name="displayName"
        label="Name"
        placeholder="Optional"
        hint="Friends see this on your invite."
        autoComplete="name"
      />
      <BodyFields form={form} />
      <Text variant="caption" color="textMuted">
        Changes apply to new workouts. Past ones keep their calories and beers.
      </Text>
    </FormScreen>
  );
}
