import type { AppServices } from '../services/createAppServices';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
