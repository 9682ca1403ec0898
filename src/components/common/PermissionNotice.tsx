import type { ReactElement } from 'react';

import { Banner } from './Banner';
import { EmptyView } from './EmptyView';
import type { IconName } from './Icon';

interface PermissionNoticeProps {
  icon: IconName;
  title: string;
  body: string;
  onOpenSettings: () => void;
  /** `screen` is for a screen that can do nothing without the permission. */
  variant?: 'banner' | 'screen';
}

export function PermissionNotice({
  onOpenSettings,
  variant = 'banner',
  ...contentProps
}: PermissionNoticeProps): ReactElement {
  const Notice = variant === 'banner' ? Banner : EmptyView;

  return (
    <Notice
      tone="warning"
      action={{ label: 'Open Settings', onPress: () => onOpenSettings() }}
      {...contentProps}
    />
  );
}
