import { useController, useWatch } from 'react-hook-form';

import { convertBodyForm } from '../domain/bodyDetails';
import type { BodyUnits } from '../domain/models';
import type { BodyForm } from '../hooks/useBodyForm';
import { FieldRow } from './FieldRow';
import { FormField } from './FormField';
import { SegmentedControl } from './SegmentedControl';

const BODY_UNIT_OPTIONS = [
  { value: 'metric', label: 'kg · cm' },
  { value: 'imperial', label: 'lb · ft' },
] as const;

const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
] as const;

export function BodyFields({ form }: { form: BodyForm }) {
  const { control } = form;
  const bodyUnits = useWatch({ control, name: 'bodyUnits' });
  const sex = useController({ control, name: 'sex' });
  const isMetric = bodyUnits === 'metric';

  function handleUnitsChange(newUnits: BodyUnits) {
    form.reset(convertBodyForm(form.getValues(), newUnits), { keepDefaultValues: true });
  }

  const weightField = (
    <FormField
      control={control}
      name="weight"
      label="Weight"
      suffix={isMetric ? 'kg' : 'lb'}
      inputMode="decimal"
    />
  );
  const heightField = (
    <FormField
      control={control}
      name="height"
      label="Height"
      suffix={isMetric ? 'cm' : 'ft'}
      inputMode="numeric"
    />
  );

  return (
    <>
      <SegmentedControl
        label="Body units"
        options={BODY_UNIT_OPTIONS}
        value={bodyUnits}
        onChange={handleUnitsChange}
      />
      {isMetric ? (
        <FieldRow>
          {weightField}
          {heightField}
        </FieldRow>
      ) : (
        <>
          {weightField}
          <FieldRow>
            {heightField}
            <FormField
              control={control}
              name="heightInches"
              label="Inches"
              suffix="in"
              inputMode="decimal"
            />
          </FieldRow>
        </>
      )}
      <FormField control={control} name="age" label="Age" suffix="years" inputMode="numeric" />
      <SegmentedControl
        label="Sex"
        isLabelVisible
        options={SEX_OPTIONS}
        value={sex.field.value}
        onChange={sex.field.onChange}
        error={sex.fieldState.error?.message}
      />
    </>
  );
}
