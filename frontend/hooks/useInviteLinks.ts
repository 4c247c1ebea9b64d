import { useQueryClient } from '@tanstack/react-query';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect, useState } from 'react';

import { showInfoToast, showSuccessToast } from '../components/toast';
import { useServices } from '../contexts/ServicesContext';
import { extractLinkCode, parseInviteCode } from '../domain/inviteCode';
import { INVITE_OUTCOME_MESSAGES } from '../services/invites/inviteMessages';
import {
  acceptPendingInvite,
  hasPendingInvite,
  storePendingInvite,
} from '../services/invites/pendingInvite';
import { logFailure } from '../services/logFailure';
import { INVITED_BY_QUERY_KEY } from './useInvite';
import { useSessionState } from './useSession';
import { useSignal } from './useSignal';

const logLinkFailure = logFailure('Handling an invite link');

/** Stores the code of each invite link that opens the app. Returns the number stored so far. */
function useStoredLinkCount(): number {
  const [linkCount, setLinkCount] = useState(0);

  useEffect(() => {
    async function handleUrl(url: string | null) {
      if (url === null || extractLinkCode(url) === null) return;
      const code = parseInviteCode(url);
      if (code === null) return showInfoToast(INVITE_OUTCOME_MESSAGES.invite_not_found);
      await storePendingInvite(code);
      setLinkCount((count) => count + 1);
    }

    getInitialURL().then(handleUrl).catch(logLinkFailure);
    const subscription = addEventListener('url', ({ url }) => {
      handleUrl(url).catch(logLinkFailure);
    });
    return () => subscription.remove();
  }, []);

  return linkCount;
}

/** Accepts an opened link's invite as soon as the user is signed in and online. Mounted once. */
export function useInviteLinks(): void {
  const { device } = useServices();
  const queryClient = useQueryClient();
  const session = useSessionState();
  const api = session.status === 'signedIn' ? session.account.api : null;
  const isSignedOut = session.status === 'signedOut';
  const isOnline = useSignal(device.isOnline);
  const isForeground = useSignal(device.isForeground);
  const linkCount = useStoredLinkCount();

  useEffect(() => {
    if (!isSignedOut || linkCount === 0) return;
    hasPendingInvite().then((isPending) => {
      if (isPending) showInfoToast('You’re invited', 'Sign in to accept your friend’s invite.');
    }, logLinkFailure);
  }, [isSignedOut, linkCount]);

  useEffect(() => {
    if (!api || !isOnline || !isForeground) return;
    acceptPendingInvite(api).then((outcome) => {
      if (outcome === null || outcome === 'postponed') return;
      (outcome === 'accepted' ? showSuccessToast : showInfoToast)(INVITE_OUTCOME_MESSAGES[outcome]);
      void queryClient.invalidateQueries({ queryKey: INVITED_BY_QUERY_KEY });
    }, logLinkFailure);
  }, [api, isOnline, isForeground, linkCount, queryClient]);
}
