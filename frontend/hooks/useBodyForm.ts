import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createBodySchema, type BodyDetails, type BodyFormValues } from '../domain/bodyDetails';

export type BodyForm = UseFormReturn<BodyFormValues, unknown, BodyDetails>;

export function useBodyForm(defaultValues: BodyFormValues, currentYear: number): BodyForm {
  return useForm<BodyFormValues, unknown, BodyDetails>({
    defaultValues,
    resolver: (values, ...rest) =>
      zodResolver(createBodySchema(values.bodyUnits, currentYear))(values, ...rest),
  });
}
