import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Screen } from '../common';
import { ClosingNotice } from './ClosingNotice';

/** A notification can open Alert Sending after its alert has gone. */
export function NoAlertView(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <ClosingNotice
        icon="notifications-none"
        tone="neutral"
        title="No alert is active"
        body="Your past alerts are in History."
      />
    </Screen>
  );
}
