import type { ReactElement } from 'react';
import { Button, EmptyView, FormTextField, Screen } from '../../components/common';
import { BackgroundNotices } from '../../components/triggers/BackgroundNotices';
import { BluetoothNotice } from '../../components/triggers/BluetoothNotice';
import { ButtonOverview } from '../../components/triggers/ButtonOverview';
import { ButtonProblemBanner } from '../../components/triggers/ButtonProblemBanner';
import { LimitList } from '../../components/triggers/LimitList';
import { SendBlockerBanner } from '../../components/triggers/SendBlockerBanner';
import { useButtonNameForm } from '../../components/triggers/useButtonNameForm';
import { useButtonRemoval } from '../../components/triggers/useButtonRemoval';
import { useTriggerTest } from '../../components/triggers/useTriggerTest';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useStoreSelector } from '../../store/hooks';
import type { PairedButton } from '../../store/triggers/PairedButton';
import { selectPairedButtons } from '../../store/triggers/buttonSelectors';
import { listButtonLimits } from '../../utils/triggers/guides';

const TITLE = 'Bluetooth button';

function ButtonDetails({ button }: { button: PairedButton }): ReactElement {
  const { platform } = useServices().device;
  const { startTest, testSheet } = useTriggerTest();
  const removal = useButtonRemoval({
    device: button,
    consequence: 'Pressing it will no longer send an SOS.',
    onRemoved: useCloseScreen(),
  });
  const { control, isDirty, isSaving, saveName } = useButtonNameForm(button);
  const { discardPrompt } = useDiscardPrompt(isDirty && !removal.isRunning);

  return (
    <Screen
      title={TITLE}
      footer={
        isDirty ? (
          <Button label="Save name" isLoading={isSaving} onPress={saveName} />
        ) : (
          <Button
            label="Test without sending"
            isDisabled={button.connection !== 'connected'}
            onPress={() => startTest('bluetooth')}
          />
        )
      }
    >
      <ButtonOverview button={button} />
      <SendBlockerBanner />
      <BluetoothNotice fallback={<ButtonProblemBanner button={button} />} />
      <BackgroundNotices />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        icon="edit"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
      <LimitList limits={listButtonLimits(platform)} />
      <Button
        label="Remove button"
        variant="dangerOutline"
        isLoading={removal.isRunning}
        onPress={removal.requestConfirmation}
      />
      {discardPrompt}
      {removal.confirmationSheet}
      {testSheet}
    </Screen>
  );
}

export function BluetoothButtonScreen({
  navigation,
  route,
}: ScreenProps<'BluetoothButton'>): ReactElement {
  const button = useStoreSelector(selectPairedButtons).find(
    ({ id }) => id === route.params.deviceId,
  );

  if (button) {
    return <ButtonDetails key={button.id} button={button} />;
  }
  return (
    <Screen title={TITLE}>
      <EmptyView
        icon="link-off"
        tone="neutral"
        title="This button was removed"
        body="Pressing it no longer sends an SOS."
        action={{ label: 'Pair a button', onPress: () => navigation.replace('BluetoothPairing') }}
      />
    </Screen>
  );
}
