import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  body?: string;
  icon?: IconName;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title = 'This didn’t load',
  body = 'Check your connection, then try again.',
  icon = 'cloud-off',
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);

  return (
    <EmptyState
      icon={icon}
      tone="neutral"
      title={title}
      body={body}
      action={{ label: 'Retry', icon: 'refresh', isLoading: isRetrying, onPress: () => onRetry() }}
    />
  );
}
