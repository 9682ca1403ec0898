import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  body: string;
  icon?: IconName;
  onRetry: () => void;
}

export function ErrorState({
  title = 'This didn’t load',
  body,
  icon = 'cloud-off',
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);

  return (
    <EmptyState
      icon={icon}
      tone="neutral"
      title={title}
      body={body}
      action={{ label: 'Retry', icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}
