import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import type { Profile } from '../domain/models';

export function useCreateProfile() {
  const { store } = useAccount();
  return useMutation({ mutationFn: (profile: Profile) => store.createProfile(profile) });
}

export function useUpdateProfile() {
  const { store } = useAccount();
  return useMutation({ mutationFn: (changes: Partial<Profile>) => store.updateProfile(changes) });
}
