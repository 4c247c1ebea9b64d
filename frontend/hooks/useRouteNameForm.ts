import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { createTextSchema } from '../domain/text';

export const ROUTE_NAME_MAX_LENGTH = 40;

const routeNameSchema = z.object({
  name: createTextSchema({ maxLength: ROUTE_NAME_MAX_LENGTH, emptyMessage: 'Enter a name.' }),
});

/** The sheet owns the form, so that what was typed survives an accidental dismissal. */
export function useRouteNameForm(name: string) {
  return useForm({ resolver: standardSchemaResolver(routeNameSchema), values: { name } });
}
