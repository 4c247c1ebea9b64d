/** An optional field that applies a friend's invite code by itself and never blocks its screen. */
import { useState } from 'react';

import { INVITE_CODE_LENGTH, parseInviteCode } from '../domain/inviteCode';
import { useAcceptInvite, useHasAcceptedInvite } from '../hooks/useInvite';
import { INVITE_OUTCOME_MESSAGES } from '../services/invites/inviteMessages';
import { Notice } from './Notice';
import { TextField } from './TextField';

export function InviteCodeField() {
  const [text, setText] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const hasAcceptedInvite = useHasAcceptedInvite();
  const acceptance = useAcceptInvite();
  const code = parseInviteCode(text);

  const handleChangeText = (newText: string) => {
    const newCode = parseInviteCode(newText);
    setText(newText);
    setIsEditing(true);
    if (newCode === code) return;
    if (newCode) acceptance.mutate(newCode);
    else acceptance.reset();
  };

  const getError = () => {
    const outcome = acceptance.data;
    if (acceptance.isError) return 'We couldn’t save that code. Enter it again.';
    if (outcome && outcome !== 'postponed') return INVITE_OUTCOME_MESSAGES[outcome];
    if (isEditing || code || text.trim() === '') return undefined;
    return `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`;
  };

  const getHint = () => {
    if (acceptance.isPending) return 'Checking your code…';
    if (acceptance.data === 'postponed') return INVITE_OUTCOME_MESSAGES.postponed;
    return 'Were you invited? Enter the code or paste the link.';
  };

  if (hasAcceptedInvite) {
    return <Notice icon="people-outline">{INVITE_OUTCOME_MESSAGES.accepted}</Notice>;
  }
  return (
    <TextField
      label="A friend’s invite code"
      placeholder="Optional"
      value={text}
      onChangeText={handleChangeText}
      onBlur={() => setIsEditing(false)}
      error={getError()}
      hint={getHint()}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
