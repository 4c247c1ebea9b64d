import { Controller } from 'react-hook-form';

import { FieldRow } from '../../components/FieldRow';
import { FormField } from '../../components/FormField';
import { FormScreen, type SaveStatus } from '../../components/FormScreen';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useProfile } from '../../contexts/ProfileContext';
import { formatInteger } from '../../domain/format';
import { useHealthPermission } from '../../hooks/useHealthPermission';
import { BeerPreview } from './BeerPreview';
import { MachineTypePicker } from './MachineTypePicker';
import { StartField } from './StartField';
import { useMachineForm, type MachineFormOptions } from './useMachineForm';

interface MachineFormProps extends MachineFormOptions {
  saveStatus: SaveStatus;
  onSaved?: () => void;
}

export function MachineForm({ saveStatus, onSaved, ...options }: MachineFormProps) {
  const { units } = useProfile();
  const { storeName } = useHealthPermission();
  const form = useMachineForm(options);
  const { control } = form;
  const { workout } = options;

  return (
    <FormScreen
      title={workout ? 'Edit workout' : 'Add workout'}
      saveLabel={workout ? 'Save changes' : 'Save workout'}
      saveStatus={saveStatus}
      isDirty={form.isDirty}
      onSave={() => void form.submit()}
      onSaved={onSaved}
    >
      <Controller
        control={control}
        name="type"
        render={({ field }) => <MachineTypePicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="startedAtMs"
        render={({ field, fieldState }) => (
          <StartField
            startedAtMs={form.startedAtMs}
            utcOffsetMin={workout?.utcOffsetMin}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FieldRow>
        <FormField
          control={control}
          name="durationMin"
          label="Duration"
          suffix="min"
          inputMode="decimal"
        />
        <FormField
          control={control}
          name="distance"
          label="Distance"
          suffix={units}
          placeholder="Optional"
          inputMode="decimal"
        />
      </FieldRow>
      <FormField
        control={control}
        name="calories"
        label="Calories on the machine"
        suffix="kcal"
        placeholder="Optional"
        hint="Leave blank and we’ll work it out."
        inputMode="numeric"
      />
      {form.offeredCalories !== null && (
        <ListGroup>
          <SwitchRow
            icon="heart"
            title={`Use ${formatInteger(form.offeredCalories)} kcal`}
            subtitle={`Recorded in ${storeName} at that time`}
            value={form.usesHealthCalories}
            onValueChange={form.setUsesHealthCalories}
          />
        </ListGroup>
      )}
      <BeerPreview energy={form.energy} />
      {workout && (
        <FormField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      )}
    </FormScreen>
  );
}
