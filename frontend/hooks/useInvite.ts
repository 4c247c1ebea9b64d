import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { getData } from '../services/api/client';
import { acceptInvite } from '../services/invites/pendingInvite';

export const INVITED_BY_QUERY_KEY = ['invites', 'invitedBy'];

/** The user's own code and link. The call creates them once and returns the same ones after. */
export function useInvite() {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['invites', 'own'],
    queryFn: () => getData(api.POST('/invites')),
    staleTime: 0,
    refetchOnReconnect: true,
  });
}

/** Undefined until the server has answered. */
export function useHasAcceptedInvite(): boolean | undefined {
  const { api } = useAccount();
  return useQuery({
    queryKey: INVITED_BY_QUERY_KEY,
    queryFn: async () => (await getData(api.GET('/me'))).invitedBy !== null,
  }).data;
}

export function useAcceptInvite() {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code: string) => acceptInvite(api, code),
    onSuccess: (outcome) => {
      if (outcome === 'accepted') queryClient.setQueryData(INVITED_BY_QUERY_KEY, true);
    },
  });
}
