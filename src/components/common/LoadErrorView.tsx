import type { ReactElement } from 'react';

import { EmptyView } from './EmptyView';
import type { IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface LoadErrorViewProps {
  title: string;
  body: string;
  icon?: IconName;
  onRetry: () => void;
}

export function LoadErrorView({
  title,
  body,
  icon = 'cloud-off',
  onRetry,
}: LoadErrorViewProps): ReactElement {
  useAnnouncement(title);

  return (
    <EmptyView
      icon={icon}
      tone="neutral"
      title={title}
      body={body}
      action={{ label: 'Retry', icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}
