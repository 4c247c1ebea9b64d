import { useWatch } from 'react-hook-form';

import { formatKcalEstimate, SERVING_SIZES } from '../domain/beerCatalog';
import type { BeerForm } from '../hooks/useBeerForm';
import { FormField } from './FormField';
import { SegmentedControl } from './SegmentedControl';

const SERVING_OPTIONS = SERVING_SIZES.map(({ ml }) => ({ value: ml, label: String(ml) }));

interface BeerServingFieldsProps {
  form: BeerForm;
  abv: number | null;
  onSubmit: () => void;
}

function getKcalHint(abv: number | null, estimateText: string): string {
  if (estimateText) {
    return `About ${estimateText} kcal, going by its strength. Change it if the label says otherwise.`;
  }
  return abv === null
    ? 'You’ll find it on the label or the brewery’s website.'
    : 'Low-alcohol beers vary too much to estimate, so enter the figure on the label.';
}

/** A serving size and its calories. The calories follow the size until the user types their own. */
export function BeerServingFields({ form, abv, onSubmit }: BeerServingFieldsProps) {
  const servingMl = useWatch({ control: form.control, name: 'servingMl' });
  const estimateText = formatKcalEstimate(abv, servingMl);

  function handleServingChange(nextServingMl: number) {
    if (estimateText && ['', estimateText].includes(form.getValues('kcalPerServing'))) {
      form.setValue('kcalPerServing', formatKcalEstimate(abv, nextServingMl), {
        shouldValidate: true,
      });
    }
    form.setValue('servingMl', nextServingMl);
  }

  return (
    <>
      <SegmentedControl
        label="Serving size in ml"
        isLabelVisible
        options={SERVING_OPTIONS}
        value={servingMl}
        hint={SERVING_SIZES.find(({ ml }) => ml === servingMl)?.name}
        onChange={handleServingChange}
      />
      <FormField
        control={form.control}
        name="kcalPerServing"
        label="Calories per serving"
        suffix="kcal"
        hint={getKcalHint(abv, estimateText)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
