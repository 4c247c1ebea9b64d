import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  beerFormSchema,
  createBeerFormInput,
  type BeerFormInput,
  type BeerFormOutput,
  type ListedBeer,
} from '../domain/beerCatalog';
import type { Beer } from '../domain/models';

export type BeerForm = UseFormReturn<BeerFormInput, unknown, BeerFormOutput>;

/** The form that gives `beer` a serving size and calories. `submit` passes on a valid result. */
export function useBeerForm(
  beer: ListedBeer,
  favouriteBeer: Beer | null,
  onValid: (beer: Beer) => void,
): { form: BeerForm; submit(): void } {
  const form = useForm({
    resolver: standardSchemaResolver(beerFormSchema),
    defaultValues: createBeerFormInput(beer, favouriteBeer),
  });
  const { brewery, abv, externalId } = beer;
  const handleSubmit = form.handleSubmit((values) =>
    onValid({ ...values, brewery, abv, externalId }),
  );
  return { form, submit: () => void handleSubmit() };
}
