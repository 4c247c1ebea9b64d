import type { InviteOutcome } from './pendingInvite';

export const INVITE_OUTCOME_MESSAGES: Record<InviteOutcome, string> = {
  accepted: 'Invite accepted. Your friend will see that you joined.',
  postponed: 'Code saved. We’ll apply it as soon as we can reach Hopmile.',
  invite_not_found: 'We couldn’t find that invite. Check the code with your friend.',
  own_invite: 'That’s your own invite. Send it to a friend instead.',
  invite_already_accepted: 'You’ve already accepted an invite, and one is all it takes.',
};

export function formatInviteMessage({ url, code }: { url: string; code: string }): string {
  return `Join me on Hopmile and see what your run is worth: ${url}\nMy invite code is ${code}.`;
}
