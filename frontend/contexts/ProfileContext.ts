import type { Profile } from '../domain/models';
import { createRequiredContext } from './createRequiredContext';

export const [ProfileContext, useProfile] = createRequiredContext<Profile>('ProfileContext');
