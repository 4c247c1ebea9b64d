import { formatCount } from '../../domain/format';
import { ApiError } from '../../services/api/apiError';

function formatDelay(delaySec: number): string {
  if (delaySec <= 60) return formatCount(delaySec, 'second');
  if (delaySec <= 3600) return formatCount(Math.ceil(delaySec / 60), 'minute');
  return formatCount(Math.ceil(delaySec / 3600), 'hour');
}

export function getSignInErrorMessage(error: Error): string {
  if (!(error instanceof ApiError)) return 'Hopmile couldn’t sign you in on this phone. Try again.';
  if (error.status === null) return 'Can’t reach Hopmile. Check your connection and try again.';
  if (error.status === 401) return 'That code is wrong or has expired. Check it, or get a new one.';
  if (error.status === 429) {
    return `Please wait ${formatDelay(error.retryAfterSec ?? 60)} before you try again.`;
  }
  if (error.field === 'email') return 'We can’t send mail to that address. Check the spelling.';
  return 'Hopmile is having trouble. Try again in a moment.';
}
