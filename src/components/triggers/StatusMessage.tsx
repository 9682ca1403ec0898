import type { ComponentProps, ReactElement } from 'react';
import { EmptyView, useAnnouncement } from '../common';

interface StatusMessageProps extends ComponentProps<typeof EmptyView> {
  body: string;
}

/** A centred status that changes without a touch, so each change is announced. */
export function StatusMessage(props: StatusMessageProps): ReactElement {
  useAnnouncement(`${props.title}. ${props.body}`);

  return <EmptyView {...props} />;
}
