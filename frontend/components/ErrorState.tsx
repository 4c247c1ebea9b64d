import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'That didn’t load',
  message = 'Nothing has been lost. Give it another go.',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={message}
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
