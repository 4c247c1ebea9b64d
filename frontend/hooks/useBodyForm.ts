import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createBodySchema, type BodyDetails, type BodyFormValues } from '../domain/bodyDetails';

export type BodyForm = UseFormReturn<BodyFormValues, unknown, BodyDetails>;

export function useBodyForm(defaultValues: BodyFormValues, currentYear: number): BodyForm {
  return useForm<BodyFormValues, unknown, BodyDetails>({
    defaultValues,
    resolver: (values, ...rest) =>
      standardSchemaResolver(createBodySchema(values.bodyUnits, currentYear))(values, ...rest),
  });
}
