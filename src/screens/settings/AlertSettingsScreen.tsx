import type { ReactElement } from 'react';
import {
  Button,
  LoadErrorView,
  FormTextField,
  SkeletonView,
  Screen,
} from '../../components/common';
import {
  DiscreetModeSection,
  EmergencyCallSection,
  SendModeSection,
  SharingSection,
} from '../../components/settings/AlertSettingsSections';
import { MessagePreview } from '../../components/settings/MessagePreview';
import { StaleDataBanner } from '../../components/settings/StaleDataBanner';
import { useMessageForm } from '../../components/settings/useMessageForm';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useStoreSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/alertSettingsSlice';
import { refreshSettings } from '../../store/settings/settingsThunks';
import { MAX_TEXT_LENGTH } from '../../utils/forms/fieldSchemas';

export function AlertSettingsScreen(): ReactElement {
  const settings = useStoreSelector(selectSettings);
  const { errorMessage, retryRefresh } = useRefreshOnFocus(refreshSettings);
  const { control, message, hasChanges, isSaving, saveMessage } = useMessageForm();
  const { discardPrompt } = useDiscardPrompt(hasChanges);

  if (settings === null) {
    return (
      <Screen title="Alert settings">
        {errorMessage === null ? (
          <SkeletonView label="Loading your settings" rowCount={5} />
        ) : (
          <LoadErrorView
            title="Your settings didn’t load"
            body={errorMessage}
            onRetry={retryRefresh}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title="Alert settings"
      footer={
        hasChanges && <Button label="Save message" isLoading={isSaving} onPress={saveMessage} />
      }
    >
      {errorMessage !== null && <StaleDataBanner onRetry={retryRefresh} />}
      <FormTextField
        control={control}
        name="message"
        label="Your message"
        placeholder="Walking home, please call"
        hint="Optional. It goes with every SOS."
        multiline
        characterLimit={MAX_TEXT_LENGTH}
      />
      <MessagePreview message={message} />
      <SendModeSection settings={settings} />
      <EmergencyCallSection settings={settings} />
      <SharingSection settings={settings} />
      <DiscreetModeSection />
      {discardPrompt}
    </Screen>
  );
}
