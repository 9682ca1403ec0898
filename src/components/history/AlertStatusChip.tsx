import type { ReactElement } from 'react';
import { selectIsDiscreet } from '../../store/alerts/alertSelectors';
import type { AlertSummary } from '../../store/alerts/AlertSummary';
import { useStoreSelector } from '../../store/hooks';
import { getAlertStatusLabel } from '../../utils/alerts/alertStatus';
import { Chip } from '../common';

export function AlertStatusChip({ alert }: { alert: AlertSummary }): ReactElement {
  const isDiscreet = useStoreSelector(state => selectIsDiscreet(state, alert.reason));
  const { label, tone } = getAlertStatusLabel(alert);

  return <Chip label={label} tone={isDiscreet && alert.phase !== 'ended' ? 'neutral' : tone} />;
}
