import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, ListGroup, Screen } from '../../components/common';
import { BluetoothCard } from '../../components/triggers/BluetoothCard';
import { EarphoneCard } from '../../components/triggers/EarphoneCard';
import { GuideRow } from '../../components/triggers/GuideRow';
import { OtherPhoneButtons } from '../../components/triggers/OtherPhoneButtons';
import { SendBlockerBanner } from '../../components/triggers/SendBlockerBanner';
import { useTriggerTest } from '../../components/triggers/useTriggerTest';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { refreshTriggerDevices } from '../../store/triggers/triggersThunks';
import { spacing } from '../../theme';

export function TriggersScreen(): ReactElement {
  const { startTest, testSheet } = useTriggerTest();
  // A failed refresh isn't shown: the stored buttons are the ones that this phone listens to.
  useRefreshOnFocus(refreshTriggerDevices);

  return (
    <Screen title="Triggers">
      <AppText color="textSecondary" style={styles.intro}>
        Other ways to send an SOS.
      </AppText>
      <SendBlockerBanner />
      <BluetoothCard onTest={() => startTest('bluetooth')} />
      <EarphoneCard onTest={() => startTest('earphone')} />
      <ListGroup>
        <GuideRow trigger="voice" />
        <GuideRow trigger="widget" />
        <GuideRow trigger="messages" />
      </ListGroup>
      <OtherPhoneButtons />
      {testSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.xs },
});
