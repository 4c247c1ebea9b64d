import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { FormField } from '../../components/FormField';
import { FormScreen, type SaveStatus } from '../../components/FormScreen';
import { notesSchema } from '../../domain/text';

const formSchema = z.object({ notes: notesSchema });

interface RunNotesFormProps {
  notes: string | null;
  saveStatus: SaveStatus;
  onSubmit: (changes: { notes: string | null }) => void;
}

export function RunNotesForm({ notes, saveStatus, onSubmit }: RunNotesFormProps) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { notes: notes ?? '' },
    resolver: standardSchemaResolver(formSchema),
  });

  return (
    <FormScreen
      title="Edit run"
      saveLabel="Save changes"
      saveStatus={saveStatus}
      isDirty={formState.isDirty}
      onSave={() => void handleSubmit((changes) => onSubmit(changes))()}
    >
      <FormField
        control={control}
        name="notes"
        label="Notes"
        placeholder="How did it feel?"
        hint="Only you can see your notes."
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
