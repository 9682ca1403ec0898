import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { selectCurrentAlert, selectHasDiscreetAlert } from '../../store/alerts/alertSelectors';
import { useAppSelector } from '../../store/hooks';
import { getAlertBanner } from '../../utils/alerts/alertBanner';
import type { AlertNotice } from '../../utils/alerts/alertClosing';
import { Banner } from '../common';
import { ReadinessBanner } from '../readiness/ReadinessBanner';

const DISCREET_NOTICE: AlertNotice = {
  icon: 'more-horiz',
  tone: 'neutral',
  title: 'Message status',
  body: 'Tap to view',
};

/** Leads back to an alert that needs attention, and otherwise shows the readiness. */
export function HomeBanner(): ReactElement {
  const navigation = useNavigation();
  const alert = useAppSelector(selectCurrentAlert);
  const isDiscreet = useAppSelector(selectHasDiscreetAlert);
  const notice = alert && getAlertBanner(alert);

  if (!notice) {
    return <ReadinessBanner />;
  }
  return (
    <Banner
      {...(isDiscreet ? DISCREET_NOTICE : notice)}
      isAnnounced={false}
      onPress={() => navigation.navigate('AlertSending')}
    />
  );
}
